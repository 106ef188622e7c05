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
    async run(page, capture) {
      await chooseOption(page, 'Quotes');
      await capture('list');
      await pressButtons(page, 'New', 'Create quote');
      await capture('name-missing');
      await pressButtons(page, 'Close', /^Atrium/);
      await capture('no-lines');
      await pressButtons(page, 'Quote options', 'Delete');
      await capture('delete');
      await pressButtons(page, 'Cancel', 'Back', /^Harbour/);
      await capture('editor');
      await scrollToText(page, 'Pricing');
      await capture('totals');
      for (const [stateName, buttonName] of Object.entries(SHEET_BUTTONS)) {
        await pressButtons(page, buttonName);
        await capture(stateName);
        await pressButtons(page, 'Close');
      }
      await pressButtons(page, 'Send by email');
      await capture('send');
      await pressButtons(page, 'Back', /^Revision 1/);
      await capture('revision');
      await pressButtons(page, /^Line 2/);
      await capture('issued-drawing');
    },
  },
  {
    name: 'quotes-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, capture) {
      await chooseOption(page, 'Quotes');
      await capture('list');
      await pressButtons(page, /^Grand Metropolitan/);
      await capture('price-changed');
      await scrollToText(page, 'Pricing');
      await capture('totals');
      await pressButtons(page, 'Back', /^Mrs Okafor/);
      await capture('blocked');
    },
  },
];
