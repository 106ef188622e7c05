import {
  createTestProject,
  createTestProjectWithSink,
  editTestProject,
  TEST_EDIT_CONTEXT,
} from '../../../dev/fixtures/project';
import { buildCountertopGeometry } from '../geometry';
import { parseLength } from '../length';
import { findFitFix, listFitWarnings } from '.';

function listKinds(project) {
  return listFitWarnings(project, TEST_EDIT_CONTEXT).map(warning => warning.kind);
}

function createDoubleAlcove(openingText) {
  return editTestProject(createTestProject({ depthMm: 559 }), [
    { type: 'setOpening', valueMm: parseLength(openingText, 'in') },
    { type: 'setSinkModel', sinkId: 'under-508' },
    { type: 'setSinkCount', count: 2 },
  ]);
}

const cabinet = {
  id: '1',
  kind: 'cabinet',
  modelId: 'cabinet-oak',
  xMm: 100,
  yMm: -390,
  widthMm: 600,
};

// prettier-ignore
const WARNING_CASES = [
  ['wallFaucet', { depthMm: 380 }, 'The faucet holes do not fit, with 40 mm behind the sink.', 'Make the top 430 mm deep'],
  ['faucetClearance', { sinkFrontSetbackMm: 120 }, '80 mm behind the sink; allow 90 mm.', 'Move the sink forward'],
  ['wallDistance', { wallSides: ['left'], sinkLeftMm: 100 }, 'Centreline 353 mm from the left wall; US code asks for 381 mm.', 'Move it away from the wall'],
  ['sinkSpacing', { lengthMm: 1600, sinkCount: 2, sinkSpacingMm: 600 }, '600 mm centre to centre; US code asks for 762 mm.', 'Space the sinks 762 mm apart'],
  ['sinkSpacing', { sinkCount: 2, sinkSpacingMm: 600, sinkLeftMm: 50 }, '600 mm centre to centre; US code asks for 762 mm.', 'Make the top 1362 mm long'],
  ['builtUpEdge', { sinkFrontSetbackMm: 40 }, 'The rim is 18 mm from the front; the edge is 25 mm wide.', 'Move the sink back'],
  ['cabinet', { placedItems: [cabinet] }, "The rim reaches 50 mm past the cabinet’s side.", 'Fit the cabinet to the top'],
];

describe.each(WARNING_CASES)(
  'the %s warning',
  (kind, overrides, expectedDetail, expectedFixLabel) => {
    const project = createTestProjectWithSink(overrides);

    test('names the measured value', () => {
      expect(listFitWarnings(project, TEST_EDIT_CONTEXT)).toContainEqual(
        expect.objectContaining({ kind, detail: expectedDetail }),
      );
    });

    test(`is removed by "${expectedFixLabel}"`, () => {
      const fix = findFitFix(kind, project, TEST_EDIT_CONTEXT);

      expect(fix.label).toBe(expectedFixLabel);
      expect(listKinds(editTestProject(project, fix.edits))).not.toContain(kind);
    });
  },
);

test('a 508 mm undermount meets a 30 mm edge on a top 483 mm deep', () => {
  expect(
    listKinds(
      createTestProjectWithSink({
        sinkId: 'under-508',
        upstandOn: true,
        depthMm: 483,
        thicknessMm: 30,
      }),
    ),
  ).toEqual(['builtUpEdge']);
});

test('a 508 mm undermount has no warning on a top 559 mm deep', () => {
  expect(
    listKinds(
      createTestProjectWithSink({
        sinkId: 'under-508',
        upstandOn: true,
        depthMm: 559,
        thicknessMm: 30,
      }),
    ),
  ).toEqual([]);
});

test('two sinks in a 60 in opening lie 381 and 1143 mm from the left wall, with no warning', () => {
  const project = createDoubleAlcove('60');
  const { centerXsMm } = buildCountertopGeometry(project, TEST_EDIT_CONTEXT.collection).sinkGroup;

  expect(project.lengthMm).toBe(1518);
  expect(centerXsMm.map(xMm => xMm + 3)).toEqual([381, 1143]);
  expect(listKinds(project)).toEqual([]);
});

test('two sinks in a 59 1/2 in opening have a warning wherever they are', () => {
  const project = createDoubleAlcove('59 1/2');
  const spacingsMm = Array.from({ length: 340 }, (_, index) => 558 + index);
  const placements = spacingsMm.flatMap(sinkSpacingMm =>
    Array.from({ length: 898 - sinkSpacingMm }, (_, index) => ({
      ...project,
      sinkSpacingMm,
      sinkLeftMm: 50 + index,
    })),
  );

  expect(placements.filter(placement => listKinds(placement).length === 0)).toEqual([]);
});

test('offers no fix that would cause another warning', () => {
  expect(findFitFix('wallDistance', createDoubleAlcove('59 1/2'), TEST_EDIT_CONTEXT)).toBeNull();
});

test('adds millimetres to a distance that rounds to its limit in inches', () => {
  const project = createTestProjectWithSink({
    sinkId: 'dual-oval',
    wallSides: ['left'],
    sinkLeftMm: 165,
  });

  const [warning] = listFitWarnings(project, { ...TEST_EDIT_CONTEXT, displayUnit: 'in' });

  expect(warning.detail).toBe(
    'Centreline 15" (380.5 mm) from the left wall; US code asks for 15".',
  );
});
