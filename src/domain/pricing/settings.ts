import { z } from 'zod';
import { currencyCodeSchema, priceSchema } from '../money';

export const COEFFICIENT_RANGE = { min: '0.10', max: '10.00' };

/** The user's own prices are in `currency`. The collection's are multiplied by `exchangeRate`. */
export const pricingSettingsSchema = z.object({
  currency: currencyCodeSchema,
  exchangeRate: priceSchema,
  coefficient: priceSchema,
  cutoutPrice: priceSchema,
  upstandPricePerM: priceSchema,
  edgePriceOverrides: z.record(z.string(), priceSchema),
  shadePriceOverrides: z.record(z.string(), priceSchema),
});

export type PricingSettings = z.infer<typeof pricingSettingsSchema>;

export const DEFAULT_PRICING_SETTINGS: PricingSettings = {
  currency: 'USD',
  exchangeRate: 1,
  coefficient: 1,
  cutoutPrice: 600,
  upstandPricePerM: 800,
  edgePriceOverrides: {},
  shadePriceOverrides: {},
};
