import { createTestCollection } from '../../../../dev/fixtures/collection';
import { createTestProject, createTestProjectWithSink } from '../../../../dev/fixtures/project';
import {
  createTestQuote,
  createTestQuoteLine,
  createTestRevision,
  createTestServiceLine,
} from '../../../../dev/fixtures/quote';
import { listLayoutFaults, listTextBoxes, listTexts } from '../../../../dev/testing/drawingLayout';
import { buildDocumentHtml, getPrintableBox } from '../../documents';
import { DEFAULT_PRICING_SETTINGS } from '../../pricing';
import { buildQuoteDocument } from '..';

const HOTEL_QUOTE = createTestQuote({
  number: 7,
  lines: [createTestQuoteLine(undefined, { label: 'Rooms 101–140', quantity: 40 })],
  serviceLines: [createTestServiceLine('2000')],
  discountPercent: '5',
  taxPercent: '20',
});

function buildTestDocument(options = {}, includePrices = true) {
  return buildQuoteDocument(createTestRevision({ quote: HOTEL_QUOTE, ...options }), {
    includePrices,
  });
}

function listPageTexts(options = {}, includePrices = true) {
  return buildTestDocument(options, includePrices).pages.map(listTexts);
}

function createLines(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    createTestQuoteLine(undefined, { id: `line-${index}`, ...overrides }),
  );
}

test('heads the first page with the company, the number, the client and the dates', () => {
  const company = {
    name: 'Stonecraft',
    address: '14 Foundry Lane,\nBristol',
    phone: '',
    email: '',
    taxId: 'GB123',
  };

  const [firstPage] = listPageTexts({ settings: { company }, revisionNumber: 2 });

  expect(firstPage).toEqual(
    expect.arrayContaining([
      'Stonecraft',
      '14 Foundry Lane, Bristol',
      'Tax ID GB123',
      'Q-0007 · Revision 2',
      'Harbour Hotel',
      '10 Jan 2027',
      '9 Feb 2099',
    ]),
  );
});

test('prints the lines, the services and the totals', () => {
  const amounts = listPageTexts()[0].filter(text => text.includes('$'));

  expect(amounts).toEqual([
    '$4,200.00',
    '$168,000.00',
    '$2,000.00',
    '$170,000.00',
    '−$8,500.00',
    '$32,300.00',
    '$193,800.00',
  ]);
});

test('follows the schedule with a drawing that has the label and the quantity of its line', () => {
  const drawingText = listPageTexts()[1].join('|');

  expect(drawingText).toMatch(/Rooms 101–140\|Q-0007 revision 1 · Line 1.*Quantity\|40\|/);
});

test.each([true, false])('says "Sample prices" only when isSample is true, got %s', isSample => {
  const [firstPage] = listPageTexts({ collection: createTestCollection({ isSample }) });

  expect(firstPage.includes('Sample prices')).toBe(isSample);
});

test('the workshop version has no price, service or term', () => {
  const options = {
    collection: createTestCollection({ isSample: true }),
    settings: { quoteTerms: 'Deposit of 500.' },
  };

  const text = listPageTexts(options, false).flat().join('|');

  expect(text).not.toMatch(/\$|USD|%\||price|total|Delivery|Deposit/i);
});

test('prints the same document for equal prices, whatever coefficient gave them', () => {
  const pricing = {
    ...DEFAULT_PRICING_SETTINGS,
    shadePriceOverrides: { s101: 6850 },
    edgePriceOverrides: { pencil: 1370 },
  };

  const document = buildTestDocument({ quote: { ...HOTEL_QUOTE, coefficient: '1.37' } });

  expect(document).toEqual(buildTestDocument({ settings: { pricing } }));
});

test('keeps markup in the client name as text', () => {
  const client = { ...HOTEL_QUOTE.client, name: '<b>Smith & Co</b>' };

  const html = buildDocumentHtml(
    buildTestDocument({ quote: { ...HOTEL_QUOTE, client } }),
    new Map(),
  );

  expect(html).toContain('&lt;b&gt;Smith &amp; Co&lt;/b&gt;');
});

test('continues long terms on further pages without losing a line', () => {
  const termLines = Array.from({ length: 120 }, (_, index) => `Clause ${index}`);

  const texts = listPageTexts({ settings: { quoteTerms: termLines.join('\n') } }).flat();

  expect(texts.filter(text => text.startsWith('Clause'))).toEqual(termLines);
});

test.each([4, 5, 6, 7, 8])('keeps the totals on one page after %i lines', lineCount => {
  const pages = listPageTexts({ quote: { ...HOTEL_QUOTE, lines: createLines(lineCount) } });

  expect(pages.find(texts => texts.includes('Subtotal'))).toContain('Total');
});

test('lists each of 100 lines once, under a header on every page', () => {
  const pages = listPageTexts({
    quote: createTestQuote({ lines: createLines(100) }),
    projects: [createTestProject()],
  });

  const schedulePages = pages.filter(texts => texts.includes('SPECIFICATION'));
  expect(schedulePages.flat().filter(text => text === 'Hotel 2F')).toHaveLength(100);
});

test.each(['a4', 'letter'])(
  'no text overlaps or leaves %s pages with the longest input',
  paperSize => {
    const createText = length => 'Wm'.repeat(length / 2);
    const contact = {
      address: createText(200),
      phone: createText(40),
      email: `${createText(60)}@example.com`,
    };
    const revision = createTestRevision({
      projects: [createTestProjectWithSink({ name: createText(60) })],
      quote: {
        ...HOTEL_QUOTE,
        client: { ...contact, name: createText(80) },
        jobName: createText(80),
        lines: createLines(9, { label: createText(60), quantity: 999 }),
        serviceLines: [{ id: 'delivery', label: createText(60), amount: '99999999.99' }],
      },
      settings: {
        paperSize,
        company: { ...contact, name: createText(120), taxId: createText(40) },
        quoteTerms: createText(2000),
        pricing: {
          ...DEFAULT_PRICING_SETTINGS,
          currency: 'IDR',
          shadePriceOverrides: { s101: '99999999.99' },
        },
      },
    });

    const { pages } = buildQuoteDocument(revision, { includePrices: true });

    const faults = pages.flatMap(page =>
      listLayoutFaults(listTextBoxes(page), getPrintableBox(paperSize)),
    );
    expect(faults).toEqual([]);
  },
);
