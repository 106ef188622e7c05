import { createTestCollection } from '../../../dev/fixtures/collection';
import {
  createCrowdedDocumentOptions,
  createDocumentOptions,
} from '../../../dev/fixtures/drawings';
import { createTestProject } from '../../../dev/fixtures/project';
import { listLayoutFaults, listTextBoxes, listTexts } from '../../../dev/testing/drawingLayout';
import { formatMoney, MAX_PRICE } from '../money';
import { DEFAULT_PRICING_SETTINGS } from '../pricing';
import { getPrintableBox } from './page';
import { buildProjectDocument } from './projectDocument';

function listEstimateTexts(overrides = {}) {
  const options = createDocumentOptions({ includeEstimate: true, ...overrides });
  return listTexts(buildProjectDocument(options).pages[1]);
}

test('has one page and no price without the estimate', () => {
  const { pages } = buildProjectDocument(createDocumentOptions());

  expect(pages).toHaveLength(1);
  expect(listTexts(pages[0]).join()).not.toMatch(/\$|USD|\d\.\d\d\b/);
});

test('numbers both pages with the estimate', () => {
  const { pages } = buildProjectDocument(createDocumentOptions({ includeEstimate: true }));

  expect(pages.map(page => listTexts(page).join())).toEqual([
    expect.stringContaining('Page 1 of 2'),
    expect.stringContaining('Page 2 of 2'),
  ]);
});

test('folds the coefficient into each amount and shows no other price', () => {
  const pricing = { ...DEFAULT_PRICING_SETTINGS, coefficient: '1.5' };

  const texts = listEstimateTexts({ project: createTestProject(), pricing });

  expect(texts.filter(text => text.includes('$'))).toEqual(
    [4500, 1800, 6300].map(amount => formatMoney(amount, 'USD')),
  );
  expect(texts.join()).not.toMatch(/coefficient|1\.5/i);
});

test.each([true, false])('says "Sample prices" exactly when isSample is %s', isSample => {
  const texts = listEstimateTexts({ collection: createTestCollection({ isSample }) });

  expect(texts.includes('Sample prices')).toBe(isSample);
});

test('keeps the longest names and the highest prices apart on the estimate', () => {
  const pricing = { ...DEFAULT_PRICING_SETTINGS, coefficient: '10', cutoutPrice: MAX_PRICE };
  const options = { ...createCrowdedDocumentOptions(), pricing, includeEstimate: true };

  const boxes = listTextBoxes(buildProjectDocument(options).pages[1]);

  expect(boxes.map(box => box.text)).toContain(formatMoney('3999999999.60', 'USD'));
  expect(listLayoutFaults(boxes, getPrintableBox(options.paperSize))).toEqual([]);
});

test('keeps a long amount on one line of the estimate', () => {
  const pricing = {
    ...DEFAULT_PRICING_SETTINGS,
    currency: 'IDR',
    exchangeRate: '16000',
    coefficient: '10',
    shadePriceOverrides: { s101: MAX_PRICE },
  };

  const texts = listEstimateTexts({ project: createTestProject({ lengthMm: 3000 }), pricing });

  expect(texts).toContain(formatMoney('1499999999.85', 'IDR'));
});
