import Big from 'big.js';
import { roundMoney, sumAmounts, type DecimalValue } from '../money';
import type { Quote } from './schema';

export interface QuoteTotals<Amount = Big> {
  subtotal: Amount;
  discount: Amount;
  tax: Amount;
  total: Amount;
}

interface LineAmounts {
  unitTotal: Big.BigSource;
  quantity: Big.BigSource;
}

interface QuoteAmounts {
  lines: readonly LineAmounts[];
  serviceAmounts: readonly Big.BigSource[];
  discountPercent: Big.BigSource;
  taxPercent: Big.BigSource;
}

function calculatePercentage(amount: Big, percent: Big.BigSource): Big {
  return roundMoney(amount.times(percent).times('0.01'));
}

export function listServiceAmounts({ serviceLines }: Pick<Quote, 'serviceLines'>): DecimalValue[] {
  return serviceLines.map(line => line.amount);
}

export function calculateLineTotal({ unitTotal, quantity }: LineAmounts): Big {
  return roundMoney(new Big(unitTotal)).times(quantity);
}

/** The discount is taken from the subtotal and tax is added on the rest, each rounded half up. */
export function calculateQuoteTotals({
  lines,
  serviceAmounts,
  discountPercent,
  taxPercent,
}: QuoteAmounts): QuoteTotals {
  const subtotal = sumAmounts([...lines.map(calculateLineTotal), ...serviceAmounts]);
  const discount = calculatePercentage(subtotal, discountPercent);
  const taxableAmount = subtotal.minus(discount);
  const tax = calculatePercentage(taxableAmount, taxPercent);
  return { subtotal, discount, tax, total: taxableAmount.plus(tax) };
}
