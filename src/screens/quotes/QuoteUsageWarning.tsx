import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatQuoteNumber } from '../../domain/quote';
import { useAppSelector } from '../../store/hooks';
import { selectQuotesUsingProject } from '../../store/quotes/selectors';

const MAX_NAMED_QUOTE_COUNT = 3;

/** Says what deleting a project does to the drafts that use it. */
export function QuoteUsageWarning({ projectId }: { projectId: string }): ReactNode {
  const quotes = useAppSelector(state => selectQuotesUsingProject(state, projectId));
  if (quotes.length === 0) {
    return null;
  }
  const names = quotes
    .slice(0, MAX_NAMED_QUOTE_COUNT)
    .map(quote => `${formatQuoteNumber(quote.number)} (${quote.client.name})`)
    .join(', ');
  const unnamedCount = quotes.length - MAX_NAMED_QUOTE_COUNT;
  return (
    <Banner
      tone="warning"
      title={`Used in ${names}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ''}`}
      message="A draft cannot be sent until you remove this top from it. Issued revisions do not change."
    />
  );
}
