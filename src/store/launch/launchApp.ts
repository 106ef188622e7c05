import { createDefaultSettings } from '../../domain/settings';
import { loadCollection } from '../collection/loadCollection';
import { selectCollection } from '../collection/selectors';
import { sendTable } from '../outbox/table';
import { listRecordIds, type RecordTable } from '../persistence/recordTable';
import { loadRecords } from '../persistence/thunks';
import { readRecentProjectIds, writeRecentProjectIds } from '../projects/recentIndex';
import { projectTable } from '../projects/table';
import { quoteTable, revisionTable } from '../quotes/tables';
import { settingsLoaded } from '../settings/slice';
import { settingsTable } from '../settings/table';
import type { AppThunk } from '../types';
import { launchStatusChanged } from './slice';

const BATCH_SIZE = 100;

/** Yields to the event loop before each batch, so that the screen stays responsive. */
function loadInBatches<T extends object>(
  table: RecordTable<T>,
  ids: string[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      await dispatch(loadRecords(table, ids.slice(start, start + BATCH_SIZE)));
    }
  };
}

/** Loads what the first screen needs, then every other record. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(launchStatusChanged('loading'));
    try {
      const [keys] = await Promise.all([services.storage.getAllKeys(), dispatch(loadCollection())]);
      const projectIds = listRecordIds('project', keys);
      const recentIds = await dispatch(readRecentProjectIds(projectIds));
      const defaultSettings = createDefaultSettings(selectCollection(getState()).currency);
      dispatch(settingsLoaded({ current: defaultSettings }));
      await Promise.all([
        dispatch(loadRecords(settingsTable, listRecordIds('settings', keys))),
        dispatch(loadRecords(projectTable, recentIds)),
      ]);
      dispatch(launchStatusChanged('usable'));

      await dispatch(
        loadInBatches(
          projectTable,
          projectIds.filter(id => !recentIds.includes(id)),
        ),
      );
      await dispatch(loadInBatches(sendTable, listRecordIds('send', keys)));
      await dispatch(loadInBatches(quoteTable, listRecordIds('quote', keys)));
      await dispatch(loadInBatches(revisionTable, listRecordIds('revision', keys)));
      dispatch(launchStatusChanged('complete'));
      await dispatch(writeRecentProjectIds());
    } catch (error) {
      services.errorReporter.reportError(error);
      dispatch(launchStatusChanged('failed'));
    }
  };
}
