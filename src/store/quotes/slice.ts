import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState: { drafts: {} as Record<string, object>, revisions: {} as Record<string, object> },
  reducers: {
    quotesLoaded(state, action: PayloadAction<Record<string, object>>) {
      Object.assign(state.drafts, action.payload);
    },
    revisionsLoaded(state, action: PayloadAction<Record<string, object>>) {
      Object.assign(state.revisions, action.payload);
    },
  },
});

export const { quotesLoaded, revisionsLoaded } = quotesSlice.actions;
