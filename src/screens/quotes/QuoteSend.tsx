import type { ReactNode } from 'react';
import { formatRevisionName } from '../../domain/quote';
import { createQuoteDocument, type QuoteVersion } from '../../store/quotes/issuing';
import { SendComposer } from '../send/SendComposer';
import { describeQuoteDocument } from './quoteLabels';
import { QuoteNotFound } from './QuoteNotFound';
import { usePlannedRevision } from './usePlannedRevision';

/** The outbox releases a send only after a flush, which also stores a newly issued revision. */
export function QuoteSend(version: QuoteVersion): ReactNode {
  const plannedRevision = usePlannedRevision(version);
  if (!plannedRevision) {
    return <QuoteNotFound />;
  }
  const { number, client, lines } = plannedRevision.content;
  return (
    <SendComposer
      subject={{
        source: { kind: 'quote', id: version.quoteId },
        title: `${formatRevisionName(number, plannedRevision.revisionNumber)}, ${client.name}`,
        defaultRecipient: client.email,
        blockingMessage: null,
        estimateSwitchLabel: 'Include prices',
        describeAttachment: includePrices => describeQuoteDocument(lines.length, includePrices),
        createDocument: includePrices => createQuoteDocument(version, { includePrices }),
      }}
    />
  );
}
