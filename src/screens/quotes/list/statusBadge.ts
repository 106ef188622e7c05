import type { Severity } from '../../../components/severity';
import {
  isPriceChanged,
  isQuoteExpired,
  type PricedQuote,
  type QuoteRevision,
} from '../../../domain/quote';

/** What most needs the dealer's attention, and otherwise the latest revision. */
export function getStatusBadge(
  pricedQuote: PricedQuote,
  latestRevision: QuoteRevision | undefined,
  now: Date,
): { label: string; tone: Severity } {
  if (pricedQuote.lines.some(line => line.blockingMessage !== null)) {
    return { label: 'Needs fixing', tone: 'danger' };
  }
  if (isQuoteExpired(pricedQuote.quote.expiryDate, now)) {
    return { label: 'Expired', tone: 'warning' };
  }
  if (!latestRevision) {
    return { label: 'Draft', tone: 'neutral' };
  }
  return isPriceChanged(pricedQuote, latestRevision)
    ? { label: 'Price changed', tone: 'warning' }
    : { label: `Revision ${latestRevision.revisionNumber}`, tone: 'info' };
}
