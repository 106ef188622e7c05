import { createTestShade } from '../../../dev/fixtures/collection';
import { createShadeIndex, searchShades, type ShadeFilter } from './shadeSearch';

const INDEX = createShadeIndex([
  createTestShade({ id: 'alpine' }),
  createTestShade({ id: 'creme', name: 'Crème Brûlée', articleCode: 'AC-214', group: 'Sand' }),
  createTestShade({ id: 'dune', name: 'White Dune', articleCode: 'AC-215', group: 'Sand' }),
  createTestShade({ id: 'old', name: 'Old White', group: 'Retired', active: false }),
]);

test.each<[string, ShadeFilter, string[]]>([
  ['', 'all', ['alpine', 'creme', 'dune']],
  ['CREME brulee', 'all', ['creme']],
  ['ac214', 'all', ['creme']],
  ['white', 'all', ['alpine', 'dune']],
  ['white', { group: 'Sand' }, ['dune']],
  ['', 'favorites', ['creme']],
])('the query %j with the filter %j finds %j', (query, filter, expectedIds) => {
  const shades = searchShades(INDEX, query, filter, new Set(['creme', 'old']));

  expect(shades.map(shade => shade.id)).toEqual(expectedIds);
});

test('lists only the groups that have an active shade', () => {
  expect(INDEX.groups).toEqual(['White', 'Sand']);
});
