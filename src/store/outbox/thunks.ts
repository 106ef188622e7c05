import { v4 as createUuid } from 'uuid';
import type { PrintDocument } from '../../domain/documents';
import {
  canRetrySend,
  createEmailSend,
  requeueFailedSend,
  type EmailSend,
  type SendSource,
} from '../../domain/emailSend';
import { reportExportError } from '../documents';
import { flushWrites } from '../persistence/thunks';
import { selectSettings } from '../settings/selectors';
import type { AppThunk } from '../types';
import { getSendPdfPath, removeSendPdfs, storeSendPdf } from './pdfFiles';
import { selectSend, selectSourceSends } from './selectors';
import { outboxRunRequested, sendSaved, sendsDeleted } from './slice';

export type SendDraft = Pick<
  EmailSend,
  'source' | 'title' | 'recipient' | 'role' | 'note' | 'includeEstimate'
>;

/**
 * Stores the PDF and the send, then releases it to the processor and resolves to its id. When
 * either cannot be stored it rejects, nothing is sent, and `getExportErrorMessage` gives the message.
 */
export function enqueueSend(
  draft: SendDraft,
  createDocument: AppThunk<PrintDocument>,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const id = createUuid();
    try {
      await dispatch(storeSendPdf(id, dispatch(createDocument)));
      const { senderName, senderEmail: replyTo } = selectSettings(getState());
      const createdAt = new Date().toISOString();
      dispatch(
        sendSaved(
          createEmailSend({
            ...draft,
            id,
            senderName,
            replyTo,
            pdfPath: getSendPdfPath(id),
            createdAt,
          }),
        ),
      );
      if (!(await dispatch(flushWrites()))) {
        throw new Error('The EmailSend record could not be written to storage');
      }
    } catch (error) {
      dispatch(sendsDeleted([id]));
      await dispatch(removeSendPdfs([id]));
      reportExportError(services.errorReporter, error);
      throw error;
    }
    dispatch(outboxRunRequested());
    return id;
  };
}

export function retrySend(sendId: string): AppThunk {
  return (dispatch, getState) => {
    const send = selectSend(getState(), sendId);
    if (send && canRetrySend(send)) {
      // The server may have refused the sender's details, which the user has corrected since.
      const { senderName, senderEmail: replyTo } = selectSettings(getState());
      dispatch(sendSaved({ ...requeueFailedSend(send, createUuid()), senderName, replyTo }));
      dispatch(outboxRunRequested());
    }
  };
}

function deleteSendsById(sendIds: string[]): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(sendsDeleted(sendIds));
    if (await dispatch(flushWrites())) {
      await dispatch(removeSendPdfs(sendIds));
    }
  };
}

/** Does nothing once the upload has started. */
export function cancelSend(sendId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectSend(getState(), sendId)?.status === 'queued') {
      await dispatch(deleteSendsById([sendId]));
    }
  };
}

/** Deletes the sends of `source` and their PDFs. All records must be loaded. */
export function deleteSends(source: SendSource): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(deleteSendsById(selectSourceSends(getState(), source).map(send => send.id)));
}
