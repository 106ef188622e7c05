import { createTestProject } from '../dev/fixtures/project';
import { createStorageEntries } from '../dev/fixtures/storageEntries';
import { DEFAULT_PRICING_SETTINGS } from '../src/domain/pricing';
import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 12: a project keeps a shade that the maker removed, and its override', async ({
  page,
  launchApp,
  server,
}) => {
  const projects = [createTestProject({ shadeId: 's322' })];
  const settings = {
    pricing: { ...DEFAULT_PRICING_SETTINGS, shadePriceOverrides: { s322: '6000' } },
  };
  const version = await server.publishCollection(csvText => csvText.replace(/^s322,.*\n/m, ''));
  await launchApp({ storageEntries: createStorageEntries({ projects, settings }) });
  await openTab(page, 'Catalog');

  await pressButton(page, /^Update collection/);

  await expect(page.getByText(new RegExp(`^Version ${version} `))).toBeVisible();
  await openTab(page, 'Projects');
  await expect(page.getByText('Shade discontinued')).toBeVisible();
  await expect(page.getByText(/4,800\.00/)).toBeVisible();
});
