import {
  listMissingRecords,
  type Collection,
  type CollectionRecords,
  type SinkModel,
} from '../collection';

function appendMissingRecords<T extends { id: string }>(
  records: T[],
  additions: readonly T[],
): T[] {
  const missingRecords = listMissingRecords(additions, records);
  return missingRecords.length === 0 ? records : [...records, ...missingRecords];
}

/** Returns the collection that all rules read: the maker's records, then the user's own. */
export function mergeUserRecords(
  collection: Collection,
  customSinkModels: SinkModel[],
  restoredRecords: CollectionRecords,
): Collection {
  return {
    ...collection,
    shades: appendMissingRecords(collection.shades, restoredRecords.shades),
    sinks: appendMissingRecords(collection.sinks, [...customSinkModels, ...restoredRecords.sinks]),
    edges: appendMissingRecords(collection.edges, restoredRecords.edges),
  };
}
