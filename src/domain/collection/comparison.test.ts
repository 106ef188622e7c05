import { createTestShade } from '../../../dev/fixtures/collection';
import { suggestComparedShades } from './comparison';

const SHADES = [
  ...['a', 'b', 'c', 'd', 'e'].map(id => createTestShade({ id })),
  createTestShade({ id: 'old', active: false }),
];

test.each([
  ['stops at four shades', 'e', ['d', 'c', 'b', 'a'], ['e', 'd', 'c', 'b']],
  ['lists a shade once', 'e', ['e', 'd', 'd'], ['e', 'd']],
  ['adds a second shade when none is preferred', 'a', [], ['a', 'b']],
  ['skips discontinued and unknown preferred shades', 'e', ['old', 'gone', 'c'], ['e', 'c']],
  ['keeps a discontinued current shade', 'old', ['c'], ['old', 'c']],
  ['skips an unknown current shade', 'gone', [], ['a', 'b']],
])('%s', (_description, currentId, preferredIds, expectedIds) => {
  const shades = suggestComparedShades(SHADES, currentId, preferredIds);

  expect(shades.map(shade => shade.id)).toEqual(expectedIds);
});
