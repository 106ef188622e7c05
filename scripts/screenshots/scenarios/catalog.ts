import { createDemoEntries, createExtremeEntries } from '../../../dev/fixtures/demo';
import { createTestProject } from '../../../dev/fixtures/project';
import { createStorageEntries } from '../../../dev/fixtures/storageEntries';
import { openTab } from '../../../e2e/support/actions';
import { setOnline } from '../../../e2e/support/preview';
import {
  chooseOption,
  enterSearch,
  injectFault,
  pressButtons,
  waitForText,
  type Scenario,
} from '../scenario';

export const CATALOG_SCENARIOS: Scenario[] = [
  {
    name: 'catalog',
    async run(page, capture) {
      await openTab(page, 'Catalog');
      await capture('grid');
      await pressButtons(page, /^Verde Alpi/);
      await capture('detail');
      await pressButtons(page, 'Close');
      await enterSearch(page, 'zzz');
      await capture('no-results');
      await pressButtons(page, 'Clear search');
      await chooseOption(page, 'Favourites');
      await capture('no-favourites');
      await chooseOption(page, 'All');
      await setOnline(page, false);
      await capture('offline');
    },
  },
  {
    name: 'catalog-update',
    storageEntries: createStorageEntries({ projects: [createTestProject()] }),
    beforeStart: page =>
      page.evaluate(() => window.preview.services.endpoint.publishSecondVersion()),
    async run(page, capture) {
      await openTab(page, 'Catalog');
      await capture('available');
      await injectFault(page, { effect: 'fail', operations: ['files.move'], count: 1 });
      await pressButtons(page, 'Update collection');
      await waitForText(page, 'Update failed');
      await capture('failed');
      await pressButtons(page, 'Update collection');
      await waitForText(page, 'Updated to');
      await capture('updated');
      await pressButtons(page, 'Details');
      await capture('changes');
      await pressButtons(page, 'Close');
      await openTab(page, 'Projects');
      await capture('discontinued');
    },
  },
  {
    name: 'catalog-download',
    beforeStart: page =>
      page.evaluate(() => window.preview.services.endpoint.publishSecondVersion()),
    async run(page, capture) {
      await openTab(page, 'Catalog');
      await injectFault(page, { effect: 'hang', operations: ['files.download'] });
      await pressButtons(page, 'Update collection');
      await capture('progress');
    },
  },
  {
    name: 'compare',
    storageEntries: createDemoEntries(),
    async run(page, capture) {
      await pressButtons(page, /^Hotel 2F,/);
      await openTab(page, 'Shade');
      await pressButtons(page, 'All shades');
      await capture('picker');
      await pressButtons(page, 'Back', 'Compare shades');
      await capture('shades');
      await pressButtons(page, 'Add or change shades');
      await capture('choice');
    },
  },
  {
    name: 'compare-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, capture) {
      await pressButtons(page, /^Grand Hotel/);
      await openTab(page, 'Shade');
      await pressButtons(page, 'All shades');
      await capture('picker');
      await pressButtons(page, 'Back', 'Compare shades');
      await capture('shades');
    },
  },
];
