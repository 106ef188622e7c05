import { act, screen } from '@testing-library/react-native';
import { createTestSend } from '../../../dev/fixtures/emailSend';
import { encodeTableEntries } from '../../../dev/fixtures/storageEntries';
import { advanceTime, pressButton, pressByRole, renderApp } from '../../../dev/testing/renderApp';
import type { EmailSend } from '../../domain/emailSend';
import { sendTable } from '../../store/outbox/table';

jest.useFakeTimers();

async function openHistory(sends: EmailSend[]) {
  const services = await renderApp({
    storageEntries: encodeTableEntries(sendTable, sends),
    isOnline: false,
  });
  await pressByRole('tab', 'Settings');
  await pressButton(/^Send history/);
  return services;
}

test('leads from an empty history to the projects', async () => {
  await openHistory([]);

  await pressButton('Go to Projects');

  expect(screen.getByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});

test('lists the sends of every project and quote', async () => {
  await openHistory([
    createTestSend(),
    createTestSend({ id: 'send-2', source: { kind: 'quote', id: 'quote-1' }, title: 'Quote 7' }),
  ]);

  expect(screen.getByText(/^Hotel 2F/)).toBeOnTheScreen();
  expect(screen.getByText(/^Quote 7/)).toBeOnTheScreen();
});

test('shows a failed send as queued after Retry', async () => {
  await openHistory([createTestSend({ status: 'failed', error: 'The address was refused.' })]);

  await pressButton('Retry the email to buyer@hotel.example');

  expect(screen.getByText(/Queued\. Goes out when you are online\./)).toBeOnTheScreen();
});

test('offers no Retry for a send without its PDF', async () => {
  await openHistory([createTestSend({ status: 'failed', error: 'No PDF.', pdfPath: null })]);

  expect(screen.getByText(/Failed\. No PDF\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('a cancelled email does not go out on reconnecting', async () => {
  const services = await openHistory([createTestSend()]);
  await pressButton('Cancel the email to buyer@hotel.example');

  await pressButton('Cancel email');

  act(() => services.connectivity.setOnline(true));
  await advanceTime(1000);
  expect(screen.getByText('No emails yet')).toBeOnTheScreen();
  expect(services.endpoint.requestLog).toEqual(['GET /collection/manifest']);
});
