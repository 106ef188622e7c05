import { findRecord, getActiveRecords } from './lookup';
import type { Shade } from './schema';

export const COMPARED_SHADE_COUNT = { min: 2, max: 4 };

/**
 * Starts a comparison with the current shade, even a discontinued one, then the active preferred
 * shades. Where these are too few, the collection's first shades are added.
 */
export function suggestComparedShades(
  shades: readonly Shade[],
  currentShadeId: string,
  preferredShadeIds: readonly string[],
): Shade[] {
  const findShades = (ids: readonly string[]): Shade[] =>
    ids.flatMap(id => findRecord(shades, id) ?? []);
  const preferredShades = new Set([
    ...findShades([currentShadeId]),
    ...getActiveRecords(findShades(preferredShadeIds)),
  ]);
  const { min, max } = COMPARED_SHADE_COUNT;
  return preferredShades.size >= min
    ? [...preferredShades].slice(0, max)
    : [...new Set([...preferredShades, ...getActiveRecords(shades)])].slice(0, min);
}
