import { test as baseTest } from '@playwright/test';
import { E2E_BUILD_NAME } from './globalSetup';
import { type AppOptions, startApp } from './preview';
import { servePreview } from './previewServer';
import { type ServerStack, startServerStack } from './serverStack';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** Starts a fresh install of the app in `page`, against the real server. */
  launchApp(options?: AppOptions): Promise<void>;
}

interface WorkerFixtures {
  server: ServerStack;
  previewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // Playwright reads a fixture's dependencies from this pattern, so it must be present.
    async ({}, provide) => {
      const server = await startServerStack();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  previewUrl: [
    async ({ server }, provide) => {
      const preview = await servePreview(E2E_BUILD_NAME, server.apiUrl);
      await provide(preview.url);
      preview.stop();
    },
    { scope: 'worker' },
  ],
  launchApp: async ({ page, previewUrl }, provide) => {
    await provide(options => startApp(page, previewUrl, { endpoint: 'real', ...options }));
  },
});
