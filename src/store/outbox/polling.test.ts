import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import {
  countRequests,
  getLatestSend,
  listOutboxFiles,
  ONE_HOUR_MS,
  runTestSend,
} from '../../../dev/testing/outbox';
import { deleteSends, retrySend } from './thunks';

jest.useFakeTimers();
beforeEach(() => jest.clearAllTimers());

/** Launches with one send that the server has accepted and not yet delivered. */
async function launchWithAcceptedSend() {
  const app = await launchStore();
  app.services.endpoint.setInitialSendStatus('queued');
  const sendId = await runTestSend(app, 0);
  return { app, sendId, serverSend: app.services.endpoint.sends[0]! };
}

test('is not sent until the SMTP server has accepted the message', async () => {
  const { app } = await launchWithAcceptedSend();

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(getLatestSend(app)?.status).toBe('sending');
});

test('is sent when a poll reports it', async () => {
  const { app, serverSend } = await launchWithAcceptedSend();

  serverSend.status = 'sent';
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLatestSend(app)?.status).toBe('sent');
});

test('removes the PDF once sent', async () => {
  const app = await launchStore();

  await runTestSend(app, 1000);

  expect(listOutboxFiles(app.services)).toEqual([]);
});

test('slows to one poll a minute', async () => {
  const { app } = await launchWithAcceptedSend();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  const earlierPollCount = countRequests(app, 'GET /send');

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(countRequests(app, 'GET /send') - earlierPollCount).toBe(60);
});

test('writes nothing to storage for a poll that changes nothing', async () => {
  const { app } = await launchWithAcceptedSend();
  const writeCount = app.services.storage.writtenKeys.length;

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(app.services.storage.writtenKeys).toHaveLength(writeCount);
});

test('keeps polling after a restart, without a second upload', async () => {
  const { app, serverSend } = await launchWithAcceptedSend();
  const restartedApp = await restartStore(app);

  serverSend.status = 'sent';
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(getLatestSend(restartedApp)?.status).toBe('sent');
  expect(countRequests(app, 'POST /send')).toBe(1);
});

test.each(['timeout', 'unreachable', 'serverError', 'refuse', 'truncateJson'] as const)(
  'uses no attempt on polls in mode %s',
  async mode => {
    const { app, serverSend } = await launchWithAcceptedSend();
    serverSend.status = 'sent';

    app.services.endpoint.setMode(mode, { match: 'GET /send', count: 10 });
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(getLatestSend(app)).toMatchObject({ status: 'sent', attemptCount: 0 });
  },
);

test('fails with the server’s reason when the delivery fails', async () => {
  const { app, serverSend } = await launchWithAcceptedSend();

  Object.assign(serverSend, { status: 'failed', error: 'The address was refused.' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLatestSend(app)).toMatchObject({ status: 'failed', error: 'The address was refused.' });
});

test('takes one new id when Retry is tapped twice after a failed delivery', async () => {
  const { app, sendId, serverSend } = await launchWithAcceptedSend();
  serverSend.status = 'failed';
  await jest.advanceTimersByTimeAsync(1000);
  app.services.endpoint.setInitialSendStatus('sent');

  app.store.dispatch(retrySend(sendId));
  app.store.dispatch(retrySend(sendId));
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.services.endpoint.sends.map(send => send.status)).toEqual(['failed', 'sent']);
  expect(getLatestSend(app)?.status).toBe('sent');
});

test('fails when a poll gets a 404', async () => {
  const { app } = await launchWithAcceptedSend();

  app.services.endpoint.sends.length = 0;
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLatestSend(app)).toMatchObject({
    status: 'failed',
    error: 'The server has no record of this email.',
  });
});

test('reuses the id on Retry after a 404', async () => {
  const { app, sendId } = await launchWithAcceptedSend();
  app.services.endpoint.sends.length = 0;
  await jest.advanceTimersByTimeAsync(1000);

  app.store.dispatch(retrySend(sendId));
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.endpoint.sends.map(send => send.id)).toEqual([sendId]);
});

test('leaves no timer once the send is sent', async () => {
  const app = await launchStore();

  await runTestSend(app, 1100);

  expect(jest.getTimerCount()).toBe(0);
});

test('leaves no timer while offline', async () => {
  const { app } = await launchWithAcceptedSend();

  app.services.connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(100);

  expect(jest.getTimerCount()).toBe(0);
});

test('leaves no timer once the pending send is deleted', async () => {
  const { app } = await launchWithAcceptedSend();

  await app.store.dispatch(deleteSends({ kind: 'project', id: 'project-1' }));
  await jest.advanceTimersByTimeAsync(100);

  expect(jest.getTimerCount()).toBe(0);
});
