import { createSelector } from '@reduxjs/toolkit';
import type Big from 'big.js';
import type { DisplayUnit } from '../../domain/length';
import { formatMoney } from '../../domain/money';
import type { PricingSettings } from '../../domain/pricing';
import type { Settings } from '../../domain/settings';
import type { RootState } from '../types';

export function selectSettings(state: RootState): Settings {
  return state.settings.current;
}

export function selectPricing(state: RootState): PricingSettings {
  return selectSettings(state).pricing;
}

export function selectDisplayUnit(state: RootState): DisplayUnit {
  return selectSettings(state).displayUnit;
}

export function selectIsClientView(state: RootState): boolean {
  return selectSettings(state).isClientView;
}

/** Formats a shade's, edge's or sink's price, with the coefficient folded in for client view. */
export const selectUnitPriceFormatter = createSelector(
  [selectPricing, selectIsClientView],
  (pricing, isClientView) =>
    (unitPrice: Big): string =>
      formatMoney(
        isClientView ? unitPrice.times(pricing.coefficient) : unitPrice,
        pricing.currency,
      ),
);
