import type { EmailSend } from '../../src/domain/emailSend';
import { createProjectDocument } from '../../src/store/documents';
import { selectSortedSends } from '../../src/store/outbox/selectors';
import { enqueueSend, type SendDraft } from '../../src/store/outbox/thunks';
import type { FakeServices } from '../fakes';
import { createTestProject } from '../fixtures/project';
import type { LaunchedStore } from './launchStore';

export const ONE_HOUR_MS = 3_600_000;
/** Limits an endpoint mode to uploads. */
export const UPLOADS = { match: 'POST /send' };

/** Enqueues the drawing of `createTestProject()`, and resolves to the send's id. */
export function enqueueTestSend(
  { store }: LaunchedStore,
  overrides: Partial<SendDraft> = {},
): Promise<string> {
  const project = createTestProject();
  const draft: SendDraft = {
    source: { kind: 'project', id: project.id },
    title: project.name,
    recipient: 'buyer@hotel.example',
    role: 'customer',
    note: '',
    includeEstimate: false,
    ...overrides,
  };
  return store.dispatch(enqueueSend(draft, createProjectDocument(project, draft)));
}

/** Enqueues a send, and lets the outbox run for `durationMs` of Jest's fake time. */
export async function runTestSend(app: LaunchedStore, durationMs: number): Promise<string> {
  const sendId = await enqueueTestSend(app);
  await jest.advanceTimersByTimeAsync(durationMs);
  return sendId;
}

export function getLatestSend({ store }: LaunchedStore): EmailSend | undefined {
  return selectSortedSends(store.getState())[0];
}

export function countRequests(
  { services }: LaunchedStore,
  prefix: 'POST /send' | 'GET /send',
): number {
  return services.endpoint.requestLog.filter(line => line.startsWith(prefix)).length;
}

export function listOutboxFiles(services: FakeServices): string[] {
  return services.files.listAllFiles().filter(path => path.startsWith('outbox/'));
}
