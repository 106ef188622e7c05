import { nanoid } from '@reduxjs/toolkit';
import type { PrintDocument } from '../../domain/documents';
import type { FileSystem, SharedFile } from '../../services/types';
import type { AppThunk } from '../types';
import { reportExportError } from './errors';
import { renderDocumentPdf } from './renderDocumentPdf';

const EXPORT_DIRECTORY = 'exports';

type FileDescription = Omit<SharedFile, 'path'>;

/** Exports overlap when the user leaves a screen while its PDF is still printing. */
const namesInUse = new Set<string>();

/** Also removes the file of an export during which the app was killed. */
async function removeUnusedExports(files: FileSystem): Promise<void> {
  const names = await files.listDirectory(EXPORT_DIRECTORY);
  const unusedNames = names.filter(name => !namesInUse.has(name));
  await Promise.allSettled(unusedNames.map(name => files.remove(`${EXPORT_DIRECTORY}/${name}`)));
}

/** Writes a temporary file, shares it and removes it: the share sheet takes its own copy. */
function shareNewFile(
  description: FileDescription,
  writeFile: (path: string) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files, shareSheet, errorReporter } }) => {
    const name = nanoid();
    const path = `${EXPORT_DIRECTORY}/${name}`;
    namesInUse.add(name);
    try {
      await files.makeDirectory(EXPORT_DIRECTORY);
      await writeFile(path);
      await shareSheet.shareFile({ ...description, path });
    } catch (error) {
      reportExportError(errorReporter, error);
      throw error;
    } finally {
      namesInUse.delete(name);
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
