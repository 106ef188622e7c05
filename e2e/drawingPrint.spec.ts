import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import fc from 'fast-check';
import { printPage } from '../dev/chromium.mts';
import {
  createCrowdedDocumentOptions,
  createDocumentOptions,
  createDocumentOptionsArbitrary,
} from '../dev/fixtures/drawings';
import { createTestProjectWithSink } from '../dev/fixtures/project';
import { listLayoutFaults, type TextBox } from '../dev/testing/drawingLayout';
import {
  buildDocumentHtml,
  buildProjectDocument,
  getPrintableBox,
  listImageReferences,
  PAPERS,
  type PrintDocument,
} from '../src/domain/documents';
import { getAssetPath } from '../src/domain/svg';
import { readPdf } from './support/pdf';

/** A terrazzo swatch, which is among the largest files of the sample collection. */
const SWATCH_PATH = 'collection/images/ac-519.jpg';
const PHONE_FONT_WIDTH_FACTOR = 1.15;

async function loadDocument(page: Page, printDocument: PrintDocument): Promise<void> {
  const dataUris = listImageReferences(printDocument).map(reference => {
    const assetPath = getAssetPath(reference);
    const base64 = readFileSync(assetPath ? `assets/${assetPath}` : SWATCH_PATH, 'base64');
    return [reference, `data:image/jpeg;base64,${base64}`] as const;
  });
  await page.setContent(buildDocumentHtml(printDocument, new Map(dataUris)));
}

async function printPdf(page: Page, printDocument: PrintDocument): Promise<Buffer> {
  const { widthPt, heightPt } = PAPERS[printDocument.paperSize];
  await loadDocument(page, printDocument);
  return printPage(page, widthPt, heightPt);
}

/** Returns each page's text boxes in points, widened away from their anchors. */
function measureTextBoxes(page: Page): Promise<TextBox[][]> {
  return page.locator('section > svg').evaluateAll(
    (sheets: SVGSVGElement[], factor) =>
      sheets.map(sheet =>
        [...sheet.querySelectorAll('text')].map(text => {
          const box = text.getBBox();
          const anchorX = Number(text.getAttribute('x'));
          const toSheet = sheet.getScreenCTM()!.inverse().multiply(text.getScreenCTM()!);
          const [start, end] = [0, 1].map(corner =>
            new DOMPoint(
              anchorX + (box.x + corner * box.width - anchorX) * factor,
              box.y + corner * box.height,
            ).matrixTransform(toSheet),
          ) as [DOMPoint, DOMPoint];
          return {
            text: text.textContent,
            x: Math.min(start.x, end.x),
            y: Math.min(start.y, end.y),
            width: Math.abs(end.x - start.x),
            height: Math.abs(end.y - start.y),
          };
        }),
      ),
    PHONE_FONT_WIDTH_FACTOR,
  );
}

test("Chromium's text boxes, widened by 15%, neither overlap nor leave the sheet", async ({
  page,
}) => {
  const samples = fc.sample(createDocumentOptionsArbitrary(), { seed: 5, numRuns: 40 });

  for (const options of [createCrowdedDocumentOptions(), ...samples]) {
    await loadDocument(page, buildProjectDocument({ ...options, includeEstimate: true }));

    const faults = (await measureTextBoxes(page)).map(boxes =>
      listLayoutFaults(boxes, getPrintableBox(options.paperSize)),
    );
    expect(faults, JSON.stringify(options.project)).toEqual([[], []]);
  }
});

test('a PDF without the estimate is one page with selectable text and no price', async ({
  page,
}) => {
  const pdf = await readPdf(await printPdf(page, buildProjectDocument(createDocumentOptions())));

  expect(pdf.pages).toHaveLength(1);
  expect(pdf.text).toContain('1200 × 500 × 20 mm');
  expect(pdf.text).not.toMatch(/\$|Total/);
});

for (const [paperSize, widthPt, heightPt] of [
  ['a4', 842, 595],
  ['letter', 792, 612],
] as const) {
  test(`thirty ${paperSize} pages print as exactly thirty`, async ({ page }) => {
    const { pages } = buildProjectDocument(createDocumentOptions({ paperSize }));
    const printDocument = { title: 'Hotel', paperSize, pages: Array(30).fill(pages[0]) };

    const pdf = await readPdf(await printPdf(page, printDocument));

    expect(pdf.pages).toMatchObject(
      Array(30).fill({ widthPt, heightPt, text: expect.stringContaining('TOP VIEW') }),
    );
  });
}

for (const [engine, pixelsPerPoint] of [
  ['WebKit', 1.25],
  ['Chromium', 4 / 3],
] as const) {
  test(`a 1200 mm top is 120 mm long at the page width that ${engine} lays out`, async ({
    page,
  }) => {
    const width = Math.round(842 * pixelsPerPoint);
    await page.setViewportSize({ width, height: Math.floor(595 * pixelsPerPoint) });
    await loadDocument(page, buildProjectDocument(createDocumentOptions()));

    const line = page.locator('g:has(> text:text-is("1200")) > line');
    const lengthPx = await line.evaluate(element => element.getBoundingClientRect().width);

    expect((lengthPx / width) * 297).toBeCloseTo(120, 1);
  });
}

for (const name of ['Ванная №2', '北京酒店', `<b>Tom & "Jerry's"`]) {
  test(`the name ${name} prints as typed`, async ({ page }) => {
    const options = createDocumentOptions({ project: createTestProjectWithSink({ name }) });

    const pdf = await readPdf(await printPdf(page, buildProjectDocument(options)));

    expect(pdf.text.replaceAll('\n', ' ')).toContain(name);
  });
}

test('the fullest sheet with its estimate is under 500 KB', async ({ page }) => {
  const options = { ...createCrowdedDocumentOptions(), includeEstimate: true };

  const pdf = await printPdf(page, buildProjectDocument(options));

  expect(pdf.length).toBeLessThan(500_000);
});
