import { settingsSchema, type Settings } from '../../domain/settings';
import type { RecordTable } from '../persistence/recordTable';
import { settingsLoaded } from './slice';

export const SETTINGS_RECORD_ID = 'current';

/** A table of one record. */
export const settingsTable: RecordTable<Settings> = {
  kind: 'settings',
  schemaVersion: 1,
  schema: settingsSchema,
  selectRecords: state => state.settings,
  recordsLoaded: settingsLoaded,
};
