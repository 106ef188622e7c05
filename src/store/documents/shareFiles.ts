import { nanoid } from '@reduxjs/toolkit';
import type { PrintDocument } from '../../domain/documents';
import type { FileSystem, SharedFile } from '../../services/types';
import { listPaths } from '../listPaths';
import type { AppThunk } from '../types';
import { reportExportError } from './errors';
import { renderDocumentPdf } from './renderDocumentPdf';

const EXPORT_DIRECTORY = 'exports';

type FileDescription = Omit<SharedFile, 'path'>;

/** Exports overlap when the user leaves a screen while its PDF is still printing. */
const pathsInUse = new Set<string>();

/** Also removes the file of an export during which the app was killed. */
async function removeUnusedExports(files: FileSystem): Promise<void> {
  const paths = await listPaths(files, EXPORT_DIRECTORY);
  const unusedPaths = paths.filter(path => !pathsInUse.has(path));
  await Promise.allSettled(unusedPaths.map(path => files.remove(path)));
}

/** Writes a temporary file, shares it and removes it: the share sheet takes its own copy. */
function shareNewFile(
  description: FileDescription,
  writeFile: (path: string) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files, shareSheet, errorReporter } }) => {
    const path = `${EXPORT_DIRECTORY}/${nanoid()}`;
    pathsInUse.add(path);
    try {
      await files.makeDirectory(EXPORT_DIRECTORY);
      await writeFile(path);
      await shareSheet.shareFile({ ...description, path });
    } catch (error) {
      reportExportError(errorReporter, error);
      throw error;
    } finally {
      pathsInUse.delete(path);
      await removeUnusedExports(files);
    }
  };
}

export function shareDocumentPdf(
  document: PrintDocument,
  fileName: string,
): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      shareNewFile({ fileName, mimeType: 'application/pdf' }, path =>
        dispatch(renderDocumentPdf(document, path)),
      ),
    );
}

export function shareTextFile({
  text,
  ...description
}: FileDescription & { text: string }): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) =>
    dispatch(shareNewFile(description, path => services.files.writeText(path, text)));
}
