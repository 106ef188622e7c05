import type { DeliveryStatus } from '../../src/domain/emailSend';
import { type CollectionBundle, createSecondVersion } from './collectionVersions';

/** `dropResponse` handles the request and then fails like a broken connection. */
export type EndpointMode =
  | 'succeed'
  | 'timeout'
  | 'unreachable'
  | 'refuse'
  | 'serverError'
  | 'notFound'
  | 'dropResponse'
  | 'truncateJson';

export interface ModeOptions {
  /** Limits the mode to requests whose `METHOD /path` contains this text, such as `POST /send`. */
  match?: string;
  /** The number of affected requests. Defaults to all of them until the next `setMode`. */
  count?: number;
  /** The status and the user's message of `refuse`. */
  status?: number;
  message?: string;
}

export interface ReceivedSend extends DeliveryStatus {
  id: string;
  /** The text fields of the multipart form. */
  fields: Record<string, string>;
  pdfText: string;
}

export interface FakeEndpoint {
  fetch(request: Request): Promise<Response>;
  /** `METHOD /path` of every request, in order. */
  requestLog: string[];
  /** One entry for each distinct id. Assign to `status` and `error` to change what a poll returns. */
  sends: ReceivedSend[];
  setMode(mode: EndpointMode, options?: ModeOptions): void;
  /** Sets the status that later sends start with. The default is `sent`. */
  setInitialSendStatus(status: DeliveryStatus['status'], error?: string): void;
  /** Serves `createSecondVersion` of the bundled collection, with optional further changes. */
  publishSecondVersion(transform?: (bundle: CollectionBundle) => CollectionBundle): void;
}

function createErrorResponse(status: number, code: string, message: string): Response {
  return Response.json({ error: { code, message } }, { status });
}

function createNotFoundResponse(): Response {
  return createErrorResponse(404, 'not_found', 'Not found.');
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** An in-process implementation of the HTTP API. It uses no timer and no socket. */
export function createFakeEndpoint(
  readAsset: (assetPath: string) => Promise<Uint8Array<ArrayBuffer>>,
): FakeEndpoint {
  const requestLog: string[] = [];
  const sends: ReceivedSend[] = [];
  let activeMode: ModeOptions & { mode: EndpointMode; count: number } = {
    mode: 'succeed',
    count: 0,
  };
  let initialSendStatus: DeliveryStatus = { status: 'sent', error: null };
  let createVersion = (bundle: CollectionBundle) => bundle;
  let publishedBundle: CollectionBundle | undefined;

  async function respondWithCollection(path: string): Promise<Response> {
    publishedBundle ??= createVersion(
      JSON.parse(new TextDecoder().decode(await readAsset('collection/bundle.json'))),
    );
    const { manifest, shades, sinks, edges, imageFileNames } = publishedBundle;
    if (imageFileNames[path]) {
      return new Response(await readAsset(`collection/images/${imageFileNames[path]}`));
    }
    const body = {
      '/collection/manifest': manifest,
      [manifest.shadesUrl]: shades,
      [manifest.sinksUrl]: sinks,
      [manifest.edgesUrl]: edges,
    }[path];
    return body ? Response.json(body) : createNotFoundResponse();
  }

  async function acceptSend(request: Request): Promise<Response> {
    // React Native's global type for FormData is not iterable; Node's and the browser's class is.
    const form = (await request.formData()) as unknown as Iterable<[string, string | Blob]>;
    const { pdf, ...textFields } = Object.fromEntries(form);
    const fields = textFields as Record<string, string>;
    const id = fields.id!;
    const pdfText = await (pdf as Blob).text();
    if (!sends.some(send => send.id === id)) {
      sends.push({ id, fields, pdfText, ...initialSendStatus });
    }
    return Response.json({ id }, { status: 202 });
  }

  async function routeRequest(request: Request, path: string): Promise<Response> {
    if (request.method === 'POST' && path === '/send') {
      return acceptSend(request);
    }
    if (path.startsWith('/send/')) {
      const send = sends.find(({ id }) => path === `/send/${id}`);
      return send
        ? Response.json({ status: send.status, error: send.error })
        : createNotFoundResponse();
    }
    return respondWithCollection(path);
  }

  function consumeMode(requestLine: string): EndpointMode {
    if (activeMode.count === 0 || !requestLine.includes(activeMode.match ?? '')) {
      return 'succeed';
    }
    activeMode.count--;
    return activeMode.mode;
  }

  async function handleRequest(request: Request): Promise<Response> {
    const path = new URL(request.url).pathname;
    const requestLine = `${request.method} ${path}`;
    requestLog.push(requestLine);
    switch (consumeMode(requestLine)) {
      case 'succeed':
        return routeRequest(request, path);
      case 'timeout':
        return waitForAbort(request.signal);
      case 'unreachable':
        throw new TypeError('Network request failed');
      case 'refuse': {
        const { status = 400, message = 'Enter a valid email address.' } = activeMode;
        return createErrorResponse(status, 'invalid', message);
      }
      case 'serverError':
        return new Response('<h1>Bad Gateway</h1>', { status: 502 });
      case 'notFound':
        return createNotFoundResponse();
      case 'dropResponse':
        await routeRequest(request, path);
        throw new TypeError('Network request failed');
      case 'truncateJson': {
        const response = await routeRequest(request, path);
        const text = await response.text();
        return new Response(text.slice(0, text.length / 2), { status: response.status });
      }
    }
  }

  return {
    fetch: handleRequest,
    requestLog,
    sends,
    setMode(mode, options) {
      activeMode = { mode, count: Infinity, ...options };
    },
    setInitialSendStatus(status, error) {
      initialSendStatus = { status, error: error ?? null };
    },
    publishSecondVersion(transform = bundle => bundle) {
      createVersion = bundle => transform(createSecondVersion(bundle));
      publishedBundle = undefined;
    },
  };
}
