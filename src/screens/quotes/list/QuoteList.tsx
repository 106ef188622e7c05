import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { RESULT_LIST_PROPS } from '../../../components/resultList';
import { ScreenBody } from '../../../components/ScreenBody';
import { Spinner } from '../../../components/Spinner';
import { spacing } from '../../../components/theme';
import { useStableCallback } from '../../../components/useStableCallback';
import type { Quote } from '../../../domain/quote';
import { useAppSelector } from '../../../store/hooks';
import { selectIsFullyLoaded } from '../../../store/launch/slice';
import { selectSortedQuotes } from '../../../store/quotes/selectors';
import { useTodayMs } from '../../common/useTodayMs';
import { QuoteMenu } from '../QuoteMenu';
import { useMatchingQuotes } from '../useMatchingQuotes';
import { QUOTE_CARD_GAP, QuoteCard } from './QuoteCard';

const TWO_COLUMN_MIN_WIDTH = 760;

interface QuoteListProps {
  query: string;
  onClearQuery: () => void;
  onCreate: () => void;
}

export function QuoteList({ query, onClearQuery, onCreate }: QuoteListProps): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const todayMs = useTodayMs();
  // A card's total and status need every project and revision.
  const isFullyLoaded = useAppSelector(selectIsFullyLoaded);
  const hasQuotes = useAppSelector(state => selectSortedQuotes(state).length > 0);
  const quotes = useMatchingQuotes(query);
  const [menuQuote, setMenuQuote] = useState<Quote | null>(null);
  const openQuote = useStableCallback((quoteId: string) =>
    navigation.navigate('Quote', { quoteId }),
  );
  const openMenu = useStableCallback((quote: Quote) => {
    Keyboard.dismiss();
    setMenuQuote(quote);
  });

  if (!isFullyLoaded) {
    return <Spinner label="Loading quotes" fill />;
  }
  if (quotes.length === 0) {
    return (
      <ScreenBody>
        {hasQuotes ? (
          <EmptyState
            illustration="noResults"
            title="No quotes found"
            message="Check the spelling, or try part of the client’s name, the job or the number."
            action={{ label: 'Show all quotes', onPress: onClearQuery }}
          />
        ) : (
          <EmptyState
            illustration="quotes"
            title="No quotes yet"
            message="Price several tops for one client and send them in one PDF."
            action={{ label: 'Create a quote', icon: Plus, onPress: onCreate }}
          />
        )}
      </ScreenBody>
    );
  }
  return (
    <>
      <FlashList
        data={quotes}
        extraData={todayMs}
        renderItem={({ item }) => (
          <QuoteCard quoteId={item.id} todayMs={todayMs} onOpen={openQuote} onOpenMenu={openMenu} />
        )}
        keyExtractor={quote => quote.id}
        numColumns={width >= TWO_COLUMN_MIN_WIDTH * fontScale ? 2 : 1}
        {...RESULT_LIST_PROPS}
        contentContainerStyle={styles.content}
      />
      <QuoteMenu quote={menuQuote} onClose={() => setMenuQuote(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - QUOTE_CARD_GAP / 2, paddingBottom: spacing.md },
});
