import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestSend } from '../../../dev/fixtures/emailSend';
import { createTestProject } from '../../../dev/fixtures/project';
import { encodeTableEntries } from '../../../dev/fixtures/storageEntries';
import type { LaunchOptions } from '../../../dev/testing/launchStore';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../dev/testing/renderApp';
import { sendTable } from '../../store/outbox/table';

jest.useFakeTimers();

const RECIPIENT = 'orders@workshop.example';

async function openSendScreen(options: LaunchOptions = {}) {
  const services = await renderApp({ projects: [createTestProject()], ...options });
  await pressButton(/^Hotel 2F,/);
  await pressButton('Drawing');
  await pressButton('Send by email');
  return services;
}

async function sendTo(recipient: string) {
  await enterText('To', recipient);
  await pressButton('Send');
}

function getEstimateSwitch() {
  return screen.getByRole('switch', { name: 'Include the estimate' });
}

test('acceptance check 11: an offline send is queued, and is sent once online', async () => {
  const services = await openSendScreen({ isOnline: false });
  await sendTo(RECIPIENT);
  expect(screen.getByRole('heading', { name: 'Queued' })).toBeOnTheScreen();

  act(() => services.connectivity.setOnline(true));
  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Sent' })).toBeOnTheScreen();
  expect(services.endpoint.sends.map(send => send.fields.recipient)).toEqual([RECIPIENT]);
});

test('sends the PDF as it was when Send was tapped', async () => {
  const services = await openSendScreen({ isOnline: false });
  await sendTo(RECIPIENT);
  await pressButton('Done');
  await pressButton('Back');
  await enterText('Length', '1777');

  act(() => services.connectivity.setOnline(true));
  await advanceTime(1000);

  expect(services.endpoint.sends[0]?.pdfText).toContain('1200 × 500');
});

test('trims spaces around the address', async () => {
  const { endpoint } = await openSendScreen();

  await sendTo(`  ${RECIPIENT} `);

  expect(endpoint.sends[0]?.fields.recipient).toBe(RECIPIENT);
});

test('names what is wrong with the address, and sends nothing', async () => {
  const { pdfRenderer } = await openSendScreen();

  await sendTo('orders@workshop');

  expect(screen.getByText(/Check the part after the @/)).toBeOnTheScreen();
  expect(pdfRenderer.requests).toEqual([]);
});

test('refuses a note of 501 characters without cutting it', async () => {
  await openSendScreen();
  await enterText('Note (optional)', 'a'.repeat(501));

  await sendTo(RECIPIENT);

  expect(screen.getByText('Shorten the note to 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
});

test('counts an emoji in the note as one character', async () => {
  const { endpoint } = await openSendScreen();
  await enterText('Note (optional)', '🛁'.repeat(500));

  await sendTo(RECIPIENT);

  expect(endpoint.sends).toHaveLength(1);
});

test('sends once for a double tap', async () => {
  const { endpoint } = await openSendScreen();
  await enterText('To', RECIPIENT);
  const button = screen.getByRole('button', { name: 'Send' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(1000);

  expect(endpoint.sends).toHaveLength(1);
});

test.each([
  ['Customer', true],
  ['Manufacturer', false],
])('for the role %s, the PDF has the total: %s', async (role, hasTotal) => {
  const { endpoint } = await openSendScreen();
  await pressByRole('radio', role);

  await sendTo(RECIPIENT);

  expect(endpoint.sends[0]?.pdfText.includes('4,200.00')).toBe(hasTotal);
});

test('lets the user include the estimate for a manufacturer', async () => {
  await openSendScreen();
  await pressByRole('radio', 'Manufacturer');

  await pressByRole('switch', 'Include the estimate');

  expect(getEstimateSwitch()).toBeChecked();
});

test('keeps the estimate off when the role changes', async () => {
  await openSendScreen();
  await pressByRole('switch', 'Include the estimate');

  await pressByRole('radio', 'Designer');

  expect(getEstimateSwitch()).not.toBeChecked();
});

test('uses the sender’s email for replies', async () => {
  const { endpoint } = await openSendScreen();
  await enterText('Your email (optional)', 'ann@dealer.example');
  await sendTo(RECIPIENT);
  expect(endpoint.sends[0]?.fields.replyTo).toBe('ann@dealer.example');
});

test('asks for the sender’s email only once', async () => {
  await openSendScreen();
  await enterText('Your email (optional)', 'ann@dealer.example');
  await sendTo(RECIPIENT);
  await pressButton('Send another');
  expect(screen.queryByLabelText('Your email (optional)')).toBeNull();
});

test('fills in a recent recipient with their role', async () => {
  const earlierSend = createTestSend({
    recipient: RECIPIENT,
    role: 'manufacturer',
    status: 'sent',
  });
  await openSendScreen({ storageEntries: encodeTableEntries(sendTable, [earlierSend]) });

  await pressButton(`Use ${RECIPIENT}`);

  expect(screen.getByLabelText('To')).toHaveDisplayValue(RECIPIENT);
  expect(screen.getByRole('radio', { name: 'Manufacturer' })).toBeChecked();
});

test.each(['pdfRenderer.renderPdf', 'storage.setMany'] as const)(
  'keeps the form and says so when %s fails',
  async operation => {
    const { faults } = await openSendScreen();
    faults.inject({ effect: 'fail', operations: [operation] });

    await sendTo(RECIPIENT);

    expect(screen.getByText(/^Nothing was sent\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('To')).toHaveDisplayValue(RECIPIENT);
  },
);

describe('a refused send in the list of earlier sends', () => {
  async function openFormAfterRefusal() {
    const { endpoint } = await openSendScreen();
    endpoint.setMode('refuse', { match: 'POST /send', count: 1, message: 'Try again later.' });
    await sendTo(RECIPIENT);
    await pressButton('Edit email');
  }

  test('shows the server’s reason', async () => {
    await openFormAfterRefusal();
    expect(screen.getByText('Failed. Try again later.')).toBeOnTheScreen();
  });

  test('is sent by Retry', async () => {
    await openFormAfterRefusal();
    await pressButton(`Retry the email to ${RECIPIENT}`);
    await advanceTime(1000);
    expect(screen.getByText(/^Sent today at/)).toBeOnTheScreen();
  });
});

test('asks before discarding typed text', async () => {
  await openSendScreen();
  await enterText('Note (optional)', 'Hello');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('stays open while the PDF is being stored', async () => {
  const { faults } = await openSendScreen();
  faults.inject({ effect: 'hang', operations: ['pdfRenderer.renderPdf'] });
  await sendTo(RECIPIENT);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Send', busy: true })).toBeOnTheScreen();
});
