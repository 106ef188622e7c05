import type { Browser, Page } from '@playwright/test';
import path from 'node:path';
import { createDemoEntries, createExtremeEntries } from '../../dev/fixtures/demo';
import { openPreview } from '../../e2e/support/preview';
import { renderContactSheet, type SheetImage } from './contactSheet';
import { chooseOption, pressButtons } from './scenario';

const PAGE_IMAGE_WIDTH = 1190;

interface PdfScenario {
  name: string;
  storageEntries: Record<string, string>;
  openExportSheet(page: Page): Promise<void>;
}

const PDF_SCENARIOS: PdfScenario[] = [
  {
    name: 'project',
    storageEntries: createDemoEntries(),
    async openExportSheet(page) {
      await pressButtons(page, /^Hotel 2F,/, 'Drawing', 'Export PDF');
      await page.getByRole('switch', { name: 'Include the estimate' }).click();
    },
  },
  {
    name: 'project-extreme',
    storageEntries: createExtremeEntries(),
    async openExportSheet(page) {
      await pressButtons(page, /^Grand Hotel/, 'Drawing', 'Export PDF');
      await page.getByRole('switch', { name: 'Include the estimate' }).click();
    },
  },
  {
    name: 'quote',
    storageEntries: createDemoEntries(),
    async openExportSheet(page) {
      await chooseOption(page, 'Quotes');
      await pressButtons(page, /^Harbour/, 'Export PDF');
    },
  },
];

/** Exports each PDF from the app, and pictures the pages of the HTML that it was printed from. */
export async function renderPdfPages(
  browser: Browser,
  url: string,
  outputDirectory: string,
): Promise<void> {
  const images: SheetImage[] = [];
  for (const { name, storageEntries, openExportSheet } of PDF_SCENARIOS) {
    const contextOptions = { deviceScaleFactor: 2, locale: 'en-US' };
    const page = await openPreview(browser, { url, storageEntries, contextOptions });
    await openExportSheet(page);
    const [printRequest, download] = await Promise.all([
      page.waitForRequest('**/print'),
      page.waitForEvent('download'),
      pressButtons(page, 'Share PDF'),
    ]);
    await download.saveAs(path.join(outputDirectory, 'pdf', `${name}.pdf`));

    await page.goto('about:blank');
    await page.setViewportSize({ width: 1123, height: 794 });
    await page.setContent(printRequest.postDataJSON().html);
    for (const [index, pageElement] of (await page.locator('section').all()).entries()) {
      const label = `${name}.${index + 1}`;
      const filePath = path.join(outputDirectory, 'pdf', `${label}.png`);
      await pageElement.screenshot({ path: filePath });
      images.push({ label, filePath });
    }
    await page.close();
  }
  const sheetPath = path.join(outputDirectory, 'pdf-pages.png');
  await renderContactSheet(browser, images, PAGE_IMAGE_WIDTH, sheetPath);
}
