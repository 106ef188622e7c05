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
    async run(page, captureState) {
      await page.getByRole('progressbar').waitFor();
      await captureState('spinner');
    },
  },
  {
    name: 'launch-failure',
    beforeStart: page => injectFault(page, { effect: 'fail', operations: ['storage.getAllKeys'] }),
    async run(page, captureState) {
      await waitForText(page, 'Vanitone could not open');
      await captureState('message');
    },
  },
  {
    name: 'first-use',
    async run(page, captureState) {
      await waitForText(page, 'No projects yet');
      await captureState('no-projects');
      await chooseOption(page, 'Quotes');
      await captureState('no-quotes');
      await openTab(page, 'Settings');
      await pressButtons(page, /^Send history/);
      await captureState('no-sends');
      await pressButtons(page, 'Go to Projects');
      await chooseOption(page, 'Projects');
      await pressButtons(page, 'Create');
      await captureState('new-project');
      await pressButtons(page, 'Create project');
      await captureState('name-missing');
      await fillField(page, 'Project name', 'En suite');
      await pressButtons(page, 'Create project');
      await waitForText(page, 'Estimated total');
      await captureState('top-only');
      await openTab(page, 'Sink');
      await captureState('no-sink');
      await injectFault(page, { effect: 'fail' });
      await chooseOption(page, /^Linea 50/);
      await waitForText(page, 'Changes not saved yet');
      await captureState('write-failure');
    },
  },
  {
    name: 'projects',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await waitForText(page, 'Hotel 2F');
      await captureState('list');
      await pressButtons(page, 'Options for Hotel 2F');
      await captureState('menu');
      for (const action of ['Duplicate', 'Rename', 'Add to quote']) {
        await pressButtons(page, action);
        await captureState(action);
        await pressButtons(page, 'Close', 'Options for Hotel 2F');
      }
      await pressButtons(page, 'Delete');
      await captureState('delete');
      await pressButtons(page, 'Cancel');
      await enterSearch(page, 'zzz');
      await captureState('no-results');
    },
  },
  {
    name: 'projects-extreme',
    storageEntries: { ...createExtremeEntries(), 'project:damaged': '{' },
    async run(page, captureState) {
      await waitForText(page, 'Could not open');
      await captureState('unreadable-record');
      await pressButtons(page, 'Dismiss');
      await enterSearch(page, 'lobby');
      await captureState('blocked');
      await pressButtons(page, 'Clear search', /^Options for Grand/, 'Delete');
      await captureState('delete');
    },
  },
];
