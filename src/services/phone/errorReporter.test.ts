import * as Sentry from '@sentry/react-native';
import { createErrorReporter } from './errorReporter';

const MARKER = 'MARKER-Hotel-2F';
const mockEnvelopes = [];

// The real SDK builds the events; only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async envelope => mockEnvelopes.push(envelope) && {},
    flush: async () => true,
  });
  return { ...sentry, init: jest.fn(options => sentry.init({ ...options, transport })) };
});

async function takeEvents() {
  await Sentry.flush();
  return mockEnvelopes
    .splice(0)
    .flatMap(([, items]) => items)
    .filter(([header]) => header.type === 'event')
    .map(([, event]) => event);
}

test('does not start Sentry without a DSN', () => {
  createErrorReporter(undefined).reportError(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let reporter;

  beforeAll(() => {
    // In development the SDK asks Metro to symbolicate each stack.
    global.__DEV__ = false;
    ErrorUtils.setGlobalHandler(() => {});
    reporter = createErrorReporter('https://key@sentry.invalid/1');
  });

  afterAll(() => Sentry.close());

  test('reports the type and the stack of an error', async () => {
    reporter.reportError(new RangeError('lengthMm is out of range'));

    const [event] = await takeEvents();

    expect(event.exception.values[0].type).toBe('RangeError');
    expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
  });

  test('attaches a failed send as a breadcrumb', async () => {
    reporter.recordSendFailure({ attemptCount: 2, httpStatus: 503 });
    reporter.reportError(new Error('After a failed send'));

    const [event] = await takeEvents();

    expect(event.breadcrumbs).toMatchObject([{ data: { attemptCount: 2, httpStatus: 503 } }]);
  });

  test.each([
    ['a message', new Error(`Cannot open ${MARKER}.pdf`)],
    ['a multi-line message', new Error(`Invalid:\n  at ${MARKER}\n${MARKER}@/share/${MARKER}.pdf`)],
    ['a cause', new Error('Save failed', { cause: new Error(MARKER) })],
    ['a property', Object.assign(new Error('Refused'), { userMessage: MARKER })],
    ['a thrown object', { [MARKER]: MARKER, name: MARKER, message: MARKER }],
    ['a thrown string', MARKER],
  ])('leaves out project content in %s', async (_, error) => {
    reporter.reportError(error);

    const events = await takeEvents();

    expect(events).toHaveLength(1);
    expect(JSON.stringify(events)).not.toContain(MARKER);
  });

  test('leaves out project content in breadcrumbs of other kinds', async () => {
    Sentry.addBreadcrumb({ category: 'console', message: MARKER });
    reporter.reportError(new Error('After a log line'));

    const events = await takeEvents();

    expect(events).toHaveLength(1);
    expect(JSON.stringify(events)).not.toContain(MARKER);
  });

  test('reports an unhandled error without its message', async () => {
    await ErrorUtils.getGlobalHandler()(new TypeError(MARKER), false);

    const events = await takeEvents();

    expect(events[0].exception.values[0]).toMatchObject({ type: 'TypeError' });
    expect(JSON.stringify(events)).not.toContain(MARKER);
  });
});
