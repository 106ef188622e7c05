import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createTestProjectWithSink, editTestProject } from '../dev/fixtures/project';
import { createStorageEntries } from '../dev/fixtures/storageEntries';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';
import { DEVICES } from './support/preview';

test.use({ viewport: DEVICES.smallPhone.viewport, hasTouch: true });

test.beforeEach(async ({ page, launchApp }) => {
  const project = editTestProject(createTestProjectWithSink({ lengthMm: 3000 }), [
    { type: 'setSinkCount', count: 4 },
  ]);
  const storageEntries = createStorageEntries({
    projects: [project],
    settings: { displayUnit: 'in' },
  });
  await launchApp({ storageEntries });
  await pressButton(page, /^Hotel 2F,/);
  await pressButton(page, 'Drawing');
});

function measureSmallestFontSize(page: Page): Promise<number> {
  return page.getByRole('img', { name: /^Top view/ }).evaluate(view =>
    Math.min(
      ...[...view.querySelectorAll('text')].map(text => {
        const { a, b } = text.getScreenCTM()!;
        return parseFloat(getComputedStyle(text).fontSize) * Math.hypot(a, b);
      }),
    ),
  );
}

async function pinchApart(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 120; distance += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({ id, x: 180 + sign * distance, y: 200 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the longest top has text of at least 10 pt on a small phone', async ({ page }) => {
  expect(await measureSmallestFontSize(page)).toBeGreaterThanOrEqual(10);
});

test('a pinch enlarges the drawing', async ({ page }) => {
  const initialSize = await measureSmallestFontSize(page);

  await pinchApart(page);

  await expect.poll(() => measureSmallestFontSize(page)).toBeGreaterThan(2 * initialSize);
});

test('Export PDF shares the drawing and the estimate under the name of the project', async ({
  page,
}) => {
  await pressButton(page, 'Export PDF');
  await page.getByRole('switch', { name: 'Include the estimate' }).click();
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'Share PDF');

  const download = await downloadPromise;
  const { pages } = await readPdf(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('Hotel 2F.pdf');
  expect(pages.map(({ text }) => text)).toEqual([
    expect.stringContaining('118 1/8" [3000]'),
    expect.stringContaining('Sample prices'),
  ]);
});
