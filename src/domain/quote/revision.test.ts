import { createTestCollection, createTestShade } from '../../../dev/fixtures/collection';
import { createTestProject } from '../../../dev/fixtures/project';
import {
  createTestQuote,
  createTestQuoteLine,
  createTestRevision,
} from '../../../dev/fixtures/quote';
import { isContentIssued, quoteRevisionSchema } from '.';

const STORED_REVISION = quoteRevisionSchema.parse(JSON.parse(JSON.stringify(createTestRevision())));

test('copies only the collection records that the lines use', () => {
  expect(createTestRevision().content.collection).toMatchObject({
    shades: [{ id: 's101' }],
    sinks: [],
    edges: [{ id: 'pencil' }],
  });
});

test('does not store the coefficient', () => {
  const revision = createTestRevision({ quote: createTestQuote({ coefficient: '1.37' }) });

  expect(JSON.stringify(revision)).not.toMatch(/coefficient|1\.37/);
});

test('refuses to copy a blocked quote', () => {
  expect(() => createTestRevision({ projects: [] })).toThrow('pricedQuote must not be blocked');
});

test.each([
  ['storing and reading the revision', {}],
  [
    'a project saved again',
    { projects: [createTestProject({ updatedAt: '2027-03-01T09:00:00.000Z' })] },
  ],
  ['a favourite shade', { settings: { favoriteShadeIds: ['s101'] } }],
  [
    'a collection version with the same records',
    { collection: createTestCollection({ version: 2 }) },
  ],
  ['a discount retyped as text', { quote: createTestQuote({ discountPercent: '0' }) }],
  [
    'a quote coefficient equal to that in the settings',
    { quote: createTestQuote({ coefficient: '1' }) },
  ],
])('%s is not a change', (_description, options) => {
  expect(isContentIssued(createTestRevision(options).content, STORED_REVISION)).toBe(true);
});

test.each([
  [
    'a quantity',
    { quote: createTestQuote({ lines: [createTestQuoteLine(undefined, { quantity: 2 })] }) },
  ],
  [
    'a label',
    { quote: createTestQuote({ lines: [createTestQuoteLine(undefined, { label: 'Suite' })] }) },
  ],
  ['the expiry date', { quote: createTestQuote({ expiryDate: '2099-03-01' }) }],
  ['a thickness, which has no price', { projects: [createTestProject({ thicknessMm: 30 })] }],
  [
    'the price of the shade',
    { collection: createTestCollection({ shades: [createTestShade({ basePricePerM2: 5100 })] }) },
  ],
  [
    'a discontinued shade',
    { collection: createTestCollection({ shades: [createTestShade({ active: false })] }) },
  ],
  ['the terms', { settings: { quoteTerms: 'Payment on delivery.' } }],
  ['the display unit', { settings: { displayUnit: 'in' } }],
])('%s is a change', (_description, options) => {
  expect(isContentIssued(createTestRevision(options).content, STORED_REVISION)).toBe(false);
});
