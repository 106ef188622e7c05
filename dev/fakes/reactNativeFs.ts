/**
 * Replaces `@dr.pogodin/react-native-fs` in the adapters' tests. It has the platform differences
 * of the library's native code, selected by `Platform.OS`.
 */
import { Platform } from 'react-native';

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const MainBundlePath = '/My Apps/Vanitone.app';

/** File contents by absolute path. Android's assets have the prefix `asset:`. */
export const fileContents = new Map<string, string>();

export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

function getTreePaths(rootPath: string): string[] {
  return [...fileContents.keys()].filter(path => `${path}/`.startsWith(`${rootPath}/`));
}

function assertExists(path: string): void {
  if (getTreePaths(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function exists(path: string): Promise<boolean> {
  return getTreePaths(path).length > 0;
}

export async function mkdir(): Promise<void> {}

export async function readFile(path: string, encoding: BufferEncoding = 'utf8'): Promise<string> {
  assertExists(path);
  return Buffer.from(fileContents.get(path)!).toString(encoding);
}

export async function stat(path: string): Promise<{ size: number }> {
  return { size: Buffer.byteLength(await readFile(path)) };
}

export async function readdir(directoryPath: string): Promise<string[]> {
  assertExists(directoryPath);
  return getTreePaths(directoryPath).map(path => path.slice(directoryPath.length + 1));
}

export async function unlink(path: string): Promise<void> {
  assertExists(path);
  getTreePaths(path).forEach(treePath => fileContents.delete(treePath));
}

export async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (Platform.OS === 'ios' && fileContents.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  fileContents.set(destinationPath, await readFile(sourcePath));
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
}

export function readFileAssets(assetPath: string, encoding: BufferEncoding): Promise<string> {
  return readFile(`asset:${assetPath}`, encoding);
}

export function copyFileAssets(assetPath: string, destinationPath: string): Promise<void> {
  return copyFile(`asset:${assetPath}`, destinationPath);
}
