import { z } from 'zod';
import {
  collectionSchema,
  getImageFileName,
  listImageUrls,
  type Collection,
} from '../../domain/collection';
import { decodeRecord, encodeRecord, type RecordFormat } from '../../domain/storedRecord';
import type { FileSystem, KeyValueStorage, Services } from '../../services/types';
import { getImageDirectory, getRecordsPath, getVersionDirectory } from './paths';

/** The storage entry that names the current version's directory. */
export const CURRENT_VERSION_KEY = 'collectionVersion';

const CURRENT_VERSION_FORMAT = {
  schemaVersion: 1,
  schema: collectionSchema
    .pick({ version: true, publishedAt: true })
    .extend({ downloadedAt: z.iso.datetime() }),
};

const COLLECTION_FORMAT: RecordFormat<Collection> = { schemaVersion: 1, schema: collectionSchema };

interface StoredCollection {
  /** Null before the first installation, and when the collection is damaged. */
  collection: Collection | null;
  isDamaged: boolean;
}

export function writeRecords(
  files: FileSystem,
  collectionDirectory: string,
  collection: Collection,
): Promise<void> {
  const text = encodeRecord(COLLECTION_FORMAT, collection);
  return files.writeText(getRecordsPath(collectionDirectory), text);
}

export function writeCurrentVersion(
  storage: KeyValueStorage,
  { version, publishedAt }: Collection,
): Promise<void> {
  const record = { version, publishedAt, downloadedAt: new Date().toISOString() };
  return storage.setMany({ [CURRENT_VERSION_KEY]: encodeRecord(CURRENT_VERSION_FORMAT, record) });
}

function decodeOrThrow<T extends object>(format: RecordFormat<T>, name: string, text: string): T {
  const decoded = decodeRecord(format, text);
  if ('reason' in decoded) {
    throw new Error(`${name} is unreadable: ${decoded.reason}`);
  }
  return decoded.record;
}

async function readVersion(files: FileSystem, version: number): Promise<Collection> {
  const directory = getVersionDirectory(version);
  const [text, fileNames] = await Promise.all([
    files.readText(getRecordsPath(directory)),
    files.listDirectory(getImageDirectory(directory)),
  ]);
  const collection = decodeOrThrow(COLLECTION_FORMAT, getRecordsPath(directory), text);
  const storedNames = new Set(fileNames);
  const missingUrl = listImageUrls(collection).find(url => !storedNames.has(getImageFileName(url)));
  if (missingUrl) {
    throw new Error(`${directory} lacks the image ${missingUrl}`);
  }
  return collection;
}

export async function readStoredCollection(services: Services): Promise<StoredCollection> {
  const text = (await services.storage.getMany([CURRENT_VERSION_KEY]))[CURRENT_VERSION_KEY];
  if (typeof text !== 'string') {
    return { collection: null, isDamaged: false };
  }
  try {
    const { version } = decodeOrThrow(CURRENT_VERSION_FORMAT, CURRENT_VERSION_KEY, text);
    return { collection: await readVersion(services.files, version), isDamaged: false };
  } catch (error) {
    services.errorReporter.reportError(error);
    return { collection: null, isDamaged: true };
  }
}
