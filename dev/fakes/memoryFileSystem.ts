import { REQUEST_TIMEOUT_MS } from '../../src/services/api';
import { HttpError, NetworkError } from '../../src/services/errors';
import type { FileSystem } from '../../src/services/types';

/** An `asset` entry is a copy of a shipped file, whose bytes are read only on demand. */
export type FileEntry =
  | { kind: 'directory' }
  | { kind: 'bytes'; bytes: Uint8Array<ArrayBuffer> }
  | { kind: 'asset'; assetPath: string };

export interface MemoryFileSystem extends FileSystem {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns the sorted paths of all files, without directories. */
  listAllFiles(): string[];
}

interface MemoryFileSystemOptions {
  entries: Map<string, FileEntry>;
  fetch(request: Request): Promise<Response>;
  readAsset(assetPath: string): Promise<Uint8Array<ArrayBuffer>>;
  getAssetUri(assetPath: string): string;
  getUri(path: string): string;
  encodeBase64(bytes: Uint8Array<ArrayBuffer>): string;
  /** Receives the paths that an operation added, replaced or removed. */
  onChange?(paths: string[]): Promise<void>;
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

/** The file system of both the tests and the preview. It fails where a phone's does. */
export function createMemoryFileSystem(options: MemoryFileSystemOptions): MemoryFileSystem {
  const { entries, readAsset, encodeBase64, onChange } = options;

  function getFile(path: string): Exclude<FileEntry, { kind: 'directory' }> {
    const entry = entries.get(path);
    if (!entry || entry.kind === 'directory') {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return entry;
  }

  function getTreePaths(rootPath: string): string[] {
    return [...entries.keys()].filter(path => path === rootPath || path.startsWith(`${rootPath}/`));
  }

  function assertParentExists(path: string): void {
    const parentPath = getParentPath(path);
    if (parentPath !== '' && entries.get(parentPath)?.kind !== 'directory') {
      throw new Error(`ENOENT: no such directory: ${parentPath}`);
    }
  }

  function assertAbsent(path: string): void {
    if (entries.has(path)) {
      throw new Error(`EEXIST: destination exists: ${path}`);
    }
  }

  async function writeEntry(path: string, entry: FileEntry): Promise<void> {
    assertParentExists(path);
    entries.set(path, entry);
    await onChange?.([path]);
  }

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const file = getFile(path);
    return file.kind === 'bytes' ? file.bytes : readAsset(file.assetPath);
  }

  async function fetchBytes(url: string): Promise<Uint8Array<ArrayBuffer>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await options
      .fetch(new Request(url, { signal: controller.signal }))
      .catch(() => Promise.reject(new NetworkError('Download failed')))
      .finally(() => clearTimeout(timer));
    if (!response.ok) {
      throw new HttpError(response.status);
    }
    return new Uint8Array(await response.arrayBuffer());
  }

  return {
    getUri: options.getUri,
    getAssetUri: options.getAssetUri,
    readBytes,
    writeBytes: (path, bytes) => writeEntry(path, { kind: 'bytes', bytes }),
    listAllFiles: () =>
      [...entries].flatMap(([path, entry]) => (entry.kind === 'directory' ? [] : [path])).sort(),
    exists: async path => entries.has(path),
    getSizeBytes: async path => (await readBytes(path)).length,
    listDirectory: async directoryPath =>
      [...entries.keys()]
        .filter(path => getParentPath(path) === directoryPath)
        .map(path => path.slice(path.lastIndexOf('/') + 1)),
    async makeDirectory(path) {
      const paths = path.split('/').map((_, index, names) => names.slice(0, index + 1).join('/'));
      const missingPaths = paths.filter(directoryPath => !entries.has(directoryPath));
      missingPaths.forEach(directoryPath => entries.set(directoryPath, { kind: 'directory' }));
      await onChange?.(missingPaths);
    },
    readText: async path => new TextDecoder().decode(await readBytes(path)),
    readBase64: async path => encodeBase64(await readBytes(path)),
    writeText: (path, text) =>
      writeEntry(path, { kind: 'bytes', bytes: new TextEncoder().encode(text) }),
    async copyFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      await writeEntry(destinationPath, getFile(sourcePath));
    },
    async move(sourcePath, destinationPath) {
      if (!entries.has(sourcePath)) {
        throw new Error(`ENOENT: no such file or directory: ${sourcePath}`);
      }
      assertAbsent(destinationPath);
      assertParentExists(destinationPath);
      const changedPaths = getTreePaths(sourcePath).flatMap(oldPath => {
        const newPath = destinationPath + oldPath.slice(sourcePath.length);
        entries.set(newPath, entries.get(oldPath)!);
        entries.delete(oldPath);
        return [oldPath, newPath];
      });
      await onChange?.(changedPaths);
    },
    async remove(path) {
      const removedPaths = getTreePaths(path);
      removedPaths.forEach(removedPath => entries.delete(removedPath));
      await onChange?.(removedPaths);
    },
    download: async (url, destinationPath) =>
      writeEntry(destinationPath, { kind: 'bytes', bytes: await fetchBytes(url) }),
    readAssetText: async assetPath => new TextDecoder().decode(await readAsset(assetPath)),
    readAssetBase64: async assetPath => encodeBase64(await readAsset(assetPath)),
    copyAsset: (assetPath, destinationPath) =>
      writeEntry(destinationPath, { kind: 'asset', assetPath }),
  };
}
