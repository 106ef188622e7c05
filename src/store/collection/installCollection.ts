import {
  createNextCollection,
  getImageFileName,
  listImageUrls,
  type Collection,
  type PublishedCollection,
} from '../../domain/collection';
import type { FileSystem, Services } from '../../services/types';
import { listPaths } from '../listPaths';
import {
  COLLECTIONS_DIRECTORY,
  getImageDirectory,
  getVersionDirectory,
  TEMPORARY_DIRECTORY,
} from './paths';
import { runConcurrently } from './runConcurrently';
import { writeCurrentVersion, writeRecords } from './storedCollection';

export const IMAGE_CONCURRENCY = 6;

/** The app's own assets, or the server. */
export interface CollectionSource {
  published: PublishedCollection;
  saveImage(imageUrl: string, destinationPath: string): Promise<void>;
}

const TEMPORARY_IMAGE_DIRECTORY = getImageDirectory(TEMPORARY_DIRECTORY);

/** Also copies an image that the new version replaces, because an issued quote may show it. */
async function copyImages(files: FileSystem, version: number): Promise<void> {
  const imageDirectory = getImageDirectory(getVersionDirectory(version));
  await runConcurrently(await files.listDirectory(imageDirectory), IMAGE_CONCURRENCY, name =>
    files.copyFile(`${imageDirectory}/${name}`, `${TEMPORARY_IMAGE_DIRECTORY}/${name}`),
  );
}

async function saveMissingImages(
  files: FileSystem,
  source: CollectionSource,
  imageUrls: readonly string[],
  onProgress?: (progress: number) => void,
): Promise<void> {
  const storedNames = new Set(await files.listDirectory(TEMPORARY_IMAGE_DIRECTORY));
  const missingUrls = imageUrls.filter(url => !storedNames.has(getImageFileName(url)));
  let savedCount = 0;
  await runConcurrently(missingUrls, IMAGE_CONCURRENCY, async url => {
    await source.saveImage(url, `${TEMPORARY_IMAGE_DIRECTORY}/${getImageFileName(url)}`);
    savedCount += 1;
    onProgress?.(savedCount / missingUrls.length);
  });
}

/**
 * Installs a version that is higher than `previous`. Its last step, one storage write, makes it
 * current, so a failure or a killed app at any earlier step leaves `previous` whole.
 */
export async function installCollection(
  { files, storage }: Services,
  source: CollectionSource,
  previous: Collection | null,
  onProgress?: (progress: number) => void,
): Promise<Collection> {
  const collection = createNextCollection(source.published, previous);
  const versionDirectory = getVersionDirectory(collection.version);
  const removePartialInstallation = (): Promise<unknown> =>
    Promise.all([files.remove(TEMPORARY_DIRECTORY), files.remove(versionDirectory)]);

  await removePartialInstallation();
  try {
    await files.makeDirectory(TEMPORARY_IMAGE_DIRECTORY);
    if (previous) {
      await copyImages(files, previous.version);
    }
    await saveMissingImages(files, source, listImageUrls(collection), onProgress);
    await writeRecords(files, TEMPORARY_DIRECTORY, collection);
    await files.move(TEMPORARY_DIRECTORY, versionDirectory);
    await writeCurrentVersion(storage, collection);
    return collection;
  } catch (error) {
    // What cannot be removed now is removed by the next attempt or launch.
    await removePartialInstallation().catch(() => undefined);
    throw error;
  }
}

/** Runs only at launch: until then, a screen or a PDF may still read a replaced version's images. */
export async function removeUnusedVersions(
  files: FileSystem,
  currentVersion: number,
): Promise<void> {
  const paths = await listPaths(files, COLLECTIONS_DIRECTORY);
  const unusedPaths = paths.filter(path => path !== getVersionDirectory(currentVersion));
  await Promise.all(unusedPaths.map(path => files.remove(path)));
}
