import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { StackScreen } from '../../../components/StackScreen';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatRevisionName, type QuoteRevision } from '../../../domain/quote';
import { useAppSelector } from '../../../store/hooks';
import { selectPricedQuote, selectRevision } from '../../../store/quotes/selectors';
import { ClientTitle } from '../ClientTitle';
import { PriceChangeBanner } from '../PriceChangeBanner';
import { QuoteActions } from '../QuoteActions';
import { QuoteNotFound } from '../QuoteNotFound';
import { TotalsSection } from '../TotalsSection';
import { IssuedLinesSection } from './IssuedLinesSection';

function IssuedQuote({ revision }: { revision: QuoteRevision }): ReactNode {
  const { id, quoteId, revisionNumber, issueDate, content } = revision;
  const { currency, serviceLines } = content;
  const navigation = useNavigation();
  const pricedQuote = useAppSelector(state => selectPricedQuote(state, quoteId));
  return (
    <StackScreen
      title={formatRevisionName(content.number, revisionNumber)}
      onBack={navigation.goBack}
      footer={<QuoteActions quoteId={quoteId} revisionId={id} />}
    >
      <ClientTitle client={content.client} jobName={content.jobName} />
      <Banner
        icon={Lock}
        title={`Issued ${formatDate(issueDate)} · valid until ${formatDate(content.expiryDate)}`}
        message="Its designs and prices stay as they were issued."
      />
      <IssuedLinesSection revision={revision} />
      {serviceLines.length > 0 && (
        <ListSection title="Services">
          {serviceLines.map(line => (
            <ListRow key={line.id} title={line.label} value={formatMoney(line.amount, currency)} />
          ))}
        </ListSection>
      )}
      <TotalsSection
        totals={content.totals}
        rates={content}
        currency={currency}
        isSample={content.collection.isSample}
      />
      {pricedQuote && <PriceChangeBanner pricedQuote={pricedQuote} revision={revision} />}
    </StackScreen>
  );
}

export function RevisionScreen({ route }: StaticScreenProps<{ revisionId: string }>): ReactNode {
  const revision = useAppSelector(state => selectRevision(state, route.params.revisionId));
  return revision ? <IssuedQuote revision={revision} /> : <QuoteNotFound />;
}
