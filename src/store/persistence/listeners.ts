import { encodeRecord } from '../../domain/storedRecord';
import type { StartListening } from '../listeners';
import { sendTable } from '../outbox/table';
import { projectTable } from '../projects/table';
import { quoteTable, revisionTable } from '../quotes/tables';
import { settingsTable } from '../settings/table';
import { getRecordKey, type RecordTable } from './recordTable';
import { writeFailed } from './slice';
import { flushWrites } from './thunks';

export const WRITE_RETRY_DELAY_MS = 5000;

function persistTable<T extends object>(
  startListening: StartListening,
  table: RecordTable<T>,
): void {
  startListening({
    predicate: (action, state, previousState) =>
      table.selectRecords(state) !== table.selectRecords(previousState) &&
      !table.recordsLoaded.match(action),
    effect: async (_action, { dispatch, getState, getOriginalState, extra: { writeQueue } }) => {
      const previousRecords = table.selectRecords(getOriginalState());
      const records = table.selectRecords(getState());
      for (const id of Object.keys({ ...previousRecords, ...records })) {
        const record = records[id];
        if (record !== previousRecords[id]) {
          writeQueue.enqueue(
            getRecordKey(table.kind, id),
            record ? encodeRecord(table, record) : null,
          );
        }
      }
      // The write starts in a later microtask, so all changes of one tick are stored atomically.
      await dispatch(flushWrites());
    },
  });
}

/** Writes every changed record to storage, and keeps retrying after a failure. */
export function startPersistence(startListening: StartListening): void {
  persistTable(startListening, projectTable);
  persistTable(startListening, settingsTable);
  persistTable(startListening, sendTable);
  persistTable(startListening, quoteTable);
  persistTable(startListening, revisionTable);
  startListening({
    actionCreator: writeFailed,
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(WRITE_RETRY_DELAY_MS);
      await listener.dispatch(flushWrites());
    },
  });
}
