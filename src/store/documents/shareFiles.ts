import type { PrintDocument } from '../../domain/documents';
import type { SharedFile } from '../../services/types';
import type { AppThunk } from '../types';
import { PdfTooLargeError } from './errors';
import { renderDocumentPdf } from './renderDocumentPdf';

const EXPORT_DIRECTORY = 'exports';

type FileDescription = Omit<SharedFile, 'path'>;

/** Each export replaces the previous one, so at most one exported file stays on the device. */
function shareNewFile(
  description: FileDescription,
  writeFile: (path: string) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files, shareSheet, errorReporter } }) => {
    const path = `${EXPORT_DIRECTORY}/export`;
    try {
      await files.remove(EXPORT_DIRECTORY);
      await files.makeDirectory(EXPORT_DIRECTORY);
      await writeFile(path);
      await shareSheet.shareFile({ ...description, path });
    } catch (error) {
      if (!(error instanceof PdfTooLargeError)) {
        errorReporter.reportError(error);
      }
      throw error;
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
