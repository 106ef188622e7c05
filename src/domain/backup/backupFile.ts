import Big from 'big.js';
import type { Collection } from '../collection';
import { BYTES_PER_MB } from '../fileSize';
import { pickUsedRecords } from '../project';
import { decodeRecord, encodeRecord, type RecordFormat } from '../storedRecord';
import { BACKUP_FILE_TYPE, backupSchema, type Backup, type UserData } from './schema';

export const MAX_BACKUP_SIZE_MB = 50;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * BYTES_PER_MB;

const BACKUP_FORMAT: RecordFormat<Backup> = { schemaVersion: 1, schema: backupSchema };
const BYTE_ORDER_MARK = /^\uFEFF/;

export type BackupFileProblem = 'notBackup' | 'damaged' | 'newerVersion' | 'differentCurrency';

export function encodeBackup(data: UserData, collection: Collection, createdAt: string): string {
  const records = pickUsedRecords(collection, data.projects);
  // `fileType` comes first, so that a truncated file is still recognized.
  return encodeRecord(BACKUP_FORMAT, {
    fileType: BACKUP_FILE_TYPE,
    createdAt,
    collectionCurrency: collection.currency,
    ...data,
    // The user's own sinks are part of the settings.
    records: { ...records, sinks: records.sinks.filter(sink => !sink.isCustom) },
  });
}

/** Returns a problem when any record of the backup is invalid. */
export function decodeBackup(
  text: string,
  collectionCurrency: string,
): { backup: Backup } | { problem: BackupFileProblem } {
  if (!text.includes(`"${BACKUP_FILE_TYPE}"`)) {
    return { problem: 'notBackup' };
  }
  const decoded = decodeRecord(BACKUP_FORMAT, text.replace(BYTE_ORDER_MARK, ''));
  if ('reason' in decoded) {
    return { problem: decoded.reason === 'newerVersion' ? 'newerVersion' : 'damaged' };
  }
  const backup = decoded.record;
  // Every conversion divides by the rate.
  if (new Big(backup.settings.pricing.exchangeRate).eq(0)) {
    return { problem: 'damaged' };
  }
  return backup.collectionCurrency === collectionCurrency
    ? { backup }
    : { problem: 'differentCurrency' };
}
