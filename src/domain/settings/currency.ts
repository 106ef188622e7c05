import Big from 'big.js';
import { isWithinPriceLimit, roundMoney, type DecimalValue } from '../money';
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

/** The prices that `convertSettingsPrices` converts. */
export function listSettingsPrices({ pricing, customSinkModels }: Settings): DecimalValue[] {
  return [
    pricing.cutoutPrice,
    pricing.upstandPricePerM,
    ...Object.values(pricing.edgePriceOverrides),
    ...Object.values(pricing.shadePriceOverrides),
    ...customSinkModels.map(model => model.price),
  ];
}

export function isConversionWithinLimit(
  prices: readonly DecimalValue[],
  conversion: PriceConversion,
): boolean {
  return prices.every(price => isWithinPriceLimit(convertOwnPrice(price, conversion)));
}
