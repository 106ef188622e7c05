import { BYTES_PER_MB } from '../../domain/fileSize';
import type { ErrorReporter } from '../../services/types';

/** The server refuses a larger attachment. */
export const MAX_PDF_SIZE_BYTES = 5 * BYTES_PER_MB;

export class PdfTooLargeError extends Error {
  override name = 'PdfTooLargeError';

  constructor(readonly sizeBytes: number) {
    super(`sizeBytes must be at most ${MAX_PDF_SIZE_BYTES}, got ${sizeBytes}`);
  }
}

/** A PDF over the limit is caused by the user's input, so it is not reported. */
export function reportExportError(errorReporter: ErrorReporter, error: unknown): void {
  if (!(error instanceof PdfTooLargeError)) {
    errorReporter.reportError(error);
  }
}

/** Returns the on-screen message for an error of the thunks that render or share a file. */
export function getExportErrorMessage(error: unknown): string {
  if (error instanceof PdfTooLargeError) {
    // Rounded up, so that a size just over the limit does not read as the limit.
    const sizeMb = Math.ceil((error.sizeBytes / BYTES_PER_MB) * 10) / 10;
    return `The PDF is ${sizeMb} MB, and the limit is ${MAX_PDF_SIZE_BYTES / BYTES_PER_MB} MB. Leave out the prices and their pictures, or use fewer tops.`;
  }
  return 'The file could not be created. Check that this device has free space, then try again.';
}
