import {
  createTestProject,
  createTestProjectWithSink,
  editTestProject,
  TEST_EDIT_CONTEXT,
} from '../../../dev/fixtures/project';
import { getBlockingMessage } from '../project';
import { applyProjectEdit } from '.';

function setLength(project, valueMm) {
  return editTestProject(project, [{ type: 'setLength', valueMm }]);
}

function createDoubleProject() {
  return createTestProjectWithSink({
    lengthMm: 1800,
    sinkCount: 2,
    sinkSpacingMm: 900,
    sinkLeftMm: 200,
  });
}

test('centres a newly chosen sink, rounding the left offset down', () => {
  const project = editTestProject(createTestProject({ lengthMm: 1201 }), [
    { type: 'setSinkModel', sinkId: 'linea-50' },
  ]);
  expect(project.sinkLeftMm).toBe(350);
});

test('takes the mount that the chosen model has', () => {
  expect(
    editTestProject(createTestProject(), [{ type: 'setSinkModel', sinkId: 'vessel-400' }])
      .sinkMount,
  ).toBe('vessel');
});

test('refuses a model that does not fit', () => {
  const project = createTestProject({ depthMm: 350 });
  expect(
    applyProjectEdit(project, { type: 'setSinkModel', sinkId: 'linea-50' }, TEST_EDIT_CONTEXT),
  ).toEqual({
    project,
    message: 'Sink does not fit this top',
  });
});

test('keeps the offset when the same model is chosen again', () => {
  const project = editTestProject(createTestProjectWithSink({ sinkLeftMm: 300 }), [
    { type: 'setSinkModel', sinkId: 'linea-50' },
  ]);
  expect(project.sinkLeftMm).toBe(300);
});

test('clamps an offset to leave 50 mm on the other side', () => {
  const result = applyProjectEdit(
    createTestProjectWithSink(),
    { type: 'setSinkOffset', side: 'right', valueMm: 900 },
    TEST_EDIT_CONTEXT,
  );
  expect(result).toMatchObject({
    project: { sinkLeftMm: 50 },
    message: 'A sink needs 50 mm of stone on each side.',
  });
});

test.each([
  [2000, 2, 1000],
  [1500, 2, 762],
  [1200, 2, 600],
  [3000, 4, 762],
])('on a %d mm top, spaces %d sinks %d mm apart', (lengthMm, count, expectedMm) => {
  expect(
    editTestProject(createTestProjectWithSink({ lengthMm }), [{ type: 'setSinkCount', count }])
      .sinkSpacingMm,
  ).toBe(expectedMm);
});

test('keeps sinks at least 50 mm apart', () => {
  expect(
    editTestProject(createDoubleProject(), [{ type: 'setSinkSpacing', valueMm: 100 }])
      .sinkSpacingMm,
  ).toBe(550);
});

describe('a change of length', () => {
  test('keeps a centred sink centred', () => {
    expect(setLength(createTestProjectWithSink(), 1500).sinkLeftMm).toBe(500);
  });

  test('keeps the left offset of an off-centre sink that still fits', () => {
    expect(setLength(createTestProjectWithSink({ sinkLeftMm: 300 }), 850).sinkLeftMm).toBe(300);
  });

  test('centres a sink whose margin falls below 50 mm', () => {
    expect(setLength(createTestProjectWithSink({ sinkLeftMm: 300 }), 849).sinkLeftMm).toBe(174);
  });

  test('keeps the spacing while centring is enough', () => {
    expect(setLength(createDoubleProject(), 1500)).toMatchObject({
      sinkSpacingMm: 900,
      sinkLeftMm: 50,
    });
  });

  test('reduces the spacing when centring is not enough', () => {
    expect(setLength(createDoubleProject(), 1400)).toMatchObject({
      sinkSpacingMm: 800,
      sinkLeftMm: 50,
    });
  });

  test('restores a sink that did not fit the shorter top', () => {
    const project = setLength(setLength(createTestProjectWithSink(), 400), 1200);

    expect(project).toMatchObject({ sinkId: 'linea-50', sinkLeftMm: 350 });
    expect(getBlockingMessage(project, TEST_EDIT_CONTEXT.collection)).toBeNull();
  });
});
