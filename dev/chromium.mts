import { chromium, type Browser, type LaunchOptions, type Page } from '@playwright/test';
import which from 'which';

const POINTS_PER_INCH = 72;
const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Finds the system's browser: the one in `CHROMIUM_PATH`, or the first usual one installed. */
export function findChromiumPath(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const path = names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

export function launchChromium(options: LaunchOptions = {}): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), ...options });
}

export function printPage(page: Page, widthPt: number, heightPt: number): Promise<Buffer> {
  return page.pdf({
    width: `${widthPt / POINTS_PER_INCH}in`,
    height: `${heightPt / POINTS_PER_INCH}in`,
  });
}
