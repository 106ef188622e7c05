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
    async run(page, capture) {
      await pressButtons(page, /^Hotel 2F,/, /^Estimated total/);
      await capture('estimate');
      await pressButtons(page, 'View drawing');
      await capture('views');
      await pressButtons(page, 'Full screen');
      await capture('full-screen');
      await chooseOption(page, 'PDF page');
      await capture('pdf-page');
      await pressButtons(page, /^Close/, 'Export PDF');
      await capture('export');
      await injectFault(page, { effect: 'fail', operations: ['pdfRenderer.renderPdf'] });
      await pressButtons(page, 'Share PDF');
      await capture('export-failure');
    },
  },
  {
    name: 'drawing-extreme',
    storageEntries: createExtremeEntries(),
    async run(page, capture) {
      await pressButtons(page, /^Grand Hotel/, /^Estimated total/);
      await capture('estimate');
      await scrollToText(page, 'Total');
      await capture('estimate-end');
      await pressButtons(page, 'View drawing');
      await capture('views');
      await scrollToText(page, 'Size');
      await capture('tables');
      await pressButtons(page, 'Back', 'Back', /^Back from/, /^Lobby/, /^Estimated total/);
      await capture('blocked-estimate');
      await pressButtons(page, 'Back', 'Drawing');
      await capture('blocked-drawing');
    },
  },
  {
    name: 'send',
    storageEntries: createDemoEntries({ senderEmail: '' }),
    isOnline: false,
    async run(page, capture) {
      await pressButtons(page, /^Hotel 2F,/, 'Drawing', 'Send by email');
      await capture('form');
      await fillField(page, 'To', 'orders@workshop');
      await fillField(page, 'Note (optional)', 'Please confirm the lead time. '.repeat(18));
      await pressButtons(page, 'Send');
      await capture('errors');
      await pressButtons(page, 'Back');
      await capture('discard');
      await pressButtons(page, 'Keep editing');
      await fillField(page, 'To', 'orders@workshop.example');
      await fillField(page, 'Note (optional)', 'Please confirm the lead time.');
      await pressButtons(page, 'Send');
      await page.getByRole('heading', { name: 'Queued' }).waitFor();
      await capture('queued');
      await pressButtons(page, /^Cancel the email/);
      await capture('cancel');
      await pressButtons(page, 'Keep it');
      await page.evaluate(() => {
        const message = 'Too many emails. Try again in 12 minutes.';
        const { endpoint } = window.preview.services;
        endpoint.setMode('refuse', { match: 'POST /send', count: 1, status: 429, message });
        endpoint.setInitialSendStatus('queued');
      });
      await setOnline(page, true);
      await page.getByRole('heading', { name: 'Failed' }).waitFor();
      await capture('failed');
      await pressButtons(page, 'Retry');
      await page.getByRole('heading', { name: 'Sending' }).waitFor();
      await capture('sending');
      await page.evaluate(() => {
        window.preview.services.endpoint.sends[0]!.status = 'sent';
      });
      await page.getByRole('heading', { name: 'Sent', exact: true }).waitFor();
      await capture('sent');
      await page.reload();
      await openTab(page, 'Settings');
      await pressButtons(page, /^Send history/);
      await waitForText(page, 'orders@workshop.example');
      await capture('history');
    },
  },
];
