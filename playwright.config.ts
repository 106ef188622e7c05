import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/chromium.mts';
import { DEVICES } from './e2e/support/preview';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/e2e/results',
  // Each worker starts a whole server stack.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: DEVICES.phone.viewport,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
