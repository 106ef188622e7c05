import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

export { launchChromium } from '../../dev/chromium.mts';

export const DEVICES = {
  smallPhone: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export interface AppOptions {
  /** `fake` runs in the page. `real` is the server that the preview proxies. */
  endpoint?: 'fake' | 'real';
  storageEntries?: Record<string, string>;
  isOnline?: boolean;
  /** Runs when `window.preview.services` exists and the app has not started. */
  beforeStart?(page: Page): Promise<unknown>;
}

interface PreviewOptions extends AppOptions {
  url: string;
  device?: keyof typeof DEVICES;
  colorScheme?: 'light' | 'dark';
  hasSafeAreaInsets?: boolean;
  contextOptions?: BrowserContextOptions;
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(value => window.preview.services.connectivity.setOnline(value), isOnline);
}

/** Loads the preview at `url`, seeds it and starts the app. `page.reload()` restarts the app. */
export async function startApp(page: Page, url: string, options: AppOptions = {}): Promise<void> {
  const { endpoint = 'fake', storageEntries = {}, isOnline = true, beforeStart } = options;
  await page.goto(`${url}/?endpoint=${endpoint}&paused`);
  await page.waitForFunction(() => 'preview' in window);
  await page.evaluate(entries => window.preview.services.storage.setMany(entries), storageEntries);
  await setOnline(page, isOnline);
  await beforeStart?.(page);
  await page.evaluate(() => window.preview.startApp());
}

/** Starts the app as a fresh install in a new browser context, which `page.close()` discards. */
export async function openPreview(browser: Browser, options: PreviewOptions): Promise<Page> {
  const { url, device = 'phone', colorScheme, hasSafeAreaInsets = true, contextOptions } = options;
  const { viewport, insets } = DEVICES[device];
  const page = await browser.newPage({ viewport, colorScheme, locale: 'en-GB', ...contextOptions });
  page.on('pageerror', error => console.error(error));
  if (hasSafeAreaInsets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  await startApp(page, url, options);
  return page;
}
