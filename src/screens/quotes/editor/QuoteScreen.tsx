import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { StackScreen } from '../../../components/StackScreen';
import { formatQuoteNumber } from '../../../domain/quote';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPricedQuote } from '../../../store/quotes/selectors';
import { QuoteMenu } from '../QuoteMenu';
import { QuoteNotFound } from '../QuoteNotFound';
import { TotalsSection } from '../TotalsSection';
import { ClientHeading } from './ClientHeading';
import { ExpiryBanner } from './ExpiryBanner';
import { LetterheadSection } from './LetterheadSection';
import { LinesSection } from './LinesSection';
import { PricingSection } from './PricingSection';
import { QuoteFooter } from './QuoteFooter';
import { RevisionsSection } from './RevisionsSection';
import { ServicesSection } from './ServicesSection';

/** The draft. Every change is saved at once. */
export function QuoteScreen({ route }: StaticScreenProps<{ quoteId: string }>): ReactNode {
  const navigation = useNavigation();
  const pricedQuote = useAppSelector(state => selectPricedQuote(state, route.params.quoteId));
  const isSample = useAppSelector(state => selectCollection(state).isSample);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!pricedQuote) {
    return <QuoteNotFound />;
  }
  const { quote, lines, totals, currency } = pricedQuote;
  return (
    // Opening a duplicate reuses this screen, and the key drops the original's state.
    <StackScreen
      key={quote.id}
      title={`Quote ${formatQuoteNumber(quote.number)}`}
      onBack={navigation.goBack}
      action={
        <IconButton icon={Ellipsis} label="Quote options" onPress={() => setIsMenuOpen(true)} />
      }
      footer={<QuoteFooter pricedQuote={pricedQuote} />}
    >
      <ClientHeading quote={quote} />
      <ExpiryBanner quote={quote} />
      <LinesSection quoteId={quote.id} lines={lines} currency={currency} />
      <ServicesSection quote={quote} currency={currency} />
      <PricingSection quote={quote} />
      <TotalsSection totals={totals} rates={quote} currency={currency} isSample={isSample} />
      <RevisionsSection pricedQuote={pricedQuote} />
      <LetterheadSection />
      <QuoteMenu
        quote={isMenuOpen ? quote : null}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={navigation.goBack}
      />
    </StackScreen>
  );
}
