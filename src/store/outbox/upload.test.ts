import { launchStore } from '../../../dev/testing/launchStore';
import {
  countRequests,
  enqueueTestSend,
  getLatestSend,
  ONE_HOUR_MS,
  runTestSend,
  UPLOADS,
} from '../../../dev/testing/outbox';
import { foregroundChanged } from '../deviceSlice';
import { settingsChanged } from '../settings/slice';
import { retrySend } from './thunks';

jest.useFakeTimers();

test('uploads the fields of the send with the sender’s details', async () => {
  const app = await launchStore({
    settings: { senderName: 'Ann', senderEmail: 'ann@dealer.example' },
  });

  const id = await enqueueTestSend(app, { role: 'designer', note: 'Hello' });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.endpoint.sends[0]?.fields).toEqual({
    id,
    recipient: 'buyer@hotel.example',
    role: 'designer',
    note: 'Hello',
    includeEstimate: 'false',
    documentKind: 'drawing',
    projectName: 'Hotel 2F',
    senderName: 'Ann',
    replyTo: 'ann@dealer.example',
  });
});

test('uploads the document of a quote as a quote', async () => {
  const app = await launchStore();

  await enqueueTestSend(app, { source: { kind: 'quote', id: 'quote-1' } });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.endpoint.sends[0]?.fields.documentKind).toBe('quote');
});

test('uses no attempt while offline', async () => {
  const app = await launchStore({ isOnline: false });

  await runTestSend(app, ONE_HOUR_MS);

  expect(getLatestSend(app)).toMatchObject({ status: 'queued', attemptCount: 0 });
});

test('uses no attempt when the device goes offline during the upload', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('timeout', UPLOADS);
  await runTestSend(app, 1000);

  app.services.connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(getLatestSend(app)).toMatchObject({ status: 'queued', attemptCount: 0 });
});

test('releases queued sends in order on reconnecting', async () => {
  const app = await launchStore({ isOnline: false });
  const sendIds = [await runTestSend(app, 10), await runTestSend(app, 10)];

  app.services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.endpoint.sends.map(send => send.id)).toEqual(sendIds);
});

test('retries at once on returning to the foreground', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('unreachable', { ...UPLOADS, count: 1 });
  await runTestSend(app, 0);

  app.store.dispatch(foregroundChanged(false));
  app.store.dispatch(foregroundChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.endpoint.sends).toHaveLength(1);
});

test.each(['timeout', 'unreachable', 'serverError'] as const)(
  'fails after three retries in mode %s',
  async mode => {
    const app = await launchStore();
    app.services.endpoint.setMode(mode, UPLOADS);

    await runTestSend(app, ONE_HOUR_MS);

    expect(countRequests(app, 'POST /send')).toBe(4);
    expect(getLatestSend(app)).toMatchObject({
      status: 'failed',
      error: 'The server could not be reached.',
    });
  },
);

test.each([
  [4_999, 1],
  [5_000, 2],
  [24_999, 2],
  [25_000, 3],
  [84_999, 3],
])('stays queued, and after %d ms has made %d attempts', async (durationMs, expectedCount) => {
  const app = await launchStore();
  app.services.endpoint.setMode('unreachable', UPLOADS);

  await runTestSend(app, durationMs);

  expect(getLatestSend(app)).toMatchObject({ status: 'queued', attemptCount: expectedCount });
});

test('is sent, not failed, when every response was lost but the upload arrived', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('dropResponse', UPLOADS);

  await runTestSend(app, ONE_HOUR_MS);

  expect(getLatestSend(app)?.status).toBe('sent');
  expect(app.services.endpoint.sends).toHaveLength(1);
});

test('fails when the server cannot say whether the send arrived', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('unreachable');

  await runTestSend(app, ONE_HOUR_MS);

  expect(getLatestSend(app)?.status).toBe('failed');
});

test.each([
  [400, 'Enter one email address.'],
  [429, 'Too many emails. Try again in 12 minutes.'],
])('fails at once with the message of a %d', async (status, message) => {
  const app = await launchStore();
  app.services.endpoint.setMode('refuse', { ...UPLOADS, status, message });

  await runTestSend(app, ONE_HOUR_MS);

  expect(countRequests(app, 'POST /send')).toBe(1);
  expect(getLatestSend(app)).toMatchObject({ status: 'failed', error: message });
});

test('names the status of a 4xx without a message', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('refuse', { ...UPLOADS, status: 403, message: '' });

  await runTestSend(app, 0);

  expect(getLatestSend(app)?.error).toBe('The server refused the email (error 403).');
});

test('records a failed attempt with only its count and HTTP status', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('serverError', { ...UPLOADS, count: 1 });

  await runTestSend(app, ONE_HOUR_MS);

  expect(app.services.errorReporter.sendFailures).toEqual([{ attemptCount: 1, httpStatus: 502 }]);
});

test('reuses the id on Retry after the last attempt failed', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('unreachable', { ...UPLOADS, count: 5 });
  const sendId = await runTestSend(app, ONE_HOUR_MS);

  app.store.dispatch(retrySend(sendId));
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(app.services.endpoint.sends.map(send => send.id)).toEqual([sendId]);
});

test('uses the sender’s corrected email on Retry', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('refuse', { ...UPLOADS, count: 1 });
  const sendId = await runTestSend(app, 0);
  app.store.dispatch(settingsChanged({ senderEmail: 'ann@dealer.example' }));

  app.store.dispatch(retrySend(sendId));
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.endpoint.sends[0]?.fields.replyTo).toBe('ann@dealer.example');
});
