import { emailSendSchema, type EmailSend } from '../../domain/emailSend';
import type { RecordTable } from '../persistence/recordTable';
import { sendsLoaded } from './slice';

export const sendTable: RecordTable<EmailSend> = {
  kind: 'send',
  schemaVersion: 1,
  schema: emailSendSchema,
  selectRecords: state => state.outbox,
  recordsLoaded: sendsLoaded,
};
