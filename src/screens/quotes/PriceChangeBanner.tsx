import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatMoney, formatMoneyDifference } from '../../domain/money';
import { isPriceChanged, type PricedQuote, type QuoteRevision } from '../../domain/quote';

interface PriceChangeBannerProps {
  pricedQuote: PricedQuote;
  revision: QuoteRevision;
}

/** Shows nothing for a blocked draft, whose total is incomplete. */
export function PriceChangeBanner({ pricedQuote, revision }: PriceChangeBannerProps): ReactNode {
  if (pricedQuote.blockingMessage !== null || !isPriceChanged(pricedQuote, revision)) {
    return null;
  }
  const { totals, currency } = pricedQuote;
  const { content, revisionNumber } = revision;
  const difference = totals.total.minus(content.totals.total);
  const differenceText =
    currency === content.currency ? ` (${formatMoneyDifference(difference, currency)})` : '';
  return (
    <Banner
      tone="warning"
      title={`Today’s price differs from revision ${revisionNumber}`}
      message={`It was issued at ${formatMoney(content.totals.total, content.currency)}. The draft now comes to ${formatMoney(totals.total, currency)}${differenceText}.`}
    />
  );
}
