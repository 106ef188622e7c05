import Big from 'big.js';
import { z } from 'zod';

export const MAX_PRICE = '99999999.99';

/** A non-negative decimal: a JSON number from the server, or a string that the app stored. */
export const priceSchema = z.union([z.number().nonnegative(), z.string().regex(/^\d+(\.\d+)?$/)]);
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export type DecimalValue = z.infer<typeof priceSchema>;

export function roundMoney(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

export function sumAmounts(amounts: readonly Big.BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

/** Rounds amounts to cents by largest remainder, so that they add up to their rounded sum. */
export function roundToMatchTotal(exactAmounts: readonly Big[]): Big[] {
  const roundedDown = exactAmounts.map(amount => amount.round(2, Big.roundDown));
  const shortfall = roundMoney(sumAmounts(exactAmounts)).minus(sumAmounts(roundedDown));
  const incrementedIndexes = exactAmounts
    .map((amount, index) => ({ index, remainder: amount.mod('0.01') }))
    .sort((first, second) => second.remainder.cmp(first.remainder) || first.index - second.index)
    .slice(0, shortfall.times(100).toNumber())
    .map(({ index }) => index);
  return roundedDown.map((amount, index) =>
    incrementedIndexes.includes(index) ? amount.plus('0.01') : amount,
  );
}

const formatterByCurrency = new Map<string, Intl.NumberFormat>();

/** Formats in the device's locale, always with two decimals. */
export function formatMoney(amount: Big.BigSource, currency: string): string {
  let formatter = formatterByCurrency.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    formatterByCurrency.set(currency, formatter);
  }
  return formatter.format(roundMoney(new Big(amount)).toNumber());
}

/** Formats a difference with its sign. Hermes on iOS lacks the `signDisplay` option. */
export function formatMoneyDifference(difference: Big, currency: string): string {
  return `${difference.lt(0) ? '−' : '+'}${formatMoney(difference.abs(), currency)}`;
}
