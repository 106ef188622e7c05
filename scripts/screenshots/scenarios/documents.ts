import { createDemoEntries, createExtremeEntries } from '../../../dev/fixtures/demo';
import { fillField, openTab } from '../../../e2e/support/actions';
import { setOnline } from '../../../e2e/support/preview';
import {
  chooseOption,
  injectFault,
  pressButtons,
  scrollToText,
  waitForText,
  type Scenario,
} from '../scenario';

export const DOCUMENT_SCENARIOS: Scenario[] = [
  {
    name: 'drawing',
    storageEntries: createDemoEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Hotel 2F,/, /^Estimated total/);
      await captureState('estimate');
      await pressButtons(page, 'View drawing');
      await captureState('views');
      await pressButtons(page, 'Full screen');
      await captureState('full-screen');
      await chooseOption(page, 'PDF page');
      await captureState('pdf-page');
      await pressButtons(page, /^Close/, 'Export PDF');
      await captureState('export');
      await injectFault(page, { effect: 'fail', operations: ['pdfRenderer.renderPdf'] });
      await pressButtons(page, 'Share PDF');
      await captureState('export-failure');
    },
  },
  {
    name: 'drawing-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, captureState) {
      await pressButtons(page, /^Grand Hotel/, /^Estimated total/);
      await captureState('estimate');
      await scrollToText(page, 'Total');
      await captureState('estimate-end');
      await pressButtons(page, 'View drawing');
      await captureState('views');
      await scrollToText(page, 'Size');
      await captureState('tables');
      await pressButtons(page, 'Back', 'Back', /^Back from/, /^Lobby/, /^Estimated total/);
      await captureState('blocked-estimate');
      await pressButtons(page, 'Back', 'Drawing');
      await captureState('blocked-drawing');
    },
  },
  {
    name: 'send',
    storageEntries: createDemoEntries({ senderEmail: '' }),
    isOnline: false,
    async run(page, captureState) {
      await pressButtons(page, /^Hotel 2F,/, 'Drawing', 'Send by email');
      await captureState('form');
      await fillField(page, 'To', 'orders@workshop');
      await fillField(page, 'Note (optional)', 'Please confirm the lead time. '.repeat(18));
      await pressButtons(page, 'Send');
      await captureState('errors');
      await pressButtons(page, 'Back');
      await captureState('discard');
      await pressButtons(page, 'Keep editing');
      await fillField(page, 'To', 'orders@workshop.example');
      await fillField(page, 'Note (optional)', 'Please confirm the lead time.');
      await pressButtons(page, 'Send');
      await page.getByRole('heading', { name: 'Queued' }).waitFor();
      await captureState('queued');
      await pressButtons(page, /^Cancel the email/);
      await captureState('cancel');
      await pressButtons(page, 'Keep it');
      await page.evaluate(() => {
        const message = 'Too many emails. Try again in 12 minutes.';
        const { endpoint } = window.preview.services;
        endpoint.setMode('refuse', { match: 'POST /send', count: 1, status: 429, message });
        endpoint.setInitialSendStatus('queued');
      });
      await setOnline(page, true);
      await page.getByRole('heading', { name: 'Failed' }).waitFor();
      await captureState('failed');
      await pressButtons(page, 'Retry');
      await page.getByRole('heading', { name: 'Sending' }).waitFor();
      await captureState('sending');
      await page.evaluate(() => {
        window.preview.services.endpoint.sends[0]!.status = 'sent';
      });
      await page.getByRole('heading', { name: 'Sent', exact: true }).waitFor();
      await captureState('sent');
      await page.reload();
      await openTab(page, 'Settings');
      await pressButtons(page, /^Send history/);
      await waitForText(page, 'orders@workshop.example');
      await captureState('history');
    },
  },
];
