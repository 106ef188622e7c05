export interface Range {
  min: number;
  max: number;
}

/** Returns `range.min` when the range is empty. */
export function clampToRange(value: number, range: Range): number {
  return Math.max(range.min, Math.min(range.max, value));
}
