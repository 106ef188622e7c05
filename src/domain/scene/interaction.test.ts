import { createTestCollection } from '../../../dev/fixtures/collection';
import { createFurnishedProject } from '../../../dev/fixtures/scene';
import { getDraggedValue, getDragTrack, previewDrop } from './interaction';

const collection = createTestCollection();
const TRACK = { startMm: 200, range: { min: -500, max: 500 }, snapsMm: [0, 30] };

describe('getDraggedValue', () => {
  test('rounds to whole millimetres', () => {
    expect(getDraggedValue(TRACK, 50.6, 20)).toBe(251);
  });

  test('stops at the end of the range', () => {
    expect(getDraggedValue(TRACK, 900, 20)).toBe(500);
  });

  test('takes the nearest of two snaps in reach', () => {
    expect(getDraggedValue(TRACK, -182, 20)).toBe(30);
  });
});

describe('getDragTrack', () => {
  test("snaps an item to the sink's centre and to the top's", () => {
    const project = createFurnishedProject({ sinkLeftMm: 100 }, ['mirror-halo']);

    expect(getDragTrack(project, collection, '1')?.snapsMm).toEqual([-250, 0]);
  });

  test('keeps the sinks 50 mm from each end', () => {
    expect(getDragTrack(createFurnishedProject(), collection, null)?.range).toEqual({
      min: 50,
      max: 650,
    });
  });
});

describe('previewDrop', () => {
  test('moves the faucet with its sink', () => {
    const project = createFurnishedProject({}, ['faucet-swan']);

    expect(previewDrop(project, collection, null, 100).placedItems[0]?.xMm).toBe(-250);
  });
});
