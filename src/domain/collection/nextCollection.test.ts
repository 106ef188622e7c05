import {
  createTestCollection,
  createTestEdgeProfile,
  createTestShade,
} from '../../../dev/fixtures/collection';
import { createNextCollection } from './nextCollection';
import { MAX_RECORD_COUNT } from './schema';

const PREVIOUS = createTestCollection();

function createShades(count: number) {
  return Array.from({ length: count }, (_, index) => createTestShade({ id: `new-${index}` }));
}

test.each(['shades', 'sinks', 'edges'] as const)(
  'keeps a record that is missing from %s as inactive',
  listName => {
    const [removedRecord, ...otherRecords] = PREVIOUS[listName];

    const next = createNextCollection({ ...PREVIOUS, [listName]: otherRecords }, PREVIOUS);

    expect(next[listName]).toEqual([...otherRecords, { ...removedRecord, active: false }]);
  },
);

test('ignores unknown fields', () => {
  const shades = PREVIOUS.shades.map(shade => ({ ...shade, finish: 'matt' }));

  expect(createNextCollection({ ...PREVIOUS, shades }, null)).toEqual(PREVIOUS);
});

test(`accepts ${MAX_RECORD_COUNT} shades`, () => {
  const next = createNextCollection({ ...PREVIOUS, shades: createShades(MAX_RECORD_COUNT) }, null);

  expect(next.shades).toHaveLength(MAX_RECORD_COUNT);
});

test.each([
  ['another currency', 'differentCurrency', { currency: 'EUR' }],
  ['a duplicate id', 'duplicateIds', { shades: [createTestShade(), createTestShade()] }],
  ['too many shades', 'tooManyRecords', { shades: createShades(MAX_RECORD_COUNT + 1) }],
  ['too many with the kept shades', 'tooManyRecords', { shades: createShades(MAX_RECORD_COUNT) }],
  ['no shade', 'nothingActive', { shades: [] }],
  ['no active edge', 'nothingActive', { edges: [createTestEdgeProfile({ active: false })] }],
  ['records that are no array', 'invalidData', { sinks: { detail: 'Not found' } }],
  ['a negative price', 'invalidData', { shades: [createTestShade({ basePricePerM2: -1 })] }],
  ['a file URL', 'invalidData', { shades: [createTestShade({ swatchUrl: 'file:///a.jpg' })] }],
  [
    'a URL that is too long for a file name',
    'invalidData',
    { shades: [createTestShade({ swatchUrl: `/${'a'.repeat(255)}.jpg` })] },
  ],
])('rejects %s as %s', (_description, reason, changes) => {
  expect(() => createNextCollection({ ...PREVIOUS, ...changes }, PREVIOUS)).toThrow(
    expect.objectContaining({ reason }),
  );
});
