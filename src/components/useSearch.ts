import { useMemo } from 'react';
import { createSearchMatcher, createSearchText } from '../domain/search';

/** The records with a field that matches `query`. `listFields` needs a stable identity. */
export function useSearch<Item>(
  records: readonly Item[],
  query: string,
  listFields: (record: Item) => string[],
): readonly Item[] {
  const hasQuery = query.trim() !== '';
  // Built only during a search, so that launch and autosave do not compute it.
  const entries = useMemo(
    () =>
      hasQuery
        ? records.map(record => ({ record, searchText: createSearchText(listFields(record)) }))
        : null,
    [hasQuery, records, listFields],
  );
  return useMemo(() => {
    if (!entries) {
      return records;
    }
    const matchesQuery = createSearchMatcher(query);
    return entries.filter(entry => matchesQuery(entry.searchText)).map(entry => entry.record);
  }, [entries, records, query]);
}
