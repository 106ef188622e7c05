import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import type { Project } from '../../domain/project';
import {
  formatQuoteNumber,
  formatTopCount,
  MAX_QUOTE_LINE_COUNT,
  type Quote,
} from '../../domain/quote';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsFullyLoaded } from '../../store/launch/slice';
import { addQuoteLines } from '../../store/quotes/drafts';
import { selectSortedQuotes } from '../../store/quotes/selectors';
import { NewQuoteSheet } from './NewQuoteSheet';
import { useMatchingQuotes } from './useMatchingQuotes';

const MAX_ROW_COUNT = 8;

function describeQuote(quote: Quote, projectId: string): string {
  if (quote.lines.length >= MAX_QUOTE_LINE_COUNT) {
    return `Full: a quote holds up to ${MAX_QUOTE_LINE_COUNT} lines`;
  }
  const hasProject = quote.lines.some(line => line.projectId === projectId);
  const description = [quote.jobName, formatTopCount(quote.lines)].filter(Boolean).join(' · ');
  return hasProject ? `${description}\nAlready has this top` : description;
}

export function AddToQuoteSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isFullyLoaded = useAppSelector(selectIsFullyLoaded);
  const quoteCount = useAppSelector(selectSortedQuotes).length;
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const quotes = useMatchingQuotes(query);

  if (isCreating || (isFullyLoaded && quoteCount === 0)) {
    return <NewQuoteSheet project={project} onClose={onClose} />;
  }

  function addToQuote({ id: quoteId, number }: Quote): void {
    onClose();
    dispatch(addQuoteLines(quoteId, [project]));
    showToast(`Added to ${formatQuoteNumber(number)}`, {
      label: 'Open',
      onPress: () => navigation.navigate('Quote', { quoteId }),
    });
  }

  return (
    <Sheet
      title="Add to quote"
      subtitle={project.name}
      onClose={onClose}
      footer={<Button label="New quote" icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      {quoteCount > MAX_ROW_COUNT && (
        <SearchField
          label="Search quotes"
          placeholder="Client, job or number"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {!isFullyLoaded && <Spinner label="Loading quotes" />}
      {isFullyLoaded && quotes.length === 0 && (
        <Text tone="secondary">No quotes found. Check the spelling, or start a new quote.</Text>
      )}
      {isFullyLoaded && quotes.length > 0 && (
        <ListSection
          footer={quotes.length > MAX_ROW_COUNT ? 'Search for older quotes.' : undefined}
        >
          {quotes.slice(0, MAX_ROW_COUNT).map(quote => (
            <ListRow
              key={quote.id}
              title={quote.client.name}
              subtitle={describeQuote(quote, project.id)}
              value={formatQuoteNumber(quote.number)}
              valueTone="secondary"
              showChevron={false}
              disabled={quote.lines.length >= MAX_QUOTE_LINE_COUNT}
              onPress={() => addToQuote(quote)}
            />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
