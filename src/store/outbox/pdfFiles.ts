import type { PrintDocument } from '../../domain/documents';
import { renderDocumentPdf } from '../documents';
import { waitUntilFullyLoaded } from '../launch/waitUntilFullyLoaded';
import { listPaths } from '../listPaths';
import { selectUnreadableRecords } from '../persistence/slice';
import type { AppThunk } from '../types';
import { selectSortedSends } from './selectors';

const PDF_DIRECTORY = 'outbox';

export function getSendPdfPath(sendId: string): string {
  return `${PDF_DIRECTORY}/${sendId}.pdf`;
}

export function storeSendPdf(sendId: string, document: PrintDocument): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.files.makeDirectory(PDF_DIRECTORY);
    await dispatch(renderDocumentPdf(document, getSendPdfPath(sendId)));
  };
}

/** Never rejects: a file that stays is removed as an orphan at the next launch. */
export function removeSendPdfs(sendIds: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await Promise.allSettled(sendIds.map(sendId => services.files.remove(getSendPdfPath(sendId))));
  };
}

/** Runs from the start of launch, so that the listing cannot hold a PDF whose send is being stored. */
export function removeOrphanPdfs(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    const paths = await listPaths(files, PDF_DIRECTORY);
    await dispatch(waitUntilFullyLoaded());
    const unreadableSends = selectUnreadableRecords(getState()).filter(
      ({ kind }) => kind === 'send',
    );
    const neededPaths = new Set([
      ...selectSortedSends(getState()).map(send => send.pdfPath),
      ...unreadableSends.map(({ id }) => getSendPdfPath(id)),
    ]);
    const orphanPaths = paths.filter(path => !neededPaths.has(path));
    await Promise.allSettled(orphanPaths.map(path => files.remove(path)));
  };
}
