import { useSearch } from '../../components/useSearch';
import { formatQuoteNumber, type Quote } from '../../domain/quote';
import { useAppSelector } from '../../store/hooks';
import { selectSortedQuotes } from '../../store/quotes/selectors';

function listSearchFields({ number, client, jobName }: Quote): string[] {
  return [formatQuoteNumber(number), client.name, client.email, jobName];
}

/** The quotes whose number, client or job matches `query`, most recently edited first. */
export function useMatchingQuotes(query: string): readonly Quote[] {
  const quotes = useAppSelector(selectSortedQuotes);
  return useSearch(quotes, query, listSearchFields);
}
