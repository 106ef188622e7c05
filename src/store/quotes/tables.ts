import { z } from 'zod';
import type { RecordTable } from '../persistence/recordTable';
import { quotesLoaded, revisionsLoaded } from './slice';

export const quoteTable: RecordTable<object> = {
  kind: 'quote',
  schemaVersion: 1,
  schema: z.object({}),
  selectRecords: state => state.quotes.drafts,
  recordsLoaded: quotesLoaded,
};
export const revisionTable: RecordTable<object> = {
  kind: 'revision',
  schemaVersion: 1,
  schema: z.object({}),
  selectRecords: state => state.quotes.revisions,
  recordsLoaded: revisionsLoaded,
};
