import { createSearchMatcher, createSearchText } from '../search';
import { getActiveRecords } from './lookup';
import type { Shade } from './schema';

export type ShadeFilter = 'all' | 'favorites' | { group: string };

interface ShadeIndex {
  entries: { shade: Shade; searchText: string }[];
  /** In the order of their first shade, so that discontinuing a shade moves no group. */
  groups: string[];
}

/** Indexes the active shades once, so that a keystroke only compares prepared text. */
export function createShadeIndex(shades: readonly Shade[]): ShadeIndex {
  const activeShades = getActiveRecords(shades);
  const activeGroups = new Set(activeShades.map(shade => shade.group));
  const groups = [...new Set(shades.map(shade => shade.group))];
  return {
    entries: activeShades.map(shade => ({
      shade,
      searchText: createSearchText([shade.name, shade.articleCode]),
    })),
    groups: groups.filter(group => group !== '' && activeGroups.has(group)),
  };
}

function isInFilter(shade: Shade, filter: ShadeFilter, favoriteIds: ReadonlySet<string>): boolean {
  if (filter === 'all') {
    return true;
  }
  return filter === 'favorites' ? favoriteIds.has(shade.id) : shade.group === filter.group;
}

export function searchShades(
  index: ShadeIndex,
  query: string,
  filter: ShadeFilter,
  favoriteIds: ReadonlySet<string>,
): Shade[] {
  const matchesQuery = createSearchMatcher(query);
  return index.entries
    .filter(entry => isInFilter(entry.shade, filter, favoriteIds) && matchesQuery(entry.searchText))
    .map(entry => entry.shade);
}
