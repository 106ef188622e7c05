import { MutationObserver } from '@tanstack/react-query';
import {
  acceptSend,
  applyDeliveryStatus,
  countFailedAttempt,
  failSend,
  hasRemainingAttempt,
  startUpload,
  type DeliveryStatus,
  type EmailSend,
} from '../../domain/emailSend';
import { HttpError } from '../../services/errors';
import type { SendRequest } from '../../services/types';
import { selectIsOnline } from '../deviceSlice';
import type { AppThunk } from '../types';
import { removeSendPdfs } from './pdfFiles';
import { selectSend } from './selectors';
import { sendSaved } from './slice';

const UNREACHABLE_MESSAGE = 'The server could not be reached.';
const MISSING_PDF_MESSAGE = 'The PDF is no longer on this device. Send a new email.';
const UNKNOWN_SEND_MESSAGE = 'The server has no record of this email.';

/** Ignores a send that was deleted during its request. */
function saveProgress(send: EmailSend): AppThunk {
  return (dispatch, getState) => {
    if (selectSend(getState(), send.id)) {
      dispatch(sendSaved(send));
    }
  };
}

function saveFailure(send: EmailSend, httpStatus: number | null = null): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.errorReporter.recordSendFailure({ attemptCount: send.attemptCount, httpStatus });
    dispatch(saveProgress(send));
  };
}

/** Resolves to null when the server does not know the send, and to undefined on any error. */
function fetchDeliveryStatus({
  submissionId,
}: EmailSend): AppThunk<Promise<DeliveryStatus | null | undefined>> {
  return (_dispatch, _getState, { services, queryClient }) =>
    queryClient
      .query({
        queryKey: ['send', submissionId],
        queryFn: () => services.api.fetchSendStatus(submissionId),
      })
      .catch(() => undefined);
}

function saveDeliveryStatus(send: EmailSend, delivery: DeliveryStatus): AppThunk<Promise<void>> {
  return async dispatch => {
    const nextSend = applyDeliveryStatus(send, delivery, new Date().toISOString());
    dispatch(nextSend.status === 'failed' ? saveFailure(nextSend) : saveProgress(nextSend));
    if (nextSend.status === 'sent') {
      await dispatch(removeSendPdfs([send.id]));
    }
  };
}

function pollSend(send: EmailSend): AppThunk<Promise<void>> {
  return async dispatch => {
    const delivery = await dispatch(fetchDeliveryStatus(send));
    if (delivery) {
      await dispatch(saveDeliveryStatus(send, delivery));
    } else if (delivery === null) {
      // The server may have delivered it before losing the record, so a repeat is the user's choice.
      dispatch(saveFailure(failSend(send, UNKNOWN_SEND_MESSAGE), 404));
    }
  };
}

/** An earlier upload may have arrived although its response did not. */
function failUnlessAccepted(send: EmailSend, errorMessage: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const delivery = await dispatch(fetchDeliveryStatus(send));
    if (delivery) {
      await dispatch(saveDeliveryStatus(send, delivery));
    } else if (selectIsOnline(getState())) {
      dispatch(saveFailure(failSend(send, errorMessage)));
    }
  };
}

function handleUploadError(send: EmailSend, error: unknown): AppThunk {
  return (dispatch, getState) => {
    const attemptedSend = countFailedAttempt(send);
    if (error instanceof HttpError && error.status < 500) {
      const errorMessage =
        error.userMessage ?? `The server refused the email (error ${error.status}).`;
      dispatch(saveFailure(failSend(attemptedSend, errorMessage), error.status));
    } else if (selectIsOnline(getState())) {
      dispatch(saveFailure(attemptedSend, error instanceof HttpError ? error.status : null));
    } else {
      // Going offline uses no attempt: the send returns to the queue as it was.
      dispatch(saveProgress(send));
    }
  };
}

function createSendRequest(send: EmailSend, pdfPath: string): SendRequest {
  return {
    id: send.submissionId,
    recipient: send.recipient,
    role: send.role,
    note: send.note,
    includeEstimate: send.includeEstimate,
    documentKind: send.source.kind === 'quote' ? 'quote' : 'drawing',
    projectName: send.title,
    senderName: send.senderName,
    replyTo: send.replyTo,
    pdfPath,
  };
}

function uploadSend(send: EmailSend, pdfPath: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { api, files }, queryClient }) => {
    dispatch(saveProgress(startUpload(send)));
    try {
      // Android's cloud backup restores the records without their files.
      if (!(await files.exists(pdfPath))) {
        dispatch(saveProgress({ ...send, pdfPath: null }));
        return;
      }
      const mutationFn = (): Promise<void> => api.submitSend(createSendRequest(send, pdfPath));
      await new MutationObserver(queryClient, { mutationFn }).mutate();
      dispatch(saveProgress(acceptSend(send, new Date().toISOString())));
    } catch (error) {
      dispatch(handleUploadError(send, error));
    }
  };
}

/** Makes the next request of a pending send and saves the outcome. Never rejects. */
export function advanceSend(send: EmailSend): AppThunk<Promise<void>> {
  if (send.acceptedAt !== null) {
    return pollSend(send);
  }
  if (send.pdfPath === null) {
    return failUnlessAccepted(send, MISSING_PDF_MESSAGE);
  }
  return hasRemainingAttempt(send)
    ? uploadSend(send, send.pdfPath)
    : failUnlessAccepted(send, UNREACHABLE_MESSAGE);
}
