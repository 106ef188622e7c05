import { createSelector } from '@reduxjs/toolkit';
import { compareNewestFirst } from '../../domain/dates';
import {
  createQuoteContent,
  isContentIssued,
  priceQuote,
  type Quote,
  type QuoteRevision,
} from '../../domain/quote';
import { selectCollection } from '../collection/selectors';
import { selectPricing, selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

const NO_REVISIONS: QuoteRevision[] = [];

export function selectQuote(state: RootState, quoteId: string): Quote | undefined {
  return state.quotes.drafts[quoteId];
}

export function selectRevision(state: RootState, revisionId: string): QuoteRevision | undefined {
  return state.quotes.revisions[revisionId];
}

/** Most recently edited first. */
export const selectSortedQuotes = createSelector(
  [(state: RootState) => state.quotes.drafts],
  drafts =>
    Object.values(drafts).sort(
      (first, second) =>
        compareNewestFirst(first.updatedAt, second.updatedAt) || second.number - first.number,
    ),
);

export const selectQuotesUsingProject = createSelector(
  [selectSortedQuotes, (_state: RootState, projectId: string) => projectId],
  (quotes, projectId) =>
    quotes.filter(quote => quote.lines.some(line => line.projectId === projectId)),
);

const selectRevisionsByQuoteId = createSelector(
  [(state: RootState) => state.quotes.revisions],
  revisions => {
    const revisionsByQuoteId = new Map<string, QuoteRevision[]>();
    const sortedRevisions = Object.values(revisions).sort(
      (first, second) =>
        second.revisionNumber - first.revisionNumber ||
        compareNewestFirst(first.issuedAt, second.issuedAt),
    );
    for (const revision of sortedRevisions) {
      const laterRevisions = revisionsByQuoteId.get(revision.quoteId) ?? [];
      revisionsByQuoteId.set(revision.quoteId, [...laterRevisions, revision]);
    }
    return revisionsByQuoteId;
  },
);

/** The latest first. */
export function selectRevisions(state: RootState, quoteId: string): QuoteRevision[] {
  return selectRevisionsByQuoteId(state).get(quoteId) ?? NO_REVISIONS;
}

export const selectPricedQuote = createSelector(
  [selectQuote, (state: RootState) => state.projects, selectCollection, selectPricing],
  (quote, projects, collection, pricing) =>
    quote && priceQuote(quote, { projects, collection, pricing }),
);

/** What the draft would print today. Undefined while it is blocked. */
export const selectDraftContent = createSelector(
  [selectPricedQuote, selectCollection, selectSettings],
  (pricedQuote, collection, settings) =>
    pricedQuote?.blockingMessage === null
      ? createQuoteContent(pricedQuote, collection, settings)
      : undefined,
);

/** The latest revision, as long as the draft would print the same document. */
export const selectCurrentRevision = createSelector(
  [selectDraftContent, selectRevisions],
  (content, [latestRevision]) =>
    content && latestRevision && isContentIssued(content, latestRevision)
      ? latestRevision
      : undefined,
);
