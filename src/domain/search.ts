const COMBINING_MARKS = /[\u0300-\u036f]/g;
const IGNORED_CHARACTERS = /[\s\-‐-―_.,'’·]+/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Removes case, accents, spaces and hyphens, so that `ac 101` and `AC-101` are equal. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[øłđıßæœ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(IGNORED_CHARACTERS, '');
}

/** The text that a record is searched by. Compute it once for a long list, not for each query. */
export function createSearchText(fields: readonly string[]): string {
  return fields.map(normalizeSearchText).join(' ');
}

/** Returns a predicate on `createSearchText` output: every word of `query` occurs, in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return searchText => words.every(word => searchText.includes(word));
}
