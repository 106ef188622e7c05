import { createDemoEntries, createExtremeEntries } from '../../../dev/fixtures/demo';
import { fillField, openTab } from '../../../e2e/support/actions';
import { chooseOption, pressButtons, scrollToText, type Scenario } from '../scenario';

export const DESIGNER_SCENARIOS: Scenario[] = [
  {
    name: 'designer-tabs',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Hotel 2F,/);
      for (const tab of ['Size', 'Edge', 'Upstand', 'Shade', 'Sink', 'Room', 'Items']) {
        await openTab(page, tab);
        await captureState(tab);
      }
      await chooseOption(page, 'Cabinet');
      await captureState('cabinet');
      await pressButtons(page, 'Full screen');
      await captureState('full-screen');
      await pressButtons(page, 'Close full screen');
      await openTab(page, 'Size');
      await pressButtons(page, 'Size from the opening');
      await captureState('opening');
    },
  },
  {
    name: 'designer-sink',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Hotel 2F,/);
      await openTab(page, 'Sink');
      await fillField(page, 'From left edge', '680');
      await page.keyboard.press('Enter');
      await captureState('clamped-offset');
      await pressButtons(page, 'Centre', 'More');
      await scrollToText(page, 'More');
      await captureState('more');
      await chooseOption(page, 'Vessel');
      await captureState('other-mount');
      await pressButtons(page, 'Close', 'Add your own sink');
      await captureState('own-sink');
      await pressButtons(page, 'Save sink');
      await captureState('own-sink-errors');
    },
  },
  {
    name: 'designer-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Grand Hotel/);
      await page.getByRole('textbox', { name: 'Depth' }).focus();
      await captureState('fraction-keys');
      for (const tab of ['Edge', 'Shade', 'Sink']) {
        await openTab(page, tab);
        await captureState(tab);
      }
      await pressButtons(page, /warnings$/);
      await captureState('warnings');
      await pressButtons(page, 'Close', /^Back from/, /^Lobby/);
      await openTab(page, 'Sink');
      await captureState('blocked');
    },
  },
];
