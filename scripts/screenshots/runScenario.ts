import type { Browser, Page } from '@playwright/test';
import path from 'node:path';
import { openPreview, type DEVICES } from '../../e2e/support/preview';
import type { Scenario } from './scenario';

/** Longer than the scene's delay before it redraws at a new size. */
const SETTLE_DURATION_MS = 400;

export type Device = keyof typeof DEVICES;
export type ColorScheme = 'light' | 'dark';

export interface Screenshot {
  label: string;
  colorScheme: ColorScheme;
  filePath: string;
}

export interface RunOptions {
  browser: Browser;
  url: string;
  device: Device;
  colorSchemes: ColorScheme[];
  outputDirectory: string;
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
}

/** Walks the scenario once on the device, and captures each state in every colour scheme. */
export async function runScenario(scenario: Scenario, options: RunOptions): Promise<Screenshot[]> {
  const { browser, url, device, outputDirectory } = options;
  const colorSchemes = [...options.colorSchemes];
  const screenshots: Screenshot[] = [];
  const page = await openPreview(browser, {
    ...scenario,
    url,
    device,
    contextOptions: { reducedMotion: 'reduce', locale: 'en-US' },
  });

  async function captureState(stateName: string): Promise<void> {
    const label = `${scenario.name}.${stateName.toLowerCase().replaceAll(' ', '-')}`;
    for (const colorScheme of colorSchemes) {
      const filePath = path.join(outputDirectory, `${device}-${colorScheme}`, `${label}.png`);
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: filePath });
      screenshots.push({ label, colorScheme, filePath });
    }
    // The next state starts in the current scheme, which saves one render of the whole app.
    colorSchemes.reverse();
  }

  try {
    await scenario.run(page, captureState);
  } finally {
    await page.close();
  }
  return screenshots;
}
