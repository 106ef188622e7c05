import {
  quoteRevisionSchema,
  quoteSchema,
  type Quote,
  type QuoteRevision,
} from '../../domain/quote';
import type { RecordTable } from '../persistence/recordTable';
import { quotesLoaded, revisionsLoaded } from './slice';

export const quoteTable: RecordTable<Quote> = {
  kind: 'quote',
  schemaVersion: 1,
  schema: quoteSchema,
  selectRecords: state => state.quotes.drafts,
  recordsLoaded: quotesLoaded,
};

export const revisionTable: RecordTable<QuoteRevision> = {
  kind: 'revision',
  schemaVersion: 1,
  schema: quoteRevisionSchema,
  selectRecords: state => state.quotes.revisions,
  recordsLoaded: revisionsLoaded,
};
