import { createTestProject } from '../../../dev/fixtures/project';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import { enqueueTestSend, listOutboxFiles } from '../../../dev/testing/outbox';
import { DEFAULT_TEMPLATE } from '../../domain/templates';
import { selectProject } from './selectors';
import { addProject, deleteProject, duplicateProject, renameProject } from './thunks';

jest.useFakeTimers({ now: new Date('2027-02-01T09:00:00.000Z') });

const PROJECT = createTestProject({ edgeSides: ['front', 'left'] });

test('puts a new project first in the recent index', async () => {
  const { store, services } = await launchStore({ projects: [PROJECT] });

  store.dispatch(addProject(DEFAULT_TEMPLATE, { id: 'new', name: 'Suite' }));

  expect(services.storage.entries.get('recentProjectIds')).toBe('["new","project-1"]');
});

test('duplicates the design under a new id, name and date', async () => {
  const { store } = await launchStore({ projects: [PROJECT] });

  store.dispatch(duplicateProject(PROJECT, { id: 'copy', name: 'Suite', isMirrored: false }));

  const now = new Date().toISOString();
  expect(selectProject(store.getState(), 'copy')).toEqual({
    ...PROJECT,
    id: 'copy',
    name: 'Suite',
    createdAt: now,
    updatedAt: now,
  });
});

test('keeps the edit date when a rename changes nothing', async () => {
  const { store } = await launchStore({ projects: [PROJECT] });

  store.dispatch(renameProject(PROJECT, PROJECT.name));

  expect(selectProject(store.getState(), PROJECT.id)?.updatedAt).toBe(PROJECT.updatedAt);
});

test('deletes the project’s sends and PDFs, and no others', async () => {
  const app = await launchStore({ projects: [PROJECT], isOnline: false });
  await enqueueTestSend(app);
  const otherSendId = await enqueueTestSend(app, { source: { kind: 'quote', id: PROJECT.id } });

  await app.store.dispatch(deleteProject(PROJECT.id));

  expect(listOutboxFiles(app.services)).toEqual([`outbox/${otherSendId}.pdf`]);
  const { store } = await restartStore(app);
  expect(store.getState().projects).toEqual({});
  expect(Object.keys(store.getState().outbox)).toEqual([otherSendId]);
});
