import Big from 'big.js';
import { roundMoney, type DecimalValue } from '../money';
import type { Settings } from './schema';

/** Both rates are units of a currency for one unit of the collection's currency. */
export interface PriceConversion {
  fromRate: DecimalValue;
  toRate: DecimalValue;
}

/** Converts one of the user's own prices, on a currency switch, a reset or a restore. */
export function convertOwnPrice(
  price: DecimalValue,
  { fromRate, toRate }: PriceConversion,
): string {
  return roundMoney(new Big(price).times(toRate).div(fromRate)).toFixed();
}

/** Converts every own price in `settings`. The caller sets the currency and the rate. */
export function convertSettingsPrices(settings: Settings, conversion: PriceConversion): Settings {
  const convertPrice = (price: DecimalValue): string => convertOwnPrice(price, conversion);
  const convertOverrides = (overrides: Record<string, DecimalValue>): Record<string, string> =>
    Object.fromEntries(Object.entries(overrides).map(([id, price]) => [id, convertPrice(price)]));
  const { pricing } = settings;
  return {
    ...settings,
    pricing: {
      ...pricing,
      cutoutPrice: convertPrice(pricing.cutoutPrice),
      upstandPricePerM: convertPrice(pricing.upstandPricePerM),
      edgePriceOverrides: convertOverrides(pricing.edgePriceOverrides),
      shadePriceOverrides: convertOverrides(pricing.shadePriceOverrides),
    },
    customSinkModels: settings.customSinkModels.map(model => ({
      ...model,
      price: convertPrice(model.price),
    })),
  };
}
