import { createFakeServices } from '../../../dev/fakes';
import { createTestSend } from '../../../dev/fixtures/emailSend';
import { encodeTableEntries } from '../../../dev/fixtures/storageEntries';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import {
  countRequests,
  enqueueTestSend,
  getLatestSend,
  listOutboxFiles,
  ONE_HOUR_MS,
  runTestSend,
  UPLOADS,
} from '../../../dev/testing/outbox';
import { sendTable } from './table';
import { deleteSends, retrySend } from './thunks';

jest.useFakeTimers();
beforeEach(() => jest.clearAllTimers());

async function createServicesWithPdf(path: string, storageEntries = {}) {
  const services = createFakeServices({ storageEntries });
  await services.files.makeDirectory('outbox');
  await services.files.writeText(path, '%PDF');
  return services;
}

test.each(['files.makeDirectory', 'pdfRenderer.renderPdf', 'storage.setMany'] as const)(
  'sends and keeps nothing when %s fails',
  async operation => {
    const app = await launchStore();
    app.services.faults.inject({ effect: 'fail', operations: [operation] });

    await expect(enqueueTestSend(app)).rejects.toThrow();
    app.services.faults.clear();
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(listOutboxFiles(app.services)).toEqual([]);
    expect(getLatestSend(await restartStore(app))).toBeUndefined();
    expect(countRequests(app, 'POST /send')).toBe(0);
  },
);

test('uploads a new id only once it is stored', async () => {
  const app = await launchStore();
  app.services.endpoint.setInitialSendStatus('failed');
  const sendId = await runTestSend(app, 1000);
  app.services.faults.inject({ effect: 'fail' });

  app.store.dispatch(retrySend(sendId));
  await jest.advanceTimersByTimeAsync(60_000);
  const uploadCountWhileFailing = countRequests(app, 'POST /send');
  app.services.faults.clear();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([uploadCountWhileFailing, countRequests(app, 'POST /send')]).toEqual([1, 2]);
});

test('sends a queued email at launch', async () => {
  const app = await launchStore({ isOnline: false });
  await runTestSend(app, 0);
  const services = app.services.restart();
  services.connectivity.setOnline(true);

  await launchStore({ services });

  expect(services.endpoint.sends).toHaveLength(1);
});

test('repeats an upload that a restart interrupted', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('timeout', { ...UPLOADS, count: 1 });
  await runTestSend(app, 1000);

  const restartedApp = await restartStore(app);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLatestSend(restartedApp)).toMatchObject({ status: 'sent', attemptCount: 0 });
});

test('keeps the attempt count across a restart', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('unreachable', UPLOADS);
  await runTestSend(app, 5000);

  await restartStore(app);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(countRequests(app, 'POST /send')).toBe(4);
});

test.each([
  ['creating the directory', 1, []],
  ['storing the queued send', 2, []],
  ['storing the start of the upload', 3, ['sent']],
  ['storing the acceptance', 4, ['sent']],
  ['storing the result', 5, ['sent']],
  ['removing the PDF', 6, ['sent']],
])('agrees with the server after being killed while %s', async (_step, nth, expectedStatuses) => {
  const app = await launchStore();
  app.services.faults.inject({ effect: 'kill', nth });
  void enqueueTestSend(app);
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.services.faults.isKilled).toBe(true);

  const { store, services } = await restartStore(app);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(Object.values(store.getState().outbox).map(send => send.status)).toEqual(expectedStatuses);
  expect(services.endpoint.sends.map(send => send.status)).toEqual(expectedStatuses);
  expect(listOutboxFiles(services)).toEqual([]);
});

test('fails with a message when the PDF is missing', async () => {
  const storageEntries = encodeTableEntries(sendTable, [createTestSend()]);

  const app = await launchStore({ storageEntries });

  expect(getLatestSend(app)).toMatchObject({
    status: 'failed',
    error: 'The PDF is no longer on this device. Send a new email.',
  });
});

test('is sent when the PDF is missing but an earlier upload arrived', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('dropResponse', UPLOADS);
  await runTestSend(app, 0);

  await app.services.files.remove('outbox');
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(getLatestSend(app)?.status).toBe('sent');
});

test('removes an orphan PDF at launch', async () => {
  const services = await createServicesWithPdf('outbox/orphan.pdf');

  await launchStore({ services });

  expect(listOutboxFiles(services)).toEqual([]);
});

test.each([
  ['a failed', encodeTableEntries(sendTable, [createTestSend({ status: 'failed' })])],
  ['an unreadable', { 'send:send-1': '{"schemaVersion":2}' }],
])('keeps the PDF of %s send at launch', async (_kind, storageEntries) => {
  const services = await createServicesWithPdf('outbox/send-1.pdf', storageEntries);

  await launchStore({ services });

  expect(listOutboxFiles(services)).toEqual(['outbox/send-1.pdf']);
});

test('does not restore a send that was deleted during its upload', async () => {
  const app = await launchStore();
  app.services.endpoint.setMode('timeout', UPLOADS);
  await runTestSend(app, 1000);

  await app.store.dispatch(deleteSends({ kind: 'project', id: 'project-1' }));
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(getLatestSend(app)).toBeUndefined();
});
