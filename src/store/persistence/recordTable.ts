import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';
import type { RecordFormat } from '../../domain/storedRecord';
import type { RootState } from '../types';

export type RecordKind = 'project' | 'settings' | 'send' | 'quote' | 'revision';

/** Binds a map of records in the store to storage, where each record has a key of its own. */
export interface RecordTable<T extends object> extends RecordFormat<T> {
  kind: RecordKind;
  selectRecords(state: RootState): Record<string, T>;
  /** Adds records that were read from storage. Any other change to the map is written back. */
  recordsLoaded: ActionCreatorWithPayload<Record<string, T>>;
}

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

export function listRecordIds(kind: RecordKind, storageKeys: readonly string[]): string[] {
  const prefix = getRecordKey(kind, '');
  return storageKeys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
