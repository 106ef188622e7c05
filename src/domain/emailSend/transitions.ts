import type { DeliveryStatus, EmailSend } from './schema';

type ProgressField = 'status' | 'error' | 'attemptCount' | 'acceptedAt' | 'sentAt';
type NewEmailSend = Omit<EmailSend, ProgressField | 'submissionId'>;

const INITIAL_PROGRESS: Pick<EmailSend, ProgressField> = {
  status: 'queued',
  error: null,
  attemptCount: 0,
  acceptedAt: null,
  sentAt: null,
};

export function createEmailSend(input: NewEmailSend): EmailSend {
  return { ...input, ...INITIAL_PROGRESS, submissionId: input.id };
}

export function isSendPending(send: EmailSend): boolean {
  return send.status === 'queued' || send.status === 'sending';
}

export function canRetrySend(send: EmailSend): boolean {
  return send.status === 'failed' && send.pdfPath !== null;
}

export function startUpload(send: EmailSend): EmailSend {
  return { ...send, status: 'sending' };
}

/** Queues an upload that a restart interrupted. It uses no attempt. */
export function requeueInterruptedUpload(send: EmailSend): EmailSend {
  const isUploading = send.status === 'sending' && send.acceptedAt === null;
  return isUploading ? { ...send, status: 'queued' } : send;
}

export function countFailedAttempt(send: EmailSend): EmailSend {
  return { ...send, status: 'queued', attemptCount: send.attemptCount + 1 };
}

export function acceptSend(send: EmailSend, now: string): EmailSend {
  return send.acceptedAt === null ? { ...send, status: 'sending', acceptedAt: now } : send;
}

/** Fails a send that the server does not hold, so a retry keeps its `submissionId`. */
export function failSend(send: EmailSend, error: string): EmailSend {
  return { ...send, status: 'failed', error, acceptedAt: null };
}

/** Returns the same object when `delivery` changes nothing. */
export function applyDeliveryStatus(
  send: EmailSend,
  delivery: DeliveryStatus,
  now: string,
): EmailSend {
  const acceptedSend = acceptSend(send, now);
  switch (delivery.status) {
    case 'sent':
      // The server delivers within moments of accepting; the app may poll days later.
      return { ...acceptedSend, status: 'sent', sentAt: acceptedSend.acceptedAt, pdfPath: null };
    case 'failed':
      return {
        ...acceptedSend,
        status: 'failed',
        error: delivery.error ?? 'The email could not be delivered.',
      };
    default:
      return acceptedSend;
  }
}

/** Takes `newSubmissionId` only after a failed delivery, since the server sends each id once. */
export function requeueFailedSend(send: EmailSend, newSubmissionId: string): EmailSend {
  const submissionId = send.acceptedAt === null ? send.submissionId : newSubmissionId;
  return { ...send, ...INITIAL_PROGRESS, submissionId };
}
