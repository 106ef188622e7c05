import {
  decodeBackup,
  encodeBackup,
  exceedsPriceLimit,
  listRestoredRecords,
  MAX_BACKUP_SIZE_BYTES,
  planRestore,
  type Backup,
  type BackupFileProblem,
  type RestorePlan,
} from '../../domain/backup';
import { formatDate } from '../../domain/dates';
import { createFileName } from '../../domain/documents';
import { selectCollection } from '../collection/selectors';
import { saveDesigns } from '../designer/thunks';
import { shareTextFile } from '../documents';
import { waitUntilFullyLoaded } from '../launch/waitUntilFullyLoaded';
import { unreadableRecordsReplaced } from '../persistence/slice';
import { flushWrites } from '../persistence/thunks';
import { projectsSaved } from '../projects/slice';
import { restoreQuotes } from '../quotes/numbering';
import { settingsChanged } from '../settings/slice';
import { SETTINGS_RECORD_ID } from '../settings/table';
import type { AppThunk } from '../types';
import { selectDeviceData, selectUserData } from './selectors';

// Hermes has this global, which React Native's types omit.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export type RestoreProblem = BackupFileProblem | 'tooLarge' | 'unreadable' | 'priceLimitExceeded';

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

/** Waits until every record is loaded, then saves the Designer's pending edits. */
function loadAndSaveUserData(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(waitUntilFullyLoaded());
    dispatch(saveDesigns());
  };
}

/** Refuses a file that could not be restored. Rejects when it cannot be written or shared. */
export function shareBackup(): AppThunk<Promise<'shared' | 'tooLarge'>> {
  return async (dispatch, getState) => {
    await dispatch(loadAndSaveUserData());
    const now = new Date();
    const text = encodeBackup(
      selectUserData(getState()),
      selectCollection(getState()),
      now.toISOString(),
    );
    if (new TextEncoder().encode(text).length > MAX_BACKUP_SIZE_BYTES) {
      return 'tooLarge';
    }
    const fileName = createFileName(`Vanitone backup ${formatDate(now)}`, 'json');
    await dispatch(shareTextFile({ text, fileName, mimeType: 'application/json' }));
    return 'shared';
  };
}

function readPickedFile(): AppThunk<
  Promise<{ text: string } | { problem: RestoreProblem } | null>
> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const document = await services.documentPicker.pickDocument();
      if (!document) {
        return null;
      }
      return document.sizeBytes > MAX_BACKUP_SIZE_BYTES
        ? { problem: 'tooLarge' }
        : { text: await document.readText() };
    } catch {
      // Not reported: the usual causes are a binary file and a cloud file while offline.
      return { problem: 'unreadable' };
    }
  };
}

/** Lets the user pick a file, and changes nothing. Resolves to null when they cancel. */
export function previewRestore(): AppThunk<
  Promise<RestorePreview | { problem: RestoreProblem } | null>
> {
  return async (dispatch, getState) => {
    const file = await dispatch(readPickedFile());
    if (!file || 'problem' in file) {
      return file;
    }
    const decoded = decodeBackup(file.text, selectCollection(getState()).currency);
    if ('problem' in decoded) {
      return decoded;
    }
    await dispatch(loadAndSaveUserData());
    const plan = planRestore(decoded.backup, selectDeviceData(getState()));
    return exceedsPriceLimit(plan) ? { problem: 'priceLimitExceeded' } : { ...decoded, plan };
  };
}

/** Resolves to whether the result is stored. A failed write stores none of it, and is retried. */
export function restoreBackup(backup: Backup): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(loadAndSaveUserData());
    // The plan is made again, since the previewed one is stale once anything has changed.
    const { settings, projects, quotes, revisions, choices } = planRestore(
      backup,
      selectDeviceData(getState()),
    );
    // These share one tick, and so one atomic write.
    dispatch(settingsChanged(settings));
    dispatch(projectsSaved(listRestoredRecords(projects)));
    dispatch(restoreQuotes(listRestoredRecords(quotes), listRestoredRecords(revisions)));
    const addedIds = [...projects.added, ...quotes.added, ...revisions.added].map(({ id }) => id);
    dispatch(
      unreadableRecordsReplaced(
        choices.updated.length > 0 ? [...addedIds, SETTINGS_RECORD_ID] : addedIds,
      ),
    );
    return dispatch(flushWrites());
  };
}
