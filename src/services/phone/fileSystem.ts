import * as nativeFs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../api';
import { HttpError, NetworkError } from '../errors';
import type { FileSystem } from '../types';
import { getAbsolutePath, getFileUri, removeIfExists } from './paths';
import { withTimeout } from './timeout';

/** The whole transfer of an image of up to 2 MB. An idle connection times out sooner. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

interface AssetAccess {
  getUri(assetPath: string): string;
  read(assetPath: string, encoding: 'utf8' | 'base64'): Promise<string>;
  copy(assetPath: string, absolutePath: string): Promise<void>;
}

// Android's assets are inside the package and have no path.
const androidAssets: AssetAccess = {
  getUri: assetPath => `asset:/${assetPath}`,
  read: nativeFs.readFileAssets,
  copy: nativeFs.copyFileAssets,
};

const iosAssets: AssetAccess = {
  getUri: assetPath => getFileUri(getBundlePath(assetPath)),
  read: (assetPath, encoding) => nativeFs.readFile(getBundlePath(assetPath), encoding),
  copy: (assetPath, absolutePath) => nativeFs.copyFile(getBundlePath(assetPath), absolutePath),
};

function getBundlePath(assetPath: string): string {
  return `${nativeFs.MainBundlePath}/${assetPath}`;
}

/** iOS refuses an existing destination and Android overwrites it, so this makes both refuse. */
async function getUnusedAbsolutePath(destinationPath: string): Promise<string> {
  const absolutePath = getAbsolutePath(destinationPath);
  if (await nativeFs.exists(absolutePath)) {
    throw new Error(`destinationPath already exists: ${destinationPath}`);
  }
  return absolutePath;
}

async function transferFile(fromUrl: string, toFile: string): Promise<void> {
  const { jobId, promise } = nativeFs.downloadFile({
    fromUrl,
    toFile,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    readTimeout: REQUEST_TIMEOUT_MS,
  });
  // On iOS, a transfer that fails but could be resumed never settles.
  const { statusCode } = await withTimeout(promise, DOWNLOAD_TIMEOUT_MS).catch(() => {
    nativeFs.stopDownload(jobId);
    throw new NetworkError('Download failed or timed out');
  });
  if (statusCode !== 200) {
    throw new HttpError(statusCode);
  }
  // iOS also reports 200 when it could not move the received file to its destination.
  if (!(await nativeFs.exists(toFile))) {
    throw new Error('The downloaded file could not be stored');
  }
}

async function downloadFile(url: string, destinationPath: string): Promise<void> {
  const absolutePath = getAbsolutePath(destinationPath);
  try {
    await transferFile(url, absolutePath);
  } catch (error) {
    await removeIfExists(absolutePath);
    throw error;
  }
}

export function createFileSystem(): FileSystem {
  const assets = Platform.OS === 'android' ? androidAssets : iosAssets;
  return {
    getUri: path => getFileUri(getAbsolutePath(path)),
    exists: path => nativeFs.exists(getAbsolutePath(path)),
    getSizeBytes: async path => (await nativeFs.stat(getAbsolutePath(path))).size,
    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      return (await nativeFs.exists(absolutePath)) ? nativeFs.readdir(absolutePath) : [];
    },
    makeDirectory: path => nativeFs.mkdir(getAbsolutePath(path)),
    readText: path => nativeFs.readFile(getAbsolutePath(path), 'utf8'),
    readBase64: path => nativeFs.readFile(getAbsolutePath(path), 'base64'),
    writeText: (path, text) => nativeFs.writeFile(getAbsolutePath(path), text, 'utf8'),
    copyFile: async (sourcePath, destinationPath) =>
      nativeFs.copyFile(getAbsolutePath(sourcePath), await getUnusedAbsolutePath(destinationPath)),
    move: async (sourcePath, destinationPath) =>
      nativeFs.moveFile(getAbsolutePath(sourcePath), await getUnusedAbsolutePath(destinationPath)),
    remove: path => removeIfExists(getAbsolutePath(path)),
    download: downloadFile,
    getAssetUri: assets.getUri,
    readAssetText: assetPath => assets.read(assetPath, 'utf8'),
    readAssetBase64: assetPath => assets.read(assetPath, 'base64'),
    copyAsset: (assetPath, destinationPath) =>
      assets.copy(assetPath, getAbsolutePath(destinationPath)),
  };
}
