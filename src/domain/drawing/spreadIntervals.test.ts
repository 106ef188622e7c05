import { spreadIntervals } from './spreadIntervals';

function spreadCenters(centers, max) {
  return spreadIntervals(
    centers.map(center => ({ center, size: 10 })),
    { min: 0, max },
  );
}

test('leaves intervals that do not overlap where they are', () => {
  expect(spreadCenters([20, 60], 100)).toEqual([20, 60]);
});

test('moves crowded intervals apart and inside the range', () => {
  expect(spreadCenters([1, 2, 99], 100)).toEqual([5, 15, 95]);
});

test('overflows a short range equally at both ends', () => {
  expect(spreadCenters([2, 5, 8], 10)).toEqual([-5, 5, 15]);
});
