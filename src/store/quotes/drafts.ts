import { v4 as createUuid } from 'uuid';
import type { Project } from '../../domain/project';
import {
  copyQuote,
  createQuote,
  MAX_QUOTE_LINE_COUNT,
  type Quote,
  type QuoteDetails,
  type QuoteIdentity,
  type QuoteLine,
  type ServiceLine,
} from '../../domain/quote';
import { waitUntilFullyLoaded } from '../launch/waitUntilFullyLoaded';
import { deleteSends } from '../outbox/thunks';
import { selectSettings } from '../settings/selectors';
import type { AppThunk } from '../types';
import { reserveQuoteNumber } from './numbering';
import { selectQuote } from './selectors';
import { quoteDeleted, quotesSaved } from './slice';

export type QuoteChanges = Partial<Omit<Quote, 'id' | 'number' | 'createdAt' | 'updatedAt'>>;

/** The quote and the counter change in one tick, so they are stored in one atomic write. */
function saveNewQuote(buildQuote: (identity: QuoteIdentity) => Quote): AppThunk<Promise<Quote>> {
  return async dispatch => {
    await dispatch(waitUntilFullyLoaded());
    const number = dispatch(reserveQuoteNumber());
    const quote = buildQuote({ id: createUuid(), number, now: new Date() });
    dispatch(quotesSaved([quote]));
    return quote;
  };
}

export function startQuote(details: QuoteDetails): AppThunk<Promise<Quote>> {
  return (dispatch, getState) =>
    dispatch(
      saveNewQuote(identity =>
        createQuote(identity, details, selectSettings(getState()).defaultTaxPercent),
      ),
    );
}

export function duplicateQuote(quote: Quote): AppThunk<Promise<Quote>> {
  return saveNewQuote(identity => copyQuote(quote, identity));
}

/** Also deletes the quote's revisions, its sends and their PDFs. */
export function deleteQuote(quoteId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(waitUntilFullyLoaded());
    dispatch(quoteDeleted(quoteId));
    await dispatch(deleteSends({ kind: 'quote', id: quoteId }));
  };
}

function updateQuote(quoteId: string, getChanges: (quote: Quote) => QuoteChanges): AppThunk {
  return (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    if (quote) {
      const updatedAt = new Date().toISOString();
      dispatch(quotesSaved([{ ...quote, ...getChanges(quote), updatedAt }]));
    }
  };
}

export function editQuote(quoteId: string, changes: QuoteChanges): AppThunk {
  return updateQuote(quoteId, () => changes);
}

/** Adds one line for each project. Past the line limit it adds none and returns false. */
export function addQuoteLines(quoteId: string, projects: readonly Project[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const quote = selectQuote(getState(), quoteId);
    if (!quote || quote.lines.length + projects.length > MAX_QUOTE_LINE_COUNT) {
      return false;
    }
    const newLines = projects.map(({ id, name }) => ({
      id: createUuid(),
      projectId: id,
      projectName: name,
      label: '',
      quantity: 1,
    }));
    dispatch(editQuote(quoteId, { lines: [...quote.lines, ...newLines] }));
    return true;
  };
}

export function editQuoteLine(
  quoteId: string,
  lineId: string,
  changes: Partial<Pick<QuoteLine, 'label' | 'quantity'>>,
): AppThunk {
  return updateQuote(quoteId, ({ lines }) => ({
    lines: lines.map(line => (line.id === lineId ? { ...line, ...changes } : line)),
  }));
}

/** Removes a line of tops or a service line. */
export function removeQuoteLine(quoteId: string, lineId: string): AppThunk {
  return updateQuote(quoteId, ({ lines, serviceLines }) => ({
    lines: lines.filter(line => line.id !== lineId),
    serviceLines: serviceLines.filter(line => line.id !== lineId),
  }));
}

/** A null `lineId` adds a service line. */
export function saveServiceLine(
  quoteId: string,
  lineId: string | null,
  fields: Omit<ServiceLine, 'id'>,
): AppThunk {
  return updateQuote(quoteId, ({ serviceLines }) => ({
    serviceLines:
      lineId === null
        ? [...serviceLines, { id: createUuid(), ...fields }]
        : serviceLines.map(line => (line.id === lineId ? { ...line, ...fields } : line)),
  }));
}
