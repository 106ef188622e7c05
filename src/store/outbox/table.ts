import { z } from 'zod';
import type { RecordTable } from '../persistence/recordTable';
import { sendsLoaded } from './slice';

export const sendTable: RecordTable<object> = {
  kind: 'send',
  schemaVersion: 1,
  schema: z.object({}),
  selectRecords: state => state.outbox,
  recordsLoaded: sendsLoaded,
};
