import { settingsSchema, type Settings } from '../../domain/settings';
import type { RecordTable } from '../persistence/recordTable';
import { settingsLoaded } from './slice';

/** A table of one record, whose id is `current`. */
export const settingsTable: RecordTable<Settings> = {
  kind: 'settings',
  schemaVersion: 1,
  schema: settingsSchema,
  selectRecords: state => state.settings,
  recordsLoaded: settingsLoaded,
};
