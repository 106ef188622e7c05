import { isImageUrlValid, listImageUrls } from './images';
import { deactivateRecord, listMissingRecords } from './lookup';
import {
  collectionSchema,
  MAX_RECORD_COUNT,
  type Collection,
  type CollectionRecords,
} from './schema';

const RECORD_LIST_NAMES = ['shades', 'sinks', 'edges'] as const;

export type RejectionReason =
  | 'invalidData'
  | 'differentCurrency'
  | 'duplicateIds'
  | 'tooManyRecords'
  | 'nothingActive'
  | 'imageTooLarge';

/** A published version that the app must not install. */
export class CollectionRejectedError extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
  ) {
    super(message);
    this.name = 'CollectionRejectedError';
  }
}

/** A manifest's fields with the content of its record files, before validation. */
export type PublishedCollection = Record<keyof Collection, unknown>;

function checkRecordCounts(collection: PublishedCollection): void {
  for (const listName of RECORD_LIST_NAMES) {
    const records = collection[listName];
    if (Array.isArray(records) && records.length > MAX_RECORD_COUNT) {
      throw new CollectionRejectedError(
        'tooManyRecords',
        `${listName} must have at most ${MAX_RECORD_COUNT} records, got ${records.length}`,
      );
    }
  }
}

function checkUniqueIds(collection: CollectionRecords): void {
  for (const listName of RECORD_LIST_NAMES) {
    const ids = collection[listName].map(record => record.id);
    if (new Set(ids).size < ids.length) {
      throw new CollectionRejectedError('duplicateIds', `${listName} has a duplicate id`);
    }
  }
}

function parsePublishedCollection(published: PublishedCollection): Collection {
  checkRecordCounts(published);
  const { data: collection, error } = collectionSchema.safeParse(published);
  if (!collection) {
    const fieldPath = error.issues[0]?.path.join('.');
    throw new CollectionRejectedError('invalidData', `${fieldPath} does not match its schema`);
  }
  checkUniqueIds(collection);
  const invalidUrl = listImageUrls(collection).find(url => !isImageUrlValid(url));
  if (invalidUrl) {
    throw new CollectionRejectedError('invalidData', `Image URL is not valid: ${invalidUrl}`);
  }
  // A new project starts from the first active shade and edge profile.
  if (![collection.shades, collection.edges].every(list => list.some(record => record.active))) {
    throw new CollectionRejectedError('nothingActive', 'shades and edges need an active record');
  }
  return collection;
}

function appendRemovedRecords<T extends { id: string; active: boolean }>(
  records: T[],
  previousRecords: T[],
): T[] {
  return [...records, ...listMissingRecords(previousRecords, records).map(deactivateRecord)];
}

/**
 * Validates `published`, and adds the records of `previous` that it lacks as inactive ones.
 * Throws `CollectionRejectedError`.
 */
export function createNextCollection(
  published: PublishedCollection,
  previous: Collection | null,
): Collection {
  const collection = parsePublishedCollection(published);
  if (!previous) {
    return collection;
  }
  // The user's exchange rate and the prices of the kept records depend on the currency.
  if (collection.currency !== previous.currency) {
    throw new CollectionRejectedError(
      'differentCurrency',
      `currency must be ${previous.currency}, got ${collection.currency}`,
    );
  }
  const nextCollection = {
    ...collection,
    shades: appendRemovedRecords(collection.shades, previous.shades),
    sinks: appendRemovedRecords(collection.sinks, previous.sinks),
    edges: appendRemovedRecords(collection.edges, previous.edges),
  };
  checkRecordCounts(nextCollection);
  return nextCollection;
}
