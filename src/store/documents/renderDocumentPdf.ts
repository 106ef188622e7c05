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

async function readDataUri(files: FileSystem, reference: string, version: number): Promise<string> {
  const assetPath = getAssetPath(reference);
  const base64 = await (assetPath
    ? files.readAssetBase64(assetPath)
    : files.readBase64(getCollectionImagePath(version, reference)));
  return `data:image/${reference.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
}

/** Leaves out an unreadable image: a record restored from a backup has none on this device. */
async function readDataUris(
  files: FileSystem,
  references: string[],
  version: number,
): Promise<Map<string, string>> {
  const results = await Promise.allSettled(
    references.map(
      async reference => [reference, await readDataUri(files, reference, version)] as const,
    ),
  );
  return new Map(results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : [])));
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
