import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer, PdfRequest } from '../types';
import { getAbsolutePath, removeIfExists } from './paths';
import { withTimeout } from './timeout';

/** Above Android's own 30 s, so that its converter is free again. iOS has no timeout. */
const RENDER_TIMEOUT_MS = 35_000;

async function printToFile(request: PdfRequest, outputPath: string): Promise<void> {
  const conversion = generatePDF({
    html: request.html,
    width: request.pageWidthPt,
    height: request.pageHeightPt,
    // iOS defaults to a beige page with 10 pt of padding.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  const { filePath } = await withTimeout(conversion, RENDER_TIMEOUT_MS);
  const absolutePath = getAbsolutePath(outputPath);
  await removeIfExists(absolutePath);
  await moveFile(filePath, absolutePath);
}

export function createPdfRenderer(): PdfRenderer {
  // The native module has one web view: a second conversion is refused or replaces the first.
  let queue: Promise<unknown> = Promise.resolve();
  return {
    renderPdf(request, outputPath) {
      const rendering = queue.then(() => printToFile(request, outputPath));
      queue = rendering.catch(() => undefined);
      return rendering;
    },
  };
}
