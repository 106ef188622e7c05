export interface Range {
  min: number;
  max: number;
}

/** Returns `range.min` when the range is empty. */
export function clampToRange(value: number, range: Range): number {
  return Math.max(range.min, Math.min(range.max, value));
}

/** Returns the integer in `range` that is nearest to `value`. */
export function roundIntoRange(value: number, range: Range): number {
  // Adding 0 turns -0 into 0.
  return clampToRange(Math.round(value), range) + 0;
}
