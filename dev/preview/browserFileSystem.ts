import { fromByteArray } from 'base64-js';
import * as indexedDb from 'idb-keyval';
import {
  createMemoryFileSystem,
  type FileEntry,
  type MemoryFileSystem,
} from '../fakes/memoryFileSystem';

/** `public/` links to the directories that the native projects ship as assets. */
function getAssetUri(assetPath: string): string {
  return `/${assetPath}`;
}

export async function readAsset(assetPath: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(getAssetUri(assetPath));
  if (!response.ok) {
    throw new Error(`ENOENT: no such asset: ${assetPath}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Loads the files from IndexedDB, and writes each change back. */
export async function loadBrowserFileSystem(
  fetchApi: (request: Request) => Promise<Response>,
): Promise<MemoryFileSystem> {
  const store = indexedDb.createStore('files', 'entries');
  const entries = new Map(await indexedDb.entries<string, FileEntry>(store));
  const objectUrls = new WeakMap<FileEntry, string>();

  function getUri(path: string): string {
    const entry = entries.get(path);
    if (entry?.kind !== 'bytes') {
      return entry?.kind === 'asset' ? getAssetUri(entry.assetPath) : `/missing/${path}`;
    }
    if (!objectUrls.has(entry)) {
      objectUrls.set(entry, URL.createObjectURL(new Blob([entry.bytes])));
    }
    return objectUrls.get(entry)!;
  }

  function persistPaths(paths: string[]): Promise<void> {
    const changes = paths.map(path => ({ path, entry: entries.get(path) }));
    return store('readwrite', objectStore => {
      for (const { path, entry } of changes) {
        if (entry) {
          objectStore.put(entry, path);
        } else {
          objectStore.delete(path);
        }
      }
      return indexedDb.promisifyRequest(objectStore.transaction);
    });
  }

  return createMemoryFileSystem({
    entries,
    fetch: fetchApi,
    readAsset,
    getAssetUri,
    getUri,
    encodeBase64: fromByteArray,
    onChange: persistPaths,
  });
}
