import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { formatRelativeDateTime } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { PricedQuote } from '../../../domain/quote';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentRevision, selectRevisions } from '../../../store/quotes/selectors';
import { PriceChangeBanner } from '../PriceChangeBanner';

export function RevisionsSection({ pricedQuote }: { pricedQuote: PricedQuote }): ReactNode {
  const quoteId = pricedQuote.quote.id;
  const navigation = useNavigation();
  const revisions = useAppSelector(state => selectRevisions(state, quoteId));
  const isDraftIssued = useAppSelector(state => !!selectCurrentRevision(state, quoteId));
  const [latestRevision] = revisions;
  if (!latestRevision) {
    return null;
  }
  const latestNumber = latestRevision.revisionNumber;
  return (
    <>
      <PriceChangeBanner pricedQuote={pricedQuote} revision={latestRevision} />
      <ListSection
        title="Issued revisions"
        footer={
          isDraftIssued
            ? `Nothing has changed since revision ${latestNumber}.`
            : `The draft has changed. Exporting or sending it issues revision ${latestNumber + 1}.`
        }
      >
        {revisions.map(({ id, revisionNumber, issuedAt, content }) => (
          <ListRow
            key={id}
            icon={FileCheck}
            title={`Revision ${revisionNumber}`}
            subtitle={formatRelativeDateTime(issuedAt)}
            value={formatMoney(content.totals.total, content.currency)}
            onPress={() => navigation.navigate('QuoteRevision', { revisionId: id })}
          />
        ))}
      </ListSection>
    </>
  );
}
