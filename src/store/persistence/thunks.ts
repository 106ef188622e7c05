import { decodeRecord } from '../../domain/storedRecord';
import type { AppThunk } from '../types';
import { getRecordKey, type RecordTable } from './recordTable';
import { selectHasWriteFailure, unreadableRecordFound, writeFailed, writeRecovered } from './slice';

/** Loads each record on its own: an unreadable one is reported and left in storage. */
export function loadRecords<T extends object>(
  table: RecordTable<T>,
  ids: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, writeQueue }) => {
    const texts = await services.storage.getMany(ids.map(id => getRecordKey(table.kind, id)));
    const records: Record<string, T> = {};
    for (const id of ids) {
      const key = getRecordKey(table.kind, id);
      const text = texts[key];
      if (typeof text !== 'string') {
        continue;
      }
      const decoded = decodeRecord(table, text);
      if ('record' in decoded) {
        records[id] = decoded.record;
      } else {
        writeQueue.preserveOnOverwrite(key, text);
        dispatch(unreadableRecordFound({ kind: table.kind, id, reason: decoded.reason }));
      }
    }
    dispatch(table.recordsLoaded(records));
  };
}

/** Resolves to whether every change so far is stored. A failure is shown and retried automatically. */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { writeQueue }) => {
    try {
      await writeQueue.flush();
    } catch {
      dispatch(writeFailed());
      return false;
    }
    if (selectHasWriteFailure(getState())) {
      dispatch(writeRecovered());
    }
    return true;
  };
}
