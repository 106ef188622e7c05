import {
  buildDocumentHtml,
  listImageReferences,
  PAPERS,
  type PrintDocument,
} from '../../domain/documents';
import { getAssetPath } from '../../domain/svg';
import type { FileSystem } from '../../services/types';
import { getCollectionImagePath } from '../collection/paths';
import { selectInstalledCollection } from '../collection/selectors';
import type { AppThunk } from '../types';
import { MAX_PDF_SIZE_BYTES, PdfTooLargeError } from './errors';

/** The rest of the size limit is for the lines and text of a quote's 100 drawings. */
const IMAGE_BUDGET_BYTES = MAX_PDF_SIZE_BYTES * 0.4;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function readDataUri(files: FileSystem, reference: string, version: number): Promise<string> {
  const assetPath = getAssetPath(reference);
  const base64 = await (assetPath
    ? files.readAssetBase64(assetPath)
    : files.readBase64(getCollectionImagePath(version, reference)));
  return `data:image/${reference.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
}

/**
 * Leaves out the images past the budget, and an unreadable one: a record restored from a backup
 * has none on this device. Images are read one at a time, which bounds the memory in use.
 */
async function readDataUris(
  files: FileSystem,
  references: string[],
  version: number,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  let remainingBytes = IMAGE_BUDGET_BYTES;
  for (const reference of references) {
    const dataUri = await readDataUri(files, reference, version).catch(() => null);
    if (dataUri !== null) {
      remainingBytes -= dataUri.length * BYTES_PER_BASE64_CHARACTER;
      if (remainingBytes < 0) {
        break;
      }
      dataUris.set(reference, dataUri);
    }
  }
  return dataUris;
}

/**
 * Prints `document` to `outputPath`, whose directory must exist. Rejects with `PdfTooLargeError`,
 * and leaves no file, when the PDF exceeds the limit.
 */
export function renderDocumentPdf(
  document: PrintDocument,
  outputPath: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { files, pdfRenderer } }) => {
    const { version } = selectInstalledCollection(getState());
    const dataUris = await readDataUris(files, listImageReferences(document), version);
    const { widthPt, heightPt } = PAPERS[document.paperSize];
    await pdfRenderer.renderPdf(
      { html: buildDocumentHtml(document, dataUris), pageWidthPt: widthPt, pageHeightPt: heightPt },
      outputPath,
    );
    const sizeBytes = await files.getSizeBytes(outputPath);
    if (sizeBytes > MAX_PDF_SIZE_BYTES) {
      await files.remove(outputPath);
      throw new PdfTooLargeError(sizeBytes);
    }
  };
}
