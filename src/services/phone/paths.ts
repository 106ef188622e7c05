import { DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

export function getAbsolutePath(documentPath: string): string {
  return `${DocumentDirectoryPath}/${documentPath}`;
}

export function getFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** `unlink` rejects a missing path. */
export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
