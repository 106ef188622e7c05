import {
  createNextCollection,
  getImageFileName,
  listImageUrls,
  type Collection,
  type PublishedCollection,
} from '../../domain/collection';
import type { FileSystem, Services } from '../../services/types';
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

type ImageTask = () => Promise<void>;

/** Copies every previous image, a replaced one too, because an issued quote may still show it. */
async function listImageTasks(
  files: FileSystem,
  source: CollectionSource,
  collection: Collection,
  previous: Collection | null,
): Promise<ImageTask[]> {
  const targetDirectory = getImageDirectory(TEMPORARY_DIRECTORY);
  const previousDirectory = previous && getImageDirectory(getVersionDirectory(previous.version));
  const previousNames = new Set(
    previousDirectory ? await files.listDirectory(previousDirectory) : [],
  );
  const saveTasks = listImageUrls(collection)
    .filter(url => !previousNames.has(getImageFileName(url)))
    .map(url => () => source.saveImage(url, `${targetDirectory}/${getImageFileName(url)}`));
  const copyTasks = [...previousNames].map(
    name => () => files.copyFile(`${previousDirectory}/${name}`, `${targetDirectory}/${name}`),
  );
  return [...saveTasks, ...copyTasks];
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
  const removeAttempt = (): Promise<unknown> =>
    Promise.all([files.remove(TEMPORARY_DIRECTORY), files.remove(versionDirectory)]);

  await removeAttempt();
  try {
    await files.makeDirectory(getImageDirectory(TEMPORARY_DIRECTORY));
    const tasks = await listImageTasks(files, source, collection, previous);
    let completedCount = 0;
    await runConcurrently(
      tasks.map(task => async () => {
        await task();
        completedCount += 1;
        onProgress?.(completedCount / tasks.length);
      }),
      IMAGE_CONCURRENCY,
    );
    await writeRecords(files, TEMPORARY_DIRECTORY, collection);
    await files.move(TEMPORARY_DIRECTORY, versionDirectory);
    await writeCurrentVersion(storage, collection);
    return collection;
  } catch (error) {
    // What cannot be removed now is removed by the next attempt or launch.
    await removeAttempt().catch(() => undefined);
    throw error;
  }
}

/** Runs only at launch: until then, a screen or a PDF may still read a replaced version's images. */
export async function removeLeftovers(files: FileSystem, currentVersion: number): Promise<void> {
  const names = await files.listDirectory(COLLECTIONS_DIRECTORY);
  const leftoverPaths = names
    .map(name => `${COLLECTIONS_DIRECTORY}/${name}`)
    .filter(path => path !== getVersionDirectory(currentVersion));
  await Promise.all(leftoverPaths.map(path => files.remove(path)));
}
