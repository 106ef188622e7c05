import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createTestProjectWithSink } from '../dev/fixtures/project';
import { createQuoteEntries, createTestQuote, createTestQuoteLine } from '../dev/fixtures/quote';
import { SAMPLE_COLLECTION } from '../dev/fixtures/sampleCollection';
import { createStorageEntries } from '../dev/fixtures/storageEntries';
import { DEFAULT_PRICING_SETTINGS } from '../src/domain/pricing';
import { createProjectFromTemplate, PROJECT_TEMPLATES } from '../src/domain/templates';
import { fillField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readAttachedPdf, readPdf } from './support/pdf';

const RECIPIENT = 'buyer@harbour.example';
const HOTEL_LINES = [
  { quantity: 40, design: { name: 'Standard room', lengthMm: 1219, depthMm: 559 } },
  {
    quantity: 6,
    design: {
      name: 'Suite',
      lengthMm: 1524,
      depthMm: 559,
      sinkCount: 2,
      sinkSpacingMm: 762,
      sinkLeftMm: 131,
    },
  },
  { quantity: 2, design: { name: 'Accessible room', lengthMm: 1219, depthMm: 533 } },
];

// Calculated from the price rules without the app. Stone is 5000/m², with a 100 mm back upstand at
// 800/m and a front edge at 1000/m. A sink costs 3200 + 600, and the coefficient is 1.35.
//   Standard    (4016.605 + 975.2 + 1219 + 3800) × 1.35 = 13,514.59, × 40 = 540,583.60
//   Suite       (5021.580 + 1219.2 + 1524 + 7600) × 1.35 = 20,742.45, × 6 = 124,454.70
//   Accessible  (3858.135 + 975.2 + 1219 + 3800) × 1.35 = 13,300.65, × 2 = 26,601.30
//   With delivery of 1,500.00 the subtotal is 693,139.60. Less 5% is 658,482.62, and 20% is added.
const EXPECTED_AMOUNTS = [
  ...['13,514.59', '540,583.60', '20,742.45', '124,454.70', '13,300.65', '26,601.30', '1,500.00'],
  ...['693,139.60', '34,656.98', '131,696.52', '790,179.14'],
];

async function saveField(page: Page, label: string, text: string): Promise<void> {
  await fillField(page, label, text);
  await pressButton(page, 'Save');
}

async function enterHotelQuote(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Quotes' }).click();
  await pressButton(page, 'Create a quote');
  await fillField(page, 'Client’s name', 'Harbour Hotel');
  await fillField(page, 'Email (optional)', RECIPIENT);
  await pressButton(page, 'Create quote');
  await pressButton(page, /^Add tops/);
  for (const { design } of HOTEL_LINES) {
    await page.getByRole('checkbox', { name: design.name }).click();
  }
  await pressButton(page, 'Add 3 lines');
  for (const [index, { quantity }] of HOTEL_LINES.entries()) {
    await fillField(page, `Quantity of line ${index + 1}`, String(quantity));
  }
  await pressButton(page, /^Add a service/);
  await pressButton(page, 'Delivery');
  await saveField(page, 'Price', '1500');
  await pressButton(page, /^Discount/);
  await saveField(page, 'Percentage', '5');
  await pressButton(page, /^Tax/);
  await saveField(page, 'Percentage', '20');
}

test('emails a 48-room hotel as one PDF with its totals and three drawings', async ({
  page,
  launchApp,
  server,
}) => {
  const projects = HOTEL_LINES.map(({ design }) =>
    createTestProjectWithSink({ id: design.name, upstandOn: true, ...design }),
  );
  const settings = { pricing: { ...DEFAULT_PRICING_SETTINGS, coefficient: '1.35' } };
  await launchApp({ storageEntries: createStorageEntries({ projects, settings }) });
  await enterHotelQuote(page);
  await pressButton(page, 'Send by email');

  await pressButton(page, 'Send');

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  const pdf = await readAttachedPdf(await server.takeEmail(RECIPIENT));
  const [scheduleText = '', ...drawingTexts] = pdf.pages.map(({ text }) => text);
  expect(scheduleText).toContain('Q-0001 · Revision 1');
  expect(scheduleText.match(/(?<=\$)[\d,]+\.\d\d/g)).toEqual(EXPECTED_AMOUNTS);
  expect(drawingTexts).toEqual([
    expect.stringMatching(/1219 × 559.*Quantity 40\b/s),
    expect.stringMatching(/1524 × 559.*Quantity 6\b/s),
    expect.stringMatching(/1219 × 533.*Quantity 2\b/s),
  ]);
  expect(pdf.text).not.toMatch(/coefficient|1\.35/i);
});

test('exports 100 furnished tops in 100 shades as a PDF under 5 MB with no extra page', async ({
  page,
  launchApp,
}) => {
  const templates = PROJECT_TEMPLATES.filter(template => template.sink);
  const projects = SAMPLE_COLLECTION.shades.slice(0, 100).map((shade, index) => ({
    ...createProjectFromTemplate(templates[index % templates.length]!, {
      id: shade.id,
      name: `Room ${index + 101}`,
      createdAt: '2027-01-10T09:00:00.000Z',
      collection: SAMPLE_COLLECTION,
    }),
    shadeId: shade.id,
  }));
  const quote = createTestQuote({ lines: projects.map(project => createTestQuoteLine(project)) });
  await launchApp({
    storageEntries: { ...createStorageEntries({ projects }), ...createQuoteEntries([quote]) },
  });
  await page.getByRole('radio', { name: 'Quotes' }).click();
  await pressButton(page, /^Harbour Hotel/);
  await pressButton(page, 'Export PDF');
  const download = page.waitForEvent('download', { timeout: 100_000 });

  await pressButton(page, 'Share PDF');

  const bytes = await readFile(await (await download).path());
  expect(bytes.length).toBeLessThan(5_000_000);
  const { pages } = await readPdf(bytes);
  expect(pages.map(({ text }) => text.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
  );
  expect(pages.filter(({ text }) => text.includes('TOP VIEW'))).toHaveLength(100);
});
