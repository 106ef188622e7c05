import { z } from 'zod';
import { parseRate, type DecimalSeparator } from '../numberInput';
import type { PricingSettings } from '../pricing';
import { ISO_CURRENCY_CODES } from './currencyCodes';

export interface CurrencyForm {
  currency: string;
  exchangeRate: string;
}

export type CurrencyChoice = Pick<PricingSettings, 'currency' | 'exchangeRate'>;

/** Returns the code in capitals, or null for text that is not a currency code. */
export function parseCurrencyCode(text: string, collectionCurrency: string): string | null {
  const code = text.trim().toUpperCase();
  return code === collectionCurrency || ISO_CURRENCY_CODES.includes(code) ? code : null;
}

/** The collection's own currency always has the rate 1, whatever the rate field holds. */
export function createCurrencyFormSchema(
  collectionCurrency: string,
  separator: DecimalSeparator,
): z.ZodType<CurrencyChoice, CurrencyForm> {
  return z.object({ currency: z.string(), exchangeRate: z.string() }).transform((form, context) => {
    const refuseField = (field: keyof CurrencyForm, message: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const currency = parseCurrencyCode(form.currency, collectionCurrency);
    if (currency === null) {
      return refuseField('currency', 'Enter a three-letter currency code, such as EUR or SEK.');
    }
    if (currency === collectionCurrency) {
      return { currency, exchangeRate: '1' };
    }
    const rate = parseRate(form.exchangeRate, separator);
    return rate.isValid
      ? { currency, exchangeRate: rate.value }
      : refuseField('exchangeRate', rate.message);
  });
}
