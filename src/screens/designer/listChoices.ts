/** A picker hides discontinued records, except the one that the project uses. */
export function listChoices<T extends { id: string; active: boolean }>(
  records: readonly T[],
  selectedId: string | null,
): T[] {
  return records.filter(record => record.active || record.id === selectedId);
}
