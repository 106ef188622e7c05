import { createTestSend } from '../../../dev/fixtures/emailSend';
import { applyDeliveryStatus, requeueInterruptedUpload } from './transitions';

const ACCEPTED_AT = '2027-01-10T09:00:00.000Z';
const NEXT_DAY = '2027-01-11T09:00:00.000Z';
const ACCEPTED_SEND = createTestSend({ status: 'sending', acceptedAt: ACCEPTED_AT });

test('dates a sent email by its acceptance, not by the poll that reports it', () => {
  const send = applyDeliveryStatus(ACCEPTED_SEND, { status: 'sent', error: null }, NEXT_DAY);

  expect(send.sentAt).toBe(ACCEPTED_AT);
});

test('gives a default message to a failed delivery whose reason the server no longer has', () => {
  const send = applyDeliveryStatus(ACCEPTED_SEND, { status: 'failed', error: null }, NEXT_DAY);

  expect(send.error).toBe('The email could not be delivered.');
});

test('requeues an interrupted upload without using an attempt', () => {
  const send = requeueInterruptedUpload(createTestSend({ status: 'sending', attemptCount: 1 }));

  expect(send).toMatchObject({ status: 'queued', attemptCount: 1 });
});

test('does not requeue a send that the server accepted', () => {
  expect(requeueInterruptedUpload(ACCEPTED_SEND).status).toBe('sending');
});
