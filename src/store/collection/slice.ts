import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Manifest, RecordChange, RejectionReason } from '../../domain/collection';

export type UpdateFailureReason = RejectionReason | 'serverUnavailable' | 'missingFile' | 'storage';

export type CollectionUpdate =
  | { status: 'idle' }
  /** `progress` runs from 0 to 1, and is null until the manifest has arrived. */
  | { status: 'running'; progress: number | null }
  | { status: 'upToDate' }
  | { status: 'updated'; changes: RecordChange[] }
  | { status: 'failed'; reason: UpdateFailureReason };

interface CollectionState {
  installed: Collection;
  /** The stored collection was damaged, and this launch replaced it with the bundled one. */
  wasRestored: boolean;
  /** From the last manifest, and 0 before the first. */
  serverVersion: number;
  isServerUnavailable: boolean;
  update: CollectionUpdate;
}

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

const initialState: CollectionState = {
  installed: EMPTY_COLLECTION,
  wasRestored: false,
  serverVersion: 0,
  isServerUnavailable: false,
  update: { status: 'idle' },
};

function isOutcomeObsolete({ update, installed }: CollectionState, { version }: Manifest): boolean {
  if (update.status === 'failed') {
    return update.reason === 'serverUnavailable';
  }
  return update.status !== 'running' && version > installed.version;
}

export const collectionSlice = createSlice({
  name: 'collection',
  initialState,
  reducers: {
    collectionLoaded(
      state,
      { payload }: PayloadAction<{ collection: Collection; wasRestored: boolean }>,
    ) {
      state.installed = payload.collection;
      state.wasRestored = payload.wasRestored;
    },
    collectionUpdated(
      state,
      { payload }: PayloadAction<{ collection: Collection; changes: RecordChange[] }>,
    ) {
      state.installed = payload.collection;
      state.wasRestored = false;
      state.update = { status: 'updated', changes: payload.changes };
    },
    manifestReceived(state, { payload: manifest }: PayloadAction<Manifest>) {
      state.serverVersion = manifest.version;
      state.isServerUnavailable = false;
      state.wasRestored &&= manifest.version > state.installed.version;
      if (isOutcomeObsolete(state, manifest)) {
        state.update = { status: 'idle' };
      }
    },
    serverFoundUnavailable(state) {
      state.isServerUnavailable = true;
    },
    updateStateChanged(state, action: PayloadAction<CollectionUpdate>) {
      state.update = action.payload;
    },
    updateOutcomeDismissed(state) {
      if (state.update.status !== 'running') {
        state.update = { status: 'idle' };
      }
    },
  },
});

export const {
  collectionLoaded,
  collectionUpdated,
  manifestReceived,
  serverFoundUnavailable,
  updateOutcomeDismissed,
  updateStateChanged,
} = collectionSlice.actions;
