import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableReason } from '../../domain/storedRecord';
import type { RecordKind } from './recordTable';

export interface UnreadableRecord {
  kind: RecordKind;
  id: string;
  reason: UnreadableReason;
}

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasWriteFailure: false, unreadableRecords: [] as UnreadableRecord[] },
  reducers: {
    writeFailed(state) {
      state.hasWriteFailure = true;
    },
    writeRecovered(state) {
      state.hasWriteFailure = false;
    },
    unreadableRecordFound(state, { payload }: PayloadAction<UnreadableRecord>) {
      if (
        !state.unreadableRecords.some(({ kind, id }) => kind === payload.kind && id === payload.id)
      ) {
        state.unreadableRecords.push(payload);
      }
    },
    /** Removes the reports of the records with these ids, which now have a readable copy. */
    unreadableRecordsReplaced(state, { payload: ids }: PayloadAction<string[]>) {
      state.unreadableRecords = state.unreadableRecords.filter(({ id }) => !ids.includes(id));
    },
  },
  selectors: {
    selectHasWriteFailure: state => state.hasWriteFailure,
    selectUnreadableRecords: state => state.unreadableRecords,
  },
});

export const { writeFailed, writeRecovered, unreadableRecordFound, unreadableRecordsReplaced } =
  persistenceSlice.actions;
export const { selectHasWriteFailure, selectUnreadableRecords } = persistenceSlice.selectors;
