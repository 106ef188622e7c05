import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection } from '../../domain/collection';

/** Only in the store until launch has loaded a collection, before any screen is shown. */
const EMPTY_COLLECTION: Collection = {
  version: 0,
  publishedAt: '',
  currency: 'USD',
  isSample: false,
  shades: [],
  sinks: [],
  edges: [],
};

export const collectionSlice = createSlice({
  name: 'collection',
  initialState: { installed: EMPTY_COLLECTION },
  reducers: {
    collectionInstalled(state, action: PayloadAction<Collection>) {
      state.installed = action.payload;
    },
  },
});

export const { collectionInstalled } = collectionSlice.actions;
