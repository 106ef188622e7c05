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

export function isWithinPriceLimit(price: Big.BigSource): boolean {
  return new Big(price).lte(MAX_PRICE);
}

export function sumAmounts(amounts: readonly Big.BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

/**
 * Returns each item with its non-negative amount in cents, rounded by largest remainder, so that the
 * amounts add up to their exact sum rounded once.
 */
export function roundToMatchTotal<Item>(
  items: readonly Item[],
  getExactAmount: (item: Item) => Big,
): (Item & { amount: Big })[] {
  const entries = items.map((item, index) => {
    const exactAmount = getExactAmount(item);
    const amount = exactAmount.round(2, Big.roundDown);
    return { item, index, amount, remainder: exactAmount.minus(amount) };
  });
  const missingCentCount = roundMoney(sumAmounts(entries.map(entry => entry.remainder))).times(100);
  const roundedUpEntries = [...entries]
    .sort((first, second) => second.remainder.cmp(first.remainder) || first.index - second.index)
    .slice(0, missingCentCount.toNumber());
  return entries.map(entry => ({
    ...entry.item,
    amount: roundedUpEntries.includes(entry) ? entry.amount.plus('0.01') : entry.amount,
  }));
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
