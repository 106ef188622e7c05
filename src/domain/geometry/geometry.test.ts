import { createTestCollection, createTestSinkModel } from '../../../dev/fixtures/collection';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { buildCountertopGeometry, listParts } from '.';

const collection = createTestCollection();

function buildSinks(overrides, records = collection) {
  return buildCountertopGeometry(createTestProjectWithSink(overrides), records).sinkGroup;
}

describe('a 508 × 394 undermount with a 438 × 330 cutout and a back upstand', () => {
  const design = { sinkId: 'under-508', upstandOn: true };

  test('fits a top 410 mm deep with 40 mm at the front and the back', () => {
    expect(buildSinks({ ...design, depthMm: 410 })).toMatchObject({
      fits: true,
      frontSetbackMm: 40,
      backDistanceMm: 40,
    });
  });

  test('needs a wall faucet on a top 410 mm deep', () => {
    expect(buildSinks({ ...design, depthMm: 410 })).toMatchObject({
      faucetHoles: [],
      needsWallFaucet: true,
    });
  });

  test('has its hole 50 mm behind the cutout on a top 483 mm deep', () => {
    expect(buildSinks({ ...design, depthMm: 483 })).toMatchObject({
      frontSetbackMm: 51,
      faucetClearanceMm: 90,
      faucetHoles: [{ yMm: 51 + 330 + 50, diameterMm: 35 }],
    });
  });

  test('lies 90 mm from the front of a top 559 mm deep', () => {
    expect(buildSinks({ ...design, depthMm: 559 })).toMatchObject({
      frontSetbackMm: 90,
      faucetClearanceMm: 127,
    });
  });

  test('has no hole that would come within 10 mm of the upstand', () => {
    expect(buildSinks({ ...design, depthMm: 459 })).toMatchObject({
      faucetClearanceMm: 77,
      faucetHoles: [],
    });
  });
});

test('a rim wider than 40 mm sets the least setback', () => {
  const records = createTestCollection({ sinks: [createTestSinkModel({ depthMm: 401 })] });
  expect(buildSinks({ depthMm: 420 }, records).frontSetbackMm).toBe(51);
});

test('a chosen setback still leaves 40 mm at the back of a shallower top', () => {
  expect(buildSinks({ depthMm: 400, sinkFrontSetbackMm: 150 }).backDistanceMm).toBe(40);
});

test.each([
  ['none', []],
  ['single', [600]],
  ['centerset', [549, 600, 651]],
  ['widespread', [498.5, 600, 701.5]],
])('places the holes of the %s pattern', (faucetHolePattern, expectedXsMm) => {
  expect(buildSinks({ faucetHolePattern }).faucetHoles.map(hole => hole.xMm)).toEqual(expectedXsMm);
});

test('has no holes when those of two sinks would come within 10 mm of each other', () => {
  const records = createTestCollection({
    sinks: [createTestSinkModel({ widthMm: 190, cutoutWidthMm: 150 })],
  });
  expect(
    buildSinks({ faucetHolePattern: 'widespread', sinkCount: 2, sinkSpacingMm: 247 }, records)
      .faucetHoles,
  ).toEqual([]);
});

test('a vessel has a drain hole at its centre and no cutout', () => {
  expect(buildSinks({ sinkId: 'vessel-400', sinkMount: 'vessel', sinkLeftMm: 400 })).toMatchObject({
    cutout: null,
    drainHoles: [{ xMm: 600, yMm: 68 + 165, diameterMm: 45 }],
  });
});

test.each([
  [['back', 'left'], 488],
  [['left'], 500],
])('with upstands at %j the left one is cut to %d mm', (upstandSides, expectedMm) => {
  const project = createTestProject({ upstandOn: true, upstandSides, wallSides: ['left'] });
  const parts = listParts(buildCountertopGeometry(project, collection));
  expect(parts).toContainEqual({
    name: 'Left upstand',
    lengthMm: expectedMm,
    widthMm: 100,
    thicknessMm: 12,
  });
});

test('a built-up edge has a strip under each finished side', () => {
  const project = createTestProject({ thicknessMm: 30, edgeSides: ['front', 'right'] });
  expect(listParts(buildCountertopGeometry(project, collection))).toEqual([
    { name: 'Top', lengthMm: 1200, widthMm: 500, thicknessMm: 12 },
    { name: 'Front build-up', lengthMm: 1200, widthMm: 25, thicknessMm: 18 },
    { name: 'Right build-up', lengthMm: 475, widthMm: 25, thicknessMm: 18 },
  ]);
});
