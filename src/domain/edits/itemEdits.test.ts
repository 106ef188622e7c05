import {
  createTestProject,
  createTestProjectWithSink,
  editTestProject,
  TEST_EDIT_CONTEXT,
} from '../../../dev/fixtures/project';
import { getItemWidth } from '../room/placement';
import { applyProjectEdit } from '.';

function addItems(project, ...modelIds) {
  return editTestProject(
    project,
    modelIds.map(modelId => ({ type: 'addItem', modelId })),
  );
}

function listPositions(project) {
  return project.placedItems.map(item => item.xMm);
}

test('a new faucet and mirror start over the sink', () => {
  expect(
    listPositions(
      addItems(createTestProjectWithSink({ sinkLeftMm: 100 }), 'faucet-swan', 'mirror-halo'),
    ),
  ).toEqual([-250, -250]);
});

test('a new shelf does not cover the mirror', () => {
  const project = addItems(createTestProject({ lengthMm: 600 }), 'mirror-halo', 'shelf-oak');
  const [mirror, shelf] = project.placedItems;
  expect(shelf.xMm - getItemWidth(project, shelf) / 2).toBeGreaterThan(
    getItemWidth(project, mirror) / 2,
  );
});

test('a new cabinet spans the top', () => {
  expect(addItems(createTestProject(), 'cabinet-oak').placedItems[0].widthMm).toBe(1170);
});

test('a cabinet that spans the top follows its length', () => {
  const project = editTestProject(addItems(createTestProject(), 'cabinet-oak'), [
    { type: 'setLength', valueMm: 1500 },
  ]);
  expect(project.placedItems[0].widthMm).toBe(1470);
});

test('a faucet over the sink moves with the sink', () => {
  const project = editTestProject(addItems(createTestProjectWithSink(), 'faucet-swan'), [
    { type: 'setSinkOffset', side: 'left', valueMm: 50 },
  ]);
  expect(listPositions(project)).toEqual([-300]);
});

test('a second sink gets its own faucet', () => {
  const single = addItems(createTestProjectWithSink({ lengthMm: 1600 }), 'faucet-swan');
  expect(listPositions(editTestProject(single, [{ type: 'setSinkCount', count: 2 }]))).toEqual([
    -400, 400,
  ]);
});

test('a removed sink takes its faucet with it', () => {
  const double = addItems(
    createTestProjectWithSink({
      lengthMm: 1600,
      sinkCount: 2,
      sinkSpacingMm: 800,
      sinkLeftMm: 150,
    }),
    'faucet-swan',
    'faucet-swan',
  );
  expect(listPositions(editTestProject(double, [{ type: 'setSinkCount', count: 1 }]))).toEqual([0]);
});

test.each([
  ['600 mm past a free end', [], 1200],
  ['at the wall of a wall end', ['right'], 603],
])('an item stops %s', (_description, wallSides, expectedBoundMm) => {
  const project = editTestProject(addItems(createTestProject({ wallSides }), 'mirror-halo'), [
    { type: 'moveItem', itemId: '1', xMm: 9000 },
  ]);
  const [mirror] = project.placedItems;
  expect(mirror.xMm + getItemWidth(project, mirror) / 2).toBe(expectedBoundMm);
});

test('refuses a 21st item', () => {
  const project = addItems(createTestProject(), ...Array(20).fill('shelf-oak'));
  const result = applyProjectEdit(
    project,
    { type: 'addItem', modelId: 'shelf-oak' },
    TEST_EDIT_CONTEXT,
  );
  expect(result).toEqual({ project, message: 'A project can have up to 20 items.' });
});
