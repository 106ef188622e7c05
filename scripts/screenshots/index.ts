import type { Browser } from '@playwright/test';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { REPOSITORY_ROOT } from '../../dev/runner/server';
import { DEVICES, launchChromium } from '../../e2e/support/preview';
import { buildPreview, servePreview } from '../../e2e/support/previewServer';
import { renderContactSheet } from './contactSheet';
import { renderPdfPages } from './pdfPages';
import { runScenario, type Device, type Screenshot } from './runScenario';
import { SCENARIOS_BY_AREA } from './scenarios';
import { renderSceneSheet } from './sceneSheet';

const BUILD_NAME = 'screenshots';
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build', BUILD_NAME);
const MAX_IMAGE_WIDTH = 790;

const { values, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});
const devices = z.array(z.enum(Object.keys(DEVICES) as Device[])).parse(values.device);
const colorSchemes = z.array(z.enum(['light', 'dark'])).parse(values.scheme);

function matchesFilter(name: string): boolean {
  return nameFilters.length === 0 || nameFilters.some(filter => name.includes(filter));
}

async function renderDevice(browser: Browser, url: string, device: Device): Promise<void> {
  const options = { browser, url, device, colorSchemes, outputDirectory: OUTPUT_DIRECTORY };
  const imageWidth = Math.min(DEVICES[device].viewport.width, MAX_IMAGE_WIDTH);
  for (const [area, scenarios] of Object.entries(SCENARIOS_BY_AREA)) {
    const screenshots: Screenshot[] = [];
    for (const scenario of scenarios.filter(({ name }) => matchesFilter(`${area}/${name}`))) {
      try {
        screenshots.push(...(await runScenario(scenario, options)));
        console.log(`${area}/${scenario.name} on ${device}`);
      } catch (error) {
        console.error(`${area}/${scenario.name} failed on ${device}:`, error);
        process.exitCode = 1;
      }
    }
    for (const colorScheme of colorSchemes) {
      const images = screenshots.filter(screenshot => screenshot.colorScheme === colorScheme);
      if (images.length > 0) {
        const sheetPath = path.join(OUTPUT_DIRECTORY, `${area}-${device}-${colorScheme}.png`);
        await renderContactSheet(browser, images, imageWidth, sheetPath);
      }
    }
  }
}

async function renderScreenshots(): Promise<void> {
  buildPreview(BUILD_NAME);
  const browser = await launchChromium();
  const server = await servePreview(BUILD_NAME);
  try {
    await Promise.all(devices.map(device => renderDevice(browser, server.url, device)));
    if (matchesFilter('scenes')) {
      await renderSceneSheet(browser, OUTPUT_DIRECTORY);
    }
    if (matchesFilter('pdf-pages')) {
      await renderPdfPages(browser, server.url, OUTPUT_DIRECTORY);
    }
  } finally {
    server.stop();
    await browser.close();
  }
  console.log(`The contact sheets are in ${OUTPUT_DIRECTORY}`);
}

renderScreenshots().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
