import createClient from 'openapi-fetch';
import { z } from 'zod';
import { manifestSchema } from '../../domain/collection';
import { deliveryStatusSchema } from '../../domain/emailSend';
import { HttpError, InvalidResponseError, NetworkError } from '../errors';
import type { ApiClient } from '../types';
import type { paths } from './generatedTypes';

export const REQUEST_TIMEOUT_MS = 15_000;
/** Long enough for a 5 MB PDF at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;

type FilePart = Blob | { uri: string; name: string; type: string };

interface ApiClientOptions {
  /** The server's origin, with an optional path prefix and no trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  /** Returns the value under which this runtime's `FormData` uploads the file at `path`. */
  createFilePart(path: string, name: string, type: string): Promise<FilePart>;
}

interface ApiResult {
  response: Response;
  data?: unknown;
  error?: unknown;
}

const errorBodySchema = z.object({ error: z.object({ message: z.string().min(1) }) });
const acceptedSendSchema = z.object({ id: z.string() });

/** Runs one request within `timeoutMs`, which also covers reading the body. */
async function executeRequest<T>(
  bodySchema: z.ZodType<T>,
  sendRequest: (signal: AbortSignal) => Promise<ApiResult>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let result: ApiResult;
  try {
    result = await sendRequest(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) {
      throw new NetworkError(`Request timed out after ${timeoutMs} ms`);
    }
    throw (error as Error).name === 'SyntaxError'
      ? new InvalidResponseError('Response body is not valid JSON')
      : new NetworkError('Server is unreachable');
  } finally {
    clearTimeout(timer);
  }

  if (!result.response.ok) {
    const userMessage = errorBodySchema.safeParse(result.error).data?.error.message;
    throw new HttpError(result.response.status, userMessage);
  }
  const body = bodySchema.safeParse(result.data);
  if (!body.success) {
    throw new InvalidResponseError('Response body does not match its schema');
  }
  return body.data;
}

export function createApiClient({ baseUrl, fetch, createFilePart }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });
  const origin = baseUrl.split('/', 3).join('/');

  // React Native's URL class appends a root-relative path to the base path instead of replacing it.
  function resolveUrl(url: string): string {
    return url.startsWith('/') ? origin + url : url;
  }

  return {
    resolveUrl,
    fetchManifest: () =>
      executeRequest(manifestSchema, signal => client.GET('/collection/manifest', { signal })),
    fetchRecords: url =>
      executeRequest(z.unknown(), async signal => {
        const response = await fetch(new Request(resolveUrl(url), { signal }));
        return { response, data: response.ok ? await response.json() : undefined };
      }),
    async submitSend({ pdfPath, ...fields }) {
      const sendRequest = async (signal: AbortSignal) => {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
        form.append(
          'pdf',
          (await createFilePart(pdfPath, 'document.pdf', 'application/pdf')) as Blob,
        );
        // `body` is checked against the generated request type; `form` is what is transmitted.
        const body = { ...fields, pdf: pdfPath };
        return client.POST('/send', { body, bodySerializer: () => form, signal });
      };
      await executeRequest(acceptedSendSchema, sendRequest, UPLOAD_TIMEOUT_MS);
    },
    async fetchSendStatus(id) {
      try {
        return await executeRequest(deliveryStatusSchema, signal =>
          client.GET('/send/{id}', { params: { path: { id } }, signal }),
        );
      } catch (error) {
        if (error instanceof HttpError && error.status === 404) {
          return null;
        }
        throw error;
      }
    },
  };
}
