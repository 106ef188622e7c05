import fc from 'fast-check';
import { createEditArbitrary } from '../../../dev/fixtures/arbitraries';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { launchStore } from '../../../dev/testing/launchStore';
import { findRecord } from '../../domain/collection';
import { canSinkFit, isSinkPlacementValid, projectSchema } from '../../domain/project';
import { getItemRange } from '../../domain/room/placement';
import { selectCollection } from '../collection/selectors';
import { foregroundChanged } from '../deviceSlice';
import { AUTOSAVE_DELAY_MS } from './autosave';
import { selectCanRedo, selectCanUndo, selectDesign } from './selectors';
import { designClosed, editRedone, editUndone } from './slice';
import { closeDesign, editProject } from './thunks';

jest.useFakeTimers();

const PROJECT_ID = 'project-1';

async function launchDesigner(project = createTestProject()) {
  const { store, services } = await launchStore({ projects: [project] });
  return {
    store,
    services,
    setLength: (valueMm, editId) =>
      store.dispatch(editProject(PROJECT_ID, [{ type: 'setLength', valueMm }], editId)),
    getDesign: () => selectDesign(store.getState(), PROJECT_ID),
    readStoredLength: () =>
      JSON.parse(services.storage.entries.get(`project:${PROJECT_ID}`)).lengthMm,
  };
}

describe('autosave', () => {
  test('stores an edit 500 ms after the last one, and not before', async () => {
    const { setLength, readStoredLength } = await launchDesigner();

    setLength(1500);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    expect(readStoredLength()).toBe(1200);
    await jest.advanceTimersByTimeAsync(1);
    expect(readStoredLength()).toBe(1500);
  });

  test('writes one storage key for a run of edits', async () => {
    const { services, setLength } = await launchDesigner();
    services.storage.writtenKeys.length = 0;

    [1300, 1400, 1500].forEach(valueMm => setLength(valueMm));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(services.storage.writtenKeys).toEqual([`project:${PROJECT_ID}`]);
  });

  test.each([
    ['the Designer closes', closeDesign(PROJECT_ID)],
    ['the app goes to the background', foregroundChanged(false)],
  ])('stores a pending edit when %s', async (_description, action) => {
    const { store, setLength, readStoredLength } = await launchDesigner();
    setLength(1500);

    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);

    expect(readStoredLength()).toBe(1500);
  });
});

describe('undo', () => {
  test('undoes all edits with one editId together', async () => {
    const { store, setLength, getDesign } = await launchDesigner();
    [1210, 1220, 1230].forEach(valueMm => setLength(valueMm, 'hold'));

    store.dispatch(editUndone(PROJECT_ID));

    expect(getDesign().lengthMm).toBe(1200);
  });

  test('has no step for an edit that changed nothing', async () => {
    const { store, setLength } = await launchDesigner();

    setLength(1200);

    expect(selectCanUndo(store.getState(), PROJECT_ID)).toBe(false);
  });

  test('cannot be redone after a new edit', async () => {
    const { store, setLength } = await launchDesigner();
    setLength(1500);
    store.dispatch(editUndone(PROJECT_ID));

    setLength(900);

    expect(selectCanRedo(store.getState(), PROJECT_ID)).toBe(false);
  });
});

test('a value passed while typing leaves the sink where it was', async () => {
  const { setLength, getDesign } = await launchDesigner(
    createTestProjectWithSink({ sinkLeftMm: 300 }),
  );

  [400, 3000].forEach(valueMm => setLength(valueMm, 'typing'));

  expect(getDesign().sinkLeftMm).toBe(300);
});

test('no sequence of edits, undo and redo gives an invalid project', async () => {
  const { store, getDesign } = await launchDesigner();
  const collection = selectCollection(store.getState());
  const edit = fc
    .tuple(createEditArbitrary(collection), fc.constantFrom(null, 'hold'))
    .map(([projectEdit, editId]) => editProject(PROJECT_ID, [projectEdit], editId));
  const action = fc.oneof(
    { weight: 6, arbitrary: edit },
    fc.constantFrom(editUndone(PROJECT_ID), editRedone(PROJECT_ID)),
  );

  function assertValid(project) {
    projectSchema.parse(project);
    const model = findRecord(collection.sinks, project.sinkId);
    if (model) {
      expect(isSinkPlacementValid(project, model)).toBe(
        canSinkFit(project, model, project.sinkMount),
      );
    }
    const isInRoom = item =>
      item.xMm >= getItemRange(project, item).min &&
      item.xMm <= Math.max(...Object.values(getItemRange(project, item)));
    expect(project.placedItems.filter(item => !isInRoom(item))).toEqual([]);
    expect(new Set(project.placedItems.map(item => item.id)).size).toBe(project.placedItems.length);
  }

  fc.assert(
    fc.property(fc.array(action, { maxLength: 120, size: 'max' }), actions => {
      store.dispatch(designClosed(PROJECT_ID));
      for (const nextAction of actions) {
        store.dispatch(nextAction);
        assertValid(getDesign());
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
