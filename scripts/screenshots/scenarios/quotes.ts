import { createDemoEntries, createExtremeEntries } from '../../../dev/fixtures/demo';
import { chooseOption, pressButtons, scrollToText, type Scenario } from '../scenario';

const SHEET_BUTTONS = {
  client: 'Edit client and job',
  'add-tops': 'Add tops',
  line: 'Edit line 1',
  service: /^Add a service/,
  discount: /^Discount/,
  expiry: /^Valid until/,
  export: 'Export PDF',
  menu: 'Quote options',
};

export const QUOTE_SCENARIOS: Scenario[] = [
  {
    name: 'quotes',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await chooseOption(page, 'Quotes');
      await captureState('list');
      await pressButtons(page, 'New', 'Create quote');
      await captureState('name-missing');
      await pressButtons(page, 'Close', /^Atrium/);
      await captureState('no-lines');
      await pressButtons(page, 'Quote options', 'Delete');
      await captureState('delete');
      await pressButtons(page, 'Cancel', 'Back', /^Harbour/);
      await captureState('editor');
      await scrollToText(page, 'Pricing');
      await captureState('totals');
      for (const [stateName, buttonName] of Object.entries(SHEET_BUTTONS)) {
        await pressButtons(page, buttonName);
        await captureState(stateName);
        await pressButtons(page, 'Close');
      }
      await pressButtons(page, 'Send by email');
      await captureState('send');
      await pressButtons(page, 'Back', /^Revision 1/);
      await captureState('revision');
      await pressButtons(page, /^Line 2/);
      await captureState('issued-drawing');
    },
  },
  {
    name: 'quotes-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, captureState) {
      await chooseOption(page, 'Quotes');
      await captureState('list');
      await pressButtons(page, /^Grand Metropolitan/);
      await captureState('price-changed');
      await scrollToText(page, 'Pricing');
      await captureState('totals');
      await pressButtons(page, 'Back', /^Mrs Okafor/);
      await captureState('blocked');
    },
  },
];
