import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { convertQuotePrices, type Quote, type QuoteRevision } from '../../domain/quote';
import { ownPricesConverted } from '../settings/slice';

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState: {
    drafts: {} as Record<string, Quote>,
    revisions: {} as Record<string, QuoteRevision>,
  },
  reducers: {
    // A record in memory is never older than its stored copy.
    quotesLoaded: (state, action: PayloadAction<Record<string, Quote>>) => ({
      ...state,
      drafts: { ...action.payload, ...state.drafts },
    }),
    revisionsLoaded: (state, action: PayloadAction<Record<string, QuoteRevision>>) => ({
      ...state,
      revisions: { ...action.payload, ...state.revisions },
    }),
    quotesSaved({ drafts }, action: PayloadAction<Quote[]>) {
      for (const quote of action.payload) {
        drafts[quote.id] = quote;
      }
    },
    /** An existing revision is never replaced. */
    revisionsAdded({ revisions }, action: PayloadAction<QuoteRevision[]>) {
      for (const revision of action.payload) {
        revisions[revision.id] ??= revision;
      }
    },
    quoteDeleted({ drafts, revisions }, { payload: quoteId }: PayloadAction<string>) {
      delete drafts[quoteId];
      for (const revision of Object.values(revisions)) {
        if (revision.quoteId === quoteId) {
          delete revisions[revision.id];
        }
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(ownPricesConverted, ({ drafts }, action) => {
      for (const quote of Object.values(drafts)) {
        drafts[quote.id] = convertQuotePrices(quote, action.payload);
      }
    });
  },
});

export const { quotesLoaded, revisionsLoaded, quotesSaved, revisionsAdded, quoteDeleted } =
  quotesSlice.actions;
