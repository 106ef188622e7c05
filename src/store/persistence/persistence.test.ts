import { createTestProject } from '../../../dev/fixtures/project';
import { createStorageEntries } from '../../../dev/fixtures/storageEntries';
import { launchStore } from '../../../dev/testing/launchStore';
import { projectDeleted, projectsSaved } from '../projects/slice';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { WRITE_RETRY_DELAY_MS } from './listeners';
import { selectHasWriteFailure, selectUnreadableRecords } from './slice';
import { flushWrites } from './thunks';

jest.useFakeTimers();

const PROJECT_KEY = 'project:project-1';
const PROJECT_TEXT = createStorageEntries({ projects: [createTestProject()] })[PROJECT_KEY]!;

describe('a failed write', () => {
  test('is retried until storage works again', async () => {
    const { store, services } = await launchStore();
    services.faults.inject({ effect: 'fail', count: 3 });

    store.dispatch(projectsSaved([createTestProject()]));
    await jest.advanceTimersByTimeAsync(3 * WRITE_RETRY_DELAY_MS);

    expect(services.storage.entries.get(PROJECT_KEY)).toBe(PROJECT_TEXT);
    expect(selectHasWriteFailure(store.getState())).toBe(false);
  });

  test('never replaces a later change', async () => {
    const { store, services } = await launchStore();
    services.faults.inject({ effect: 'fail', count: 1 });
    store.dispatch(projectsSaved([createTestProject({ name: 'Earlier' })]));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(projectsSaved([createTestProject()]));
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(services.storage.entries.get(PROJECT_KEY)).toBe(PROJECT_TEXT);
  });

  test('is retried for a deletion too', async () => {
    const { store, services } = await launchStore({ projects: [createTestProject()] });
    services.faults.inject({ effect: 'fail', count: 1 });

    store.dispatch(projectDeleted('project-1'));
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(services.storage.entries.has(PROJECT_KEY)).toBe(false);
  });
});

test('a change made during a slow write is stored after it', async () => {
  const { store, services } = await launchStore();
  const { setMany } = services.storage;
  jest.spyOn(services.storage, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await setMany(entries);
  });
  store.dispatch(projectsSaved([createTestProject({ name: 'Earlier' })]));
  await jest.advanceTimersByTimeAsync(500);

  store.dispatch(projectsSaved([createTestProject()]));
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.storage.entries.get(PROJECT_KEY)).toBe(PROJECT_TEXT);
});

describe.each([
  ['a truncated record', PROJECT_TEXT.slice(0, 80), 'invalid'],
  ['an empty record', '', 'invalid'],
  [
    'a record with a value out of range',
    PROJECT_TEXT.replace('"lengthMm":1200', '"lengthMm":9'),
    'invalid',
  ],
  [
    'a record of a newer version',
    PROJECT_TEXT.replace('"schemaVersion":1', '"schemaVersion":2'),
    'newerVersion',
  ],
])('%s', (_name, text, reason) => {
  const options = {
    projects: [createTestProject({ id: 'intact' })],
    storageEntries: { [PROJECT_KEY]: text },
  };

  test('is reported while the others load', async () => {
    const state = (await launchStore(options)).store.getState();

    expect(selectUnreadableRecords(state)).toEqual([{ kind: 'project', id: 'project-1', reason }]);
    expect(Object.keys(state.projects)).toEqual(['intact']);
  });

  test('stays untouched when another project is saved', async () => {
    const { store, services } = await launchStore(options);

    store.dispatch(projectsSaved([createTestProject({ id: 'new' })]));
    await store.dispatch(flushWrites());

    expect(services.storage.entries.get(PROJECT_KEY)).toBe(text);
  });
});

test.each(['settings', 'send', 'quote', 'revision'])(
  'reports an unreadable %s record',
  async kind => {
    const { store } = await launchStore({ storageEntries: { [`${kind}:current`]: '{' } });

    expect(selectUnreadableRecords(store.getState())).toEqual([
      { kind, id: 'current', reason: 'invalid' },
    ]);
  },
);

describe('unreadable settings', () => {
  const UNREADABLE_TEXT = '{"schemaVersion":2,"senderName":"Ana"}';
  const options = { storageEntries: { 'settings:current': UNREADABLE_TEXT } };

  test('stay in storage while the defaults are in use', async () => {
    const { store, services } = await launchStore(options);

    expect(selectSettings(store.getState()).senderName).toBe('');
    expect(services.storage.entries.get('settings:current')).toBe(UNREADABLE_TEXT);
  });

  test('are copied in the write that replaces them, also when that is retried', async () => {
    const { store, services } = await launchStore(options);
    services.faults.inject({ effect: 'fail', count: 1 });

    store.dispatch(settingsChanged({ senderName: 'Ben' }));
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect([...services.storage.entries].filter(([, text]) => text === UNREADABLE_TEXT)).toEqual([
      [expect.stringMatching(/^preserved:\d+:settings:current$/), UNREADABLE_TEXT],
    ]);
  });
});
