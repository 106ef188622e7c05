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
    async run(page, captureState) {
      await openTab(page, 'Catalog');
      await captureState('grid');
      await pressButtons(page, /^Verde Alpi/);
      await captureState('detail');
      await pressButtons(page, 'Close');
      await enterSearch(page, 'zzz');
      await captureState('no-results');
      await pressButtons(page, 'Clear search');
      await chooseOption(page, 'Favourites');
      await captureState('no-favourites');
      await chooseOption(page, 'All');
      await setOnline(page, false);
      await captureState('offline');
    },
  },
  {
    name: 'catalog-update',
    storageEntries: createStorageEntries({ projects: [createTestProject()] }),
    beforeStart: page =>
      page.evaluate(() => window.preview.services.endpoint.publishSecondVersion()),
    async run(page, captureState) {
      await openTab(page, 'Catalog');
      await captureState('available');
      await injectFault(page, { effect: 'fail', operations: ['files.move'], count: 1 });
      await pressButtons(page, 'Update collection');
      await waitForText(page, 'Update failed');
      await captureState('failed');
      await pressButtons(page, 'Update collection');
      await waitForText(page, 'Updated to');
      await captureState('updated');
      await pressButtons(page, 'Details');
      await captureState('changes');
      await pressButtons(page, 'Close');
      await openTab(page, 'Projects');
      await captureState('discontinued');
    },
  },
  {
    name: 'catalog-download',
    beforeStart: page =>
      page.evaluate(() => window.preview.services.endpoint.publishSecondVersion()),
    async run(page, captureState) {
      await openTab(page, 'Catalog');
      await injectFault(page, { effect: 'hang', operations: ['files.download'] });
      await pressButtons(page, 'Update collection');
      await captureState('progress');
    },
  },
  {
    name: 'compare',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Hotel 2F,/);
      await openTab(page, 'Shade');
      await pressButtons(page, 'All shades');
      await captureState('picker');
      await pressButtons(page, 'Back', 'Compare shades');
      await captureState('shades');
      await pressButtons(page, 'Add or change shades');
      await captureState('choice');
    },
  },
  {
    name: 'compare-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Grand Hotel/);
      await openTab(page, 'Shade');
      await pressButtons(page, 'All shades');
      await captureState('picker');
      await pressButtons(page, 'Back', 'Compare shades');
      await captureState('shades');
    },
  },
];
