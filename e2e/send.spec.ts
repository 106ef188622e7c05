import type { Page } from '@playwright/test';
import { createTestProject } from '../dev/fixtures/project';
import { createStorageEntries } from '../dev/fixtures/storageEntries';
import { fillField, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readAttachedPdf } from './support/pdf';
import { setOnline } from './support/preview';

const storageEntries = createStorageEntries({ projects: [createTestProject()] });

async function sendFromDesigner(page: Page, recipient: string): Promise<void> {
  await pressButton(page, 'Drawing');
  await pressButton(page, 'Send by email');
  await fillField(page, 'To', recipient);
  await pressButton(page, 'Send');
}

async function designHotelTop(page: Page): Promise<void> {
  await pressButton(page, 'Create');
  await fillField(page, 'Project name', 'Hotel 2F');
  await pressButton(page, 'Create project');
  await fillField(page, 'Length', '1350');
  await fillField(page, 'Depth', '520');
  await openTab(page, 'Shade');
  await pressButton(page, 'All shades');
  await page.getByRole('searchbox').fill('ac412');
  await page.getByRole('radio', { name: /Calacatta Mist/ }).click();
  await openTab(page, 'Sink');
  await page.getByRole('radio', { name: /^Linea 50/ }).click();
  await fillField(page, 'From left edge', '300');
}

test('a new design arrives by email with its dimensions, offsets, shade code and total', async ({
  page,
  launchApp,
  server,
}) => {
  await launchApp();
  await designHotelTop(page);
  // 0.702 m² × 7400 + 1.35 m × 1000 + 3200 + 600
  await expect(page.getByRole('button', { name: /^Estimated total .*10,344\.80$/ })).toBeVisible();

  await sendFromDesigner(page, 'guest@hotel.example');

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  const { text } = await readAttachedPdf(await server.takeEmail('guest@hotel.example'));
  for (const expectedText of [
    'Hotel 2F',
    '1350 × 520 × 20 mm',
    'Left 300, right 550 mm',
    'AC-412',
    '10,344.80',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('acceptance check 11: an offline send is queued, and is delivered on reconnecting', async ({
  page,
  launchApp,
  server,
}) => {
  await launchApp({ storageEntries, isOnline: false });
  await pressButton(page, /^Hotel 2F/);
  await sendFromDesigner(page, 'offline@hotel.example');
  await expect(page.getByRole('heading', { name: 'Queued' })).toBeVisible();

  await setOnline(page, true);

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  expect((await server.takeEmail('offline@hotel.example')).subject).toContain('Hotel 2F');
});

test('an address that the mail server refuses ends as failed, with Retry', async ({
  page,
  launchApp,
}) => {
  await launchApp({ storageEntries });
  await pressButton(page, /^Hotel 2F/);

  await sendFromDesigner(page, 'refused@hotel.example');

  await expect(page.getByRole('heading', { name: 'Failed' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Retry/ })).toBeVisible();
});
