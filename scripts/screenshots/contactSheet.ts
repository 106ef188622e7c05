import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';

export interface SheetImage {
  label: string;
  filePath: string;
}

const SHEET_WIDTH = 2440;

/** Writes the labelled images, each `imageWidth` wide, as one picture. */
export async function renderContactSheet(
  browser: Browser,
  images: SheetImage[],
  imageWidth: number,
  outputPath: string,
): Promise<void> {
  const figures = images.map(({ label, filePath }) => {
    const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
    return `<figure><figcaption>${label}</figcaption><img src="${source}"></figure>`;
  });
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 1 } });
  await page.setContent(`<!doctype html>
    <style>
      body { display: flex; flex-wrap: wrap; gap: 12px; margin: 12px; background: #8c8578; }
      figure { margin: 0; color: white; font: 18px/28px sans-serif; }
      img { display: block; width: ${imageWidth}px; }
    </style>
    ${figures.join('')}`);
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
}
