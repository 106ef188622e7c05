import type { Severity } from '../../../components/severity';
import {
  countRemainingDays,
  isPriceChanged,
  type PricedQuote,
  type QuoteRevision,
} from '../../../domain/quote';

export interface StatusBadge {
  label: string;
  tone: Severity;
}

/** The latest revision, or Draft, and then whatever needs the dealer's attention. */
export function listStatusBadges(
  pricedQuote: PricedQuote,
  latestRevision: QuoteRevision | undefined,
  now: Date,
): StatusBadge[] {
  const badges: StatusBadge[] = [
    latestRevision
      ? { label: `Revision ${latestRevision.revisionNumber}`, tone: 'info' }
      : { label: 'Draft', tone: 'neutral' },
  ];
  if (pricedQuote.lines.some(line => line.blockingMessage !== null)) {
    badges.push({ label: 'Needs fixing', tone: 'danger' });
  } else if (latestRevision && isPriceChanged(pricedQuote, latestRevision)) {
    badges.push({ label: 'Price changed', tone: 'warning' });
  }
  if (countRemainingDays(pricedQuote.quote.expiryDate, now) < 0) {
    badges.push({ label: 'Expired', tone: 'warning' });
  }
  return badges;
}
