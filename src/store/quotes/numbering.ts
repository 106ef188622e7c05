import type { Quote, QuoteRevision } from '../../domain/quote';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import type { AppThunk, RootState } from '../types';
import { selectQuote } from './selectors';
import { quotesSaved, revisionsAdded } from './slice';

function getNumberAfter(quotes: readonly Quote[], minNumber: number): number {
  return quotes.reduce((nextNumber, quote) => Math.max(nextNumber, quote.number + 1), minNumber);
}

/** Also looks at the quotes, because unreadable settings would restart the counter. */
function selectNextQuoteNumber(state: RootState): number {
  return getNumberAfter(Object.values(state.quotes.drafts), selectSettings(state).nextQuoteNumber);
}

/** Returns a number that no quote has had. Every quote must be loaded. */
export function reserveQuoteNumber(): AppThunk<number> {
  return (dispatch, getState) => {
    const number = selectNextQuoteNumber(getState());
    dispatch(settingsChanged({ nextQuoteNumber: number + 1 }));
    return number;
  };
}

/**
 * Adds the records of a backup, replacing quotes of the same id. A new quote whose number is taken
 * on this device gets the next free one; its revisions keep the number that they were issued with.
 */
export function restoreQuotes(quotes: Quote[], revisions: QuoteRevision[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const takenNumbers = new Set(Object.values(state.quotes.drafts).map(quote => quote.number));
    let nextQuoteNumber = getNumberAfter(quotes, selectNextQuoteNumber(state));
    const numberedQuotes = quotes.map(quote => {
      const number =
        selectQuote(state, quote.id)?.number ??
        (takenNumbers.has(quote.number) ? nextQuoteNumber++ : quote.number);
      takenNumbers.add(number);
      return { ...quote, number };
    });
    dispatch(quotesSaved(numberedQuotes));
    dispatch(revisionsAdded(revisions));
    dispatch(settingsChanged({ nextQuoteNumber }));
  };
}
