import { screen } from '@testing-library/react-native';
import { createTestQuote, createTestRevision } from '../../../dev/fixtures/quote';
import { listStoredKeys } from '../../../dev/testing/launchStore';
import { openQuote } from '../../../dev/testing/openQuote';
import { advanceTime, pressButton, pressByRole } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

const QUOTE = createTestQuote({
  client: { name: 'Harbour Hotel', address: '', email: 'buyer@example.com', phone: '' },
});

async function submitSendForm() {
  await pressButton('Send');
  await advanceTime(1000);
}

test('exporting a draft shares its PDF', async () => {
  const services = await openQuote();
  await pressButton('Export PDF');
  await pressButton('Share PDF');
  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Quote Q-0001 revision 1.pdf' },
  ]);
});

test('exporting a draft lists it as revision 1', async () => {
  await openQuote();
  await pressButton('Export PDF');
  await pressButton('Share PDF');
  expect(screen.getByRole('button', { name: /^Revision 1.*\$4,200\.00/ })).toBeVisible();
});

test('exports the workshop version when prices are switched off', async () => {
  const services = await openQuote();
  await pressButton('Export PDF');
  await pressByRole('switch', /^Include prices/);

  await pressButton('Share PDF');

  expect(services.pdfRenderer.requests[0].html).not.toContain('$');
});

test('emails a draft to its client as revision 1', async () => {
  const services = await openQuote({ quotes: [QUOTE] });
  await pressButton('Send by email');

  await submitSendForm();

  expect(services.endpoint.sends[0].fields).toMatchObject({
    recipient: 'buyer@example.com',
    documentKind: 'quote',
    projectName: 'Q-0001 revision 1, Harbour Hotel',
  });
  expect(listStoredKeys(services, 'revision')).toHaveLength(1);
});

test('emails no prices to a manufacturer by default', async () => {
  const services = await openQuote({ quotes: [QUOTE] });
  await pressButton('Send by email');
  await pressByRole('radio', 'Manufacturer');

  await submitSendForm();

  expect(services.pdfRenderer.requests[0].html).not.toContain('$');
});

test('emails nothing while the revision cannot be stored', async () => {
  const services = await openQuote({ quotes: [QUOTE] });
  await pressButton('Send by email');
  services.faults.inject({ effect: 'fail', operations: ['storage.setMany'] });

  await submitSendForm();

  expect(screen.getByText(/^Nothing was sent/)).toBeVisible();
  expect(services.endpoint.sends).toEqual([]);
});

test('emails an issued revision again after its project was deleted', async () => {
  const services = await openQuote({
    projects: [],
    revisions: [createTestRevision({ quote: QUOTE })],
  });
  await pressButton(/^Revision 1/);
  await pressButton('Send by email');

  await submitSendForm();

  expect(services.endpoint.sends).toHaveLength(1);
  expect(services.pdfRenderer.requests[0].html).toContain('$4,200.00');
});

test('shows the drawing of a revision whose project was deleted', async () => {
  await openQuote({ projects: [], revisions: [createTestRevision()] });
  await pressButton(/^Revision 1/);

  await pressButton(/^Line 1, Hotel 2F/);

  expect(screen.getByRole('img', { name: /^Top view/ })).toBeVisible();
});

describe('deleting a quote with a queued email', () => {
  async function openDeleteDialog() {
    const services = await openQuote({ quotes: [QUOTE], isOnline: false });
    await pressButton('Send by email');
    await submitSendForm();
    await pressButton('Done');
    await pressButton('Quote options');
    await pressButton('Delete');
    return services;
  }

  test('warns that the email is still queued', async () => {
    await openDeleteDialog();
    expect(screen.getByText(/still queued/)).toBeVisible();
  });

  test('deletes the email', async () => {
    const services = await openDeleteDialog();
    await pressButton('Delete');
    expect(listStoredKeys(services, 'send')).toEqual([]);
  });
});
