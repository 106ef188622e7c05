import Big from 'big.js';
import type { EdgeProfile, Shade, SinkModel } from '../collection';
import { roundMoney, type DecimalValue } from '../money';
import type { PricingSettings } from './settings';

export interface UnitPrice {
  unitPrice: Big;
  isOverridden: boolean;
}

export function convertCollectionPrice(
  price: DecimalValue,
  settings: Pick<PricingSettings, 'exchangeRate'>,
): Big {
  return roundMoney(new Big(price).times(settings.exchangeRate));
}

function resolveUnitPrice(
  overrides: Record<string, DecimalValue>,
  id: string,
  collectionPrice: DecimalValue,
  settings: PricingSettings,
): UnitPrice {
  const override = Object.hasOwn(overrides, id) ? overrides[id] : undefined;
  return override === undefined
    ? { unitPrice: convertCollectionPrice(collectionPrice, settings), isOverridden: false }
    : { unitPrice: new Big(override), isOverridden: true };
}

export function getShadePrice(shade: Shade, settings: PricingSettings): UnitPrice {
  return resolveUnitPrice(settings.shadePriceOverrides, shade.id, shade.basePricePerM2, settings);
}

export function getEdgePrice(edgeProfile: EdgeProfile, settings: PricingSettings): UnitPrice {
  return resolveUnitPrice(
    settings.edgePriceOverrides,
    edgeProfile.id,
    edgeProfile.pricePerM,
    settings,
  );
}

export function getSinkPrice(model: SinkModel, settings: PricingSettings): Big {
  return model.isCustom ? new Big(model.price) : convertCollectionPrice(model.price, settings);
}
