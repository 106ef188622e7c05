import Big from 'big.js';
import type { CollectionRecords } from '../collection';
import { roundMoney, roundToMatchTotal, sumAmounts } from '../money';
import type { Project } from '../project';
import { listCharges, type Charge, type ChargeKind } from './charges';
import type { PricingSettings } from './settings';

export interface ChargeLine extends Charge {
  amount: Big;
}

export interface CoefficientLine {
  kind: 'coefficient';
  coefficient: Big;
  /** The sum of the other lines. */
  subtotal: Big;
  /** What the coefficient adds to the subtotal. Negative for a coefficient below 1. */
  amount: Big;
}

/** The amounts of `lines` add up to `total`. */
export interface Estimate {
  lines: (ChargeLine | CoefficientLine)[];
  total: Big;
}

/** What a client may see: the coefficient is folded into each amount, with no unit prices. */
export interface ClientEstimate {
  lines: { kind: ChargeKind; quantity: Big; amount: Big }[];
  total: Big;
}

function getExactAmount(charge: Charge): Big {
  return charge.quantity.times(charge.unitPrice);
}

function calculateChargesTotal(charges: readonly Charge[], settings: PricingSettings): Big {
  return roundMoney(sumAmounts(charges.map(getExactAmount)).times(settings.coefficient));
}

export function calculateTotal(
  project: Project,
  collection: CollectionRecords,
  settings: PricingSettings,
): Big {
  return calculateChargesTotal(listCharges(project, collection, settings), settings);
}

export function calculateEstimate(
  project: Project,
  collection: CollectionRecords,
  settings: PricingSettings,
): Estimate {
  const charges = listCharges(project, collection, settings);
  const total = calculateChargesTotal(charges, settings);
  const chargeLines = roundToMatchTotal(charges, getExactAmount);
  const subtotal = sumAmounts(chargeLines.map(line => line.amount));
  const coefficient = new Big(settings.coefficient);
  return {
    lines: [
      ...chargeLines,
      { kind: 'coefficient', coefficient, subtotal, amount: total.minus(subtotal) },
    ],
    total,
  };
}

export function calculateClientEstimate(
  project: Project,
  collection: CollectionRecords,
  settings: PricingSettings,
): ClientEstimate {
  const charges = listCharges(project, collection, settings);
  const lines = roundToMatchTotal(charges, charge =>
    getExactAmount(charge).times(settings.coefficient),
  );
  return {
    lines: lines.map(({ kind, quantity, amount }) => ({ kind, quantity, amount })),
    total: calculateChargesTotal(charges, settings),
  };
}
