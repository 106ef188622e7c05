import { useMemo } from 'react';
import { formatQuoteNumber, type Quote } from '../../domain/quote';
import { createSearchMatcher, createSearchText } from '../../domain/search';
import { useAppSelector } from '../../store/hooks';
import { selectSortedQuotes } from '../../store/quotes/selectors';

/** The quotes whose number, client or job matches `query`, most recently edited first. */
export function useMatchingQuotes(query: string): Quote[] {
  const quotes = useAppSelector(selectSortedQuotes);
  const searchEntries = useMemo(
    () =>
      quotes.map(quote => {
        const { number, client, jobName } = quote;
        const fields = [formatQuoteNumber(number), client.name, client.email, jobName];
        return { quote, searchText: createSearchText(fields) };
      }),
    [quotes],
  );
  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return searchEntries.filter(entry => matchesQuery(entry.searchText)).map(entry => entry.quote);
  }, [searchEntries, query]);
}
