import Big from 'big.js';
import { formatCount } from '../count';
import { formatDecimal } from '../decimalText';
import { formatMoney, formatMoneyDifference, type DecimalValue } from '../money';
import type { Quote } from './schema';
import type { QuoteTotals } from './totals';

interface TotalsRow {
  label: string;
  value: string;
}

/** `Q-0007` */
export function formatQuoteNumber(number: number): string {
  return `Q-${String(number).padStart(4, '0')}`;
}

/** `Q-0007 revision 2` */
export function formatRevisionName(quoteNumber: number, revisionNumber: number): string {
  return `${formatQuoteNumber(quoteNumber)} revision ${revisionNumber}`;
}

export function formatPercent(percent: DecimalValue): string {
  return `${formatDecimal(percent)}%`;
}

/** `48 tops` */
export function formatTopCount(lines: readonly { quantity: number }[]): string {
  return formatCount(
    lines.reduce((sum, line) => sum + line.quantity, 0),
    'top',
  );
}

/** The rows above the total. A discount or tax of 0% has none. */
export function listTotalsRows(
  totals: QuoteTotals<Big.BigSource>,
  { discountPercent, taxPercent }: Pick<Quote, 'discountPercent' | 'taxPercent'>,
  currency: string,
): TotalsRow[] {
  const rows = [{ label: 'Subtotal', value: formatMoney(totals.subtotal, currency) }];
  if (new Big(discountPercent).gt(0)) {
    rows.push({
      label: `Discount ${formatPercent(discountPercent)}`,
      value: formatMoneyDifference(new Big(totals.discount).neg(), currency),
    });
  }
  if (new Big(taxPercent).gt(0)) {
    rows.push({
      label: `Tax ${formatPercent(taxPercent)}`,
      value: formatMoney(totals.tax, currency),
    });
  }
  return rows;
}
