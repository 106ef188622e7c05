import bundle from '../../../collection/bundle.json';
import { createFakeServices } from '../../../dev/fakes';
import { HttpError, InvalidResponseError, NetworkError } from '../errors';
import { createApiClient } from './createApiClient';

const SEND_REQUEST = {
  id: '0b9f6c1e-52d4-4a8e-9c33-7f1a2b3c4d5e',
  recipient: 'shop@example.com',
  role: 'manufacturer',
  note: 'Rush order',
  includeEstimate: false,
  documentKind: 'drawing',
  projectName: 'Hotel 2F',
  senderName: 'Dana',
  replyTo: '',
  pdfPath: 'drawing.pdf',
};

async function createServicesWithPdf() {
  const services = createFakeServices();
  await services.files.writeText('drawing.pdf', '%PDF-1.4 drawing');
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fetches the manifest', async () => {
  await expect(createFakeServices().api.fetchManifest()).resolves.toEqual(bundle.manifest);
});

test('fetches the records at a root-relative URL', async () => {
  const records = await createFakeServices().api.fetchRecords(bundle.manifest.edgesUrl);

  expect(records).toEqual(bundle.edges);
});

test.each([
  ['/media/a.png', 'https://example.com:8443/media/a.png'],
  ['https://cdn.example.com/a.png', 'https://cdn.example.com/a.png'],
])('resolves %s to %s under a base URL with a path', (url, expectedUrl) => {
  const api = createApiClient({ baseUrl: 'https://example.com:8443/api', fetch });

  expect(api.resolveUrl(url)).toBe(expectedUrl);
});

test('uploads the fields and the PDF as a multipart form', async () => {
  const { api, endpoint } = await createServicesWithPdf();

  await api.submitSend(SEND_REQUEST);

  expect(endpoint.sends[0].pdfText).toBe('%PDF-1.4 drawing');
  expect(endpoint.sends[0].fields).toEqual({
    ...SEND_REQUEST,
    includeEstimate: 'false',
    pdfPath: undefined,
  });
});

test('returns the status and the error of a send', async () => {
  const { api, endpoint } = await createServicesWithPdf();
  endpoint.setInitialSendStatus('failed', 'No such mailbox.');
  await api.submitSend(SEND_REQUEST);

  const status = await api.fetchSendStatus(SEND_REQUEST.id);

  expect(status).toEqual({ status: 'failed', error: 'No such mailbox.' });
});

test('returns null for a send that the server does not know', async () => {
  await expect(createFakeServices().api.fetchSendStatus(SEND_REQUEST.id)).resolves.toBeNull();
});

test("rejects a refused send with the status and the server's message", async () => {
  const { api, endpoint } = await createServicesWithPdf();
  endpoint.setMode('refuse', { status: 429, message: 'Try again in 5 minutes.' });

  await expect(api.submitSend(SEND_REQUEST)).rejects.toMatchObject({
    status: 429,
    userMessage: 'Try again in 5 minutes.',
  });
});

test("does not present a proxy's error page as a message", async () => {
  const { api, endpoint } = createFakeServices();
  endpoint.setMode('serverError');

  await expect(api.fetchManifest()).rejects.toMatchObject({ status: 502, userMessage: null });
});

test.each([
  ['unreachable', NetworkError],
  ['dropResponse', NetworkError],
  ['truncateJson', InvalidResponseError],
  ['notFound', HttpError],
])('rejects a record request in mode %s with %p', async (mode, errorClass) => {
  const { api, endpoint } = createFakeServices();
  endpoint.setMode(mode);

  await expect(api.fetchRecords(bundle.manifest.edgesUrl)).rejects.toBeInstanceOf(errorClass);
});

test("does not take a captive portal's 200 page for an accepted send", async () => {
  const api = createApiClient({
    baseUrl: 'https://example.com',
    fetch: async () => new Response('<h1>Sign in to Wi-Fi</h1>'),
    createFilePart: async () => new Blob(['%PDF']),
  });

  await expect(api.submitSend(SEND_REQUEST)).rejects.toBeInstanceOf(InvalidResponseError);
});

test('rejects a manifest that does not match the schema', async () => {
  const api = createApiClient({
    baseUrl: 'https://example.com',
    fetch: async () => Response.json({ version: 'two' }),
  });

  await expect(api.fetchManifest()).rejects.toBeInstanceOf(InvalidResponseError);
});

test.each([
  ['a manifest request', 15_000, api => api.fetchManifest()],
  ['an upload', 60_000, api => api.submitSend(SEND_REQUEST)],
])('times out %s after %d ms', async (_, timeoutMs, sendRequest) => {
  const { api, endpoint } = await createServicesWithPdf();
  endpoint.setMode('timeout');
  const onError = jest.fn();
  sendRequest(api).catch(onError);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});
