import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../types';

/** A picked URI may belong to a cloud provider, so it is read through a copy in the cache. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
}

async function pickOneDocument(): Promise<PickedDocument> {
  // No type filter: providers often label a JSON file as application/octet-stream.
  const [{ uri, size }] = await pick();
  // The copy is deferred, so that a file over the caller's size limit is refused without one.
  let copying: Promise<string> | undefined;
  const getLocalPath = () => (copying ??= copyToCache(uri));
  return {
    sizeBytes: size ?? (await stat(await getLocalPath())).size,
    readText: async () => readFile(await getLocalPath(), 'utf8'),
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await pickOneDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
