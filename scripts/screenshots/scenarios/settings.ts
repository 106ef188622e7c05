import type { Page } from '@playwright/test';
import { createBackupText } from '../../../dev/fixtures/backup';
import { createDemoEntries, createExtremeEntries } from '../../../dev/fixtures/demo';
import { createTestProject } from '../../../dev/fixtures/project';
import { createTestQuote } from '../../../dev/fixtures/quote';
import { fillField, openTab } from '../../../e2e/support/actions';
import { chooseOption, pressButtons, scrollToText, type Scenario } from '../scenario';

async function chooseBackup(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose a backup');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings-prices',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await openTab(page, 'Settings');
      await captureState('list');
      await pressButtons(page, /^Coefficient/);
      await fillField(page, 'Multiply every total by', '12');
      await pressButtons(page, 'Save');
      await captureState('coefficient-error');
      await pressButtons(page, 'Close', /^Discard/, /^Processing prices/);
      await captureState('processing');
      await pressButtons(page, 'Back', /^Shade prices/);
      await captureState('shades');
      await pressButtons(page, /^Alpine White/);
      await captureState('override');
      await pressButtons(page, 'Close', 'Back', /^Currency/);
      await chooseOption(page, 'EUR');
      await fillField(page, 'Exchange rate', '0.92');
      await captureState('currency');
      await pressButtons(page, 'Save', /^Currency/);
      await fillField(page, 'Exchange rate', '0.95');
      await pressButtons(page, 'Save');
      await captureState('conversion');
      await pressButtons(page, /^Keep my/, 'Reset to defaults');
      await captureState('reset');
    },
  },
  {
    name: 'settings-details',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await openTab(page, 'Settings');
      await scrollToText(page, 'About');
      await captureState('list-end');
      for (const title of ['Name and email', 'Company details', 'Tax and terms', 'About']) {
        await pressButtons(page, new RegExp(`^${title}`));
        await captureState(title);
        await pressButtons(page, 'Back');
      }
      await pressButtons(page, /^Backup and restore/);
      await chooseBackup(page, 'Not a backup');
      await captureState('backup-error');
      const data = { projects: [createTestProject()], quotes: [createTestQuote({ id: 'new' })] };
      await chooseBackup(page, createBackupText(data));
      await captureState('restore');
      await pressButtons(page, 'Restore');
      await captureState('restored');
    },
  },
  {
    name: 'settings-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, captureState) {
      await openTab(page, 'Settings');
      await captureState('list');
      await pressButtons(page, /^Processing prices/);
      await captureState('processing');
      await pressButtons(page, 'Back', /^Shade prices/);
      await captureState('shades');
    },
  },
  {
    name: 'client-view',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await openTab(page, 'Settings');
      await page.getByRole('switch', { name: 'Client view' }).click();
      await captureState('settings');
      await openTab(page, 'Projects');
      await pressButtons(page, /^Hotel 2F,/, /^Estimated total/);
      await captureState('estimate');
    },
  },
];
