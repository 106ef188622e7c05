import { v4 as createUuid } from 'uuid';
import { createFileName, type PrintDocument } from '../../domain/documents';
import {
  buildQuoteDocument,
  getCalendarDate,
  type QuoteContent,
  type QuoteDocumentOptions,
  type QuoteRevision,
} from '../../domain/quote';
import { shareDocumentPdf } from '../documents';
import { flushWrites } from '../persistence/thunks';
import type { AppThunk, RootState } from '../types';
import {
  selectCurrentRevision,
  selectDraftContent,
  selectRevision,
  selectRevisions,
} from './selectors';
import { revisionsAdded } from './slice';

/** One revision of a quote, or without `revisionId` its draft. */
export interface QuoteVersion {
  quoteId: string;
  revisionId?: string;
}

/** What exporting or sending a `QuoteVersion` would print. */
export interface PlannedRevision {
  content: QuoteContent;
  revisionNumber: number;
  /** Undefined for a changed draft, which has to be issued first. */
  issuedRevision: QuoteRevision | undefined;
}

/** Returns undefined for a blocked draft. Every revision must be loaded. */
export function selectPlannedRevision(
  state: RootState,
  { quoteId, revisionId }: QuoteVersion,
): PlannedRevision | undefined {
  const issuedRevision = revisionId
    ? selectRevision(state, revisionId)
    : selectCurrentRevision(state, quoteId);
  const content = revisionId ? issuedRevision?.content : selectDraftContent(state, quoteId);
  const latestNumber = selectRevisions(state, quoteId)[0]?.revisionNumber ?? 0;
  const revisionNumber = issuedRevision?.revisionNumber ?? latestNumber + 1;
  return content && { content, revisionNumber, issuedRevision };
}

function issueRevision(version: QuoteVersion): AppThunk<QuoteRevision> {
  return (dispatch, getState) => {
    const plannedRevision = selectPlannedRevision(getState(), version);
    if (!plannedRevision) {
      throw new Error(`quoteId ${version.quoteId} is blocked or not in the store`);
    }
    const { content, revisionNumber, issuedRevision } = plannedRevision;
    if (issuedRevision) {
      return issuedRevision;
    }
    const now = new Date();
    const revision = {
      id: createUuid(),
      quoteId: version.quoteId,
      revisionNumber,
      issuedAt: now.toISOString(),
      issueDate: getCalendarDate(now),
      content,
    };
    dispatch(revisionsAdded([revision]));
    return revision;
  };
}

/**
 * Issues the next revision of a changed draft. The caller must see `flushWrites` succeed before
 * the document leaves the device, so that every shared revision is in storage.
 */
export function createQuoteDocument(
  version: QuoteVersion,
  options: QuoteDocumentOptions,
): AppThunk<PrintDocument> {
  return dispatch => buildQuoteDocument(dispatch(issueRevision(version)), options);
}

export function shareQuotePdf(
  version: QuoteVersion,
  options: QuoteDocumentOptions,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const revision = dispatch(issueRevision(version));
    if (!(await dispatch(flushWrites()))) {
      throw new Error('The QuoteRevision record could not be written to storage');
    }
    const document = buildQuoteDocument(revision, options);
    await dispatch(shareDocumentPdf(document, createFileName(document.title, 'pdf')));
  };
}
