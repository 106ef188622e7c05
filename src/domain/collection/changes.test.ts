import { createTestCollection, createTestShade } from '../../../dev/fixtures/collection';
import { listRecordChanges } from './changes';
import type { Shade } from './schema';

function listChangeTypes(previous: Partial<Shade> | null, next: Partial<Shade>) {
  return listRecordChanges(
    createTestCollection({ shades: previous ? [createTestShade(previous)] : [] }),
    createTestCollection({ shades: [createTestShade(next)] }),
  ).map(change => change.type);
}

test.each([
  ['an unchanged shade', {}, {}, []],
  ['a new shade', null, {}, ['added']],
  ['a shade that is on sale again', { active: false }, {}, ['added']],
  ['a new shade that is already inactive', null, { active: false }, []],
  ['a deactivated shade', {}, { active: false }, ['discontinued']],
  ['a shade that stays inactive', { active: false }, { active: false }, []],
  ['a new price', {}, { basePricePerM2: 5001 }, ['repriced']],
  ['a new image', {}, { swatchUrl: '/media/new.jpg' }, ['revised']],
])('classifies %s', (_description, previous, next, expectedTypes) => {
  expect(listChangeTypes(previous, next)).toEqual(expectedTypes);
});

test('gives the previous and the new price of a sink and of an edge', () => {
  const previous = createTestCollection();
  const next = createTestCollection({
    sinks: [{ ...previous.sinks[0]!, price: 3300 }],
    edges: [{ ...previous.edges[0]!, pricePerM: 1100 }],
  });

  expect(listRecordChanges(previous, next)).toMatchObject([
    { previousPrice: 3200, price: 3300 },
    { previousPrice: 1000, price: 1100 },
  ]);
});
