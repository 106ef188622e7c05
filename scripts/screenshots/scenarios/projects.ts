import { createDemoEntries, createExtremeEntries } from '../../../dev/fixtures/demo';
import { fillField, openTab } from '../../../e2e/support/actions';
import {
  chooseOption,
  enterSearch,
  injectFault,
  pressButtons,
  waitForText,
  type Scenario,
} from '../scenario';

export const PROJECT_SCENARIOS: Scenario[] = [
  {
    name: 'launch-loading',
    beforeStart: page => injectFault(page, { effect: 'hang', operations: ['storage.getAllKeys'] }),
    async run(page, capture) {
      await page.getByRole('progressbar').waitFor();
      await capture('spinner');
    },
  },
  {
    name: 'launch-failure',
    beforeStart: page => injectFault(page, { effect: 'fail', operations: ['storage.getAllKeys'] }),
    async run(page, capture) {
      await waitForText(page, 'Vanitone could not open');
      await capture('message');
    },
  },
  {
    name: 'first-use',
    async run(page, capture) {
      await waitForText(page, 'No projects yet');
      await capture('no-projects');
      await chooseOption(page, 'Quotes');
      await capture('no-quotes');
      await openTab(page, 'Settings');
      await pressButtons(page, /^Send history/);
      await capture('no-sends');
      await pressButtons(page, 'Go to Projects');
      await chooseOption(page, 'Projects');
      await pressButtons(page, 'Create');
      await capture('new-project');
      await pressButtons(page, 'Create project');
      await capture('name-missing');
      await fillField(page, 'Project name', 'En suite');
      await pressButtons(page, 'Create project');
      await waitForText(page, 'Estimated total');
      await capture('top-only');
      await openTab(page, 'Sink');
      await capture('no-sink');
      await injectFault(page, { effect: 'fail' });
      await chooseOption(page, /^Linea 50/);
      await waitForText(page, 'Changes not saved yet');
      await capture('write-failure');
    },
  },
  {
    name: 'projects',
    storageEntries: createDemoEntries(),
    async run(page, capture) {
      await waitForText(page, 'Hotel 2F');
      await capture('list');
      await pressButtons(page, 'Options for Hotel 2F');
      await capture('menu');
      for (const action of ['Duplicate', 'Rename', 'Add to quote']) {
        await pressButtons(page, action);
        await capture(action);
        await pressButtons(page, 'Close', 'Options for Hotel 2F');
      }
      await pressButtons(page, 'Delete');
      await capture('delete');
      await pressButtons(page, 'Cancel');
      await enterSearch(page, 'zzz');
      await capture('no-results');
    },
  },
  {
    name: 'projects-extreme',
    storageEntries: { ...createExtremeEntries(), 'project:damaged': '{' },
    async run(page, capture) {
      await waitForText(page, 'Could not open');
      await capture('unreadable-record');
      await pressButtons(page, 'Dismiss');
      await enterSearch(page, 'lobby');
      await capture('blocked');
      await pressButtons(page, 'Clear search', /^Options for Grand/, 'Delete');
      await capture('delete');
    },
  },
];
