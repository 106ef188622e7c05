import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../types';
import { getAbsolutePath, getFileUri, removeIfExists } from './paths';

// Android shares only files in the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const shareSheet: ShareSheet = {
  async shareFile({ path, fileName, mimeType }) {
    // The copy stays until the next share, because the receiving app may read it later.
    const sharedPath = `${SHARE_DIRECTORY}/${fileName.replaceAll('/', '-')}`;
    await removeIfExists(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(getAbsolutePath(path), sharedPath);
    await Share.open({ url: getFileUri(sharedPath), type: mimeType, failOnCancel: false });
  },
};
