const indexCache = new WeakMap<readonly object[], Map<string, object>>();

/** Finds a record in constant time. `records` must not be mutated after the first call. */
export function findRecord<T extends { id: string }>(
  records: readonly T[],
  id: string | null,
): T | undefined {
  let index = indexCache.get(records);
  if (!index) {
    index = new Map(records.map(record => [record.id, record]));
    indexCache.set(records, index);
  }
  return id === null ? undefined : (index.get(id) as T | undefined);
}

export function getActiveRecords<T extends { active: boolean }>(records: readonly T[]): T[] {
  return records.filter(record => record.active);
}

/** Returns each of `records` whose id is not in `knownRecords`. */
export function listMissingRecords<T extends { id: string }>(
  records: readonly T[],
  knownRecords: readonly T[],
): T[] {
  return records.filter(record => !findRecord(knownRecords, record.id));
}

export function deactivateRecord<T extends { active: boolean }>(record: T): T {
  return { ...record, active: false };
}

/** A picker hides discontinued records, except the one that the project uses. */
export function listSelectableRecords<T extends { id: string; active: boolean }>(
  records: readonly T[],
  selectedId: string | null,
): T[] {
  return records.filter(record => record.active || record.id === selectedId);
}
