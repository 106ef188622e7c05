import type { Range } from '../range';

interface Interval {
  center: number;
  size: number;
}

/**
 * Returns a centre for each of the ordered `intervals`, near its own, such that none overlaps
 * another. They stay within `range`, or overflow it equally at both ends when it is too short.
 */
export function spreadIntervals(intervals: readonly Interval[], range: Range): number[] {
  const totalSize = intervals.reduce((sum, interval) => sum + interval.size, 0);
  const overflow = Math.max(0, totalSize - (range.max - range.min)) / 2;
  let earliestStart = range.min - overflow;
  let latestStart = range.max + overflow - totalSize;
  return intervals.map(({ center, size }) => {
    const start = Math.min(latestStart, Math.max(earliestStart, center - size / 2));
    earliestStart = start + size;
    latestStart += size;
    return start + size / 2;
  });
}
