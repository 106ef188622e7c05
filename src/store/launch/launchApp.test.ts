import { createTestProject } from '../../../dev/fixtures/project';
import { createLaunchServices, launchStore } from '../../../dev/testing/launchStore';
import { createAppStore } from '../createAppStore';
import { waitForState } from '../listeners';
import { launchApp } from './launchApp';
import { selectLaunchStatus } from './slice';

jest.useFakeTimers();

const INDEX_KEY = 'recentProjectIds';
const PROJECTS = Array.from({ length: 25 }, (_, index) =>
  createTestProject({
    id: `p${index}`,
    updatedAt: new Date(Date.UTC(2027, 0, index + 1)).toISOString(),
  }),
);
const RECENT_IDS = PROJECTS.slice(-10)
  .map(project => project.id)
  .reverse();

describe.each([
  ['missing', {}],
  ['truncated', { [INDEX_KEY]: '["p1","p' }],
  ['of the wrong type', { [INDEX_KEY]: '{"p1":true}' }],
  ['stale', { [INDEX_KEY]: '["deleted","p0","p0"]' }],
])('when the recent index is %s', (_name, storageEntries) => {
  test('every project loads', async () => {
    const { store } = await launchStore({ projects: PROJECTS, storageEntries });

    expect(Object.keys(store.getState().projects)).toHaveLength(PROJECTS.length);
  });

  test('it is rebuilt from the records', async () => {
    const { services } = await launchStore({ projects: PROJECTS, storageEntries });

    expect(services.storage.entries.get(INDEX_KEY)).toBe(JSON.stringify(RECENT_IDS));
  });
});

test('the app is usable with only the indexed projects loaded', async () => {
  const store = createAppStore(
    createLaunchServices({
      projects: PROJECTS,
      storageEntries: { [INDEX_KEY]: JSON.stringify(RECENT_IDS) },
    }),
  );
  const loadedIds = store
    .dispatch(waitForState(state => selectLaunchStatus(state) === 'usable'))
    .then(() => Object.keys(store.getState().projects));

  void store.dispatch(launchApp());
  await jest.advanceTimersByTimeAsync(100);

  expect(await loadedIds).toEqual(RECENT_IDS);
});

test('a launch that could not read storage succeeds on a retry', async () => {
  const services = createLaunchServices({ projects: PROJECTS });
  services.faults.inject({ effect: 'fail', operations: ['storage.getAllKeys'], count: 1 });
  const { store } = await launchStore({ services });
  expect(selectLaunchStatus(store.getState())).toBe('failed');

  void store.dispatch(launchApp());
  await jest.advanceTimersByTimeAsync(100);

  expect(Object.keys(store.getState().projects)).toHaveLength(PROJECTS.length);
});
