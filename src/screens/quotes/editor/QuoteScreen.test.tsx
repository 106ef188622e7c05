import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestProject } from '../../../../dev/fixtures/project';
import { createTestQuote, createTestRevision } from '../../../../dev/fixtures/quote';
import { openQuote } from '../../../../dev/testing/openQuote';
import { enterText, pressButton, pressByRole, restartApp } from '../../../../dev/testing/renderApp';

jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });

async function saveField(rowName, label, text) {
  await pressButton(rowName);
  await enterText(label, text);
  await pressButton('Save');
}

test('saves a quantity without a Save button', async () => {
  const services = await openQuote();

  await enterText('Quantity of line 1', '40');

  await restartApp(services);
  await pressByRole('radio', 'Quotes');
  expect(screen.getByText('$168,000.00')).toBeVisible();
});

test('adds the chosen projects as lines', async () => {
  await openQuote({
    projects: [createTestProject(), createTestProject({ id: 'lobby', name: 'Lobby' })],
  });
  await pressButton('Add tops');
  await pressByRole('checkbox', /^Lobby/);

  await pressButton('Add line');

  expect(screen.getByText('2. Lobby')).toBeVisible();
});

test('labels a line', async () => {
  await openQuote();

  await saveField('Edit line 1', 'Label', 'Rooms 101–140');

  expect(screen.getByText('Rooms 101–140')).toBeVisible();
});

test('opens the design of a line', async () => {
  await openQuote();

  await pressButton(/^Line 1, Hotel 2F/);

  expect(screen.getByRole('button', { name: 'Drawing' })).toBeVisible();
});

test('adds a service whose price is typed with grouping', async () => {
  await openQuote();
  await pressButton(/^Add a service/);
  await pressButton('Delivery');
  await enterText('Price', '1,500');

  await pressButton('Save');

  expect(screen.getByLabelText('Total, $5,700.00')).toBeVisible();
});

test('applies a discount typed with a decimal comma', async () => {
  await openQuote();

  await saveField(/^Discount/, 'Percentage', '2,5');

  expect(screen.getByLabelText('Total, $4,095.00')).toBeVisible();
});

test('refuses a discount above 100%', async () => {
  await openQuote();

  await saveField(/^Discount/, 'Percentage', '101');

  expect(screen.getByText('Enter a number from 0 to 100.')).toBeVisible();
});

test('returns to the coefficient in the settings when its field is emptied', async () => {
  await openQuote({ quotes: [createTestQuote({ coefficient: '1.5' })] });

  await saveField(/^Coefficient/, 'Coefficient for this quote', '');

  expect(screen.getByLabelText('Total, $4,200.00')).toBeVisible();
});

test('hides the coefficient in client view, and still applies it', async () => {
  await openQuote({
    quotes: [createTestQuote({ coefficient: '1.5' })],
    settings: { isClientView: true },
  });

  expect(screen.queryByText(/Coefficient|1\.5/)).toBeNull();
  expect(screen.getByLabelText('Total, $6,300.00')).toBeVisible();
});

test('sets the expiry date from a number of days', async () => {
  await openQuote();
  await pressButton(/^Valid until/);

  await pressByRole('radio', '60 days');

  await pressButton('Done');
  expect(screen.getByRole('button', { name: 'Valid until, 11 Mar 2027' })).toBeVisible();
});

test('announces the chosen expiry date', async () => {
  await openQuote();
  await pressButton(/^Valid until/);

  await pressByRole('radio', '60 days');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('11 Mar 2027');
});

test('renews an expired quote', async () => {
  await openQuote({ quotes: [createTestQuote({ expiryDate: '2027-01-09' })] });

  await pressButton('Renew');

  expect(screen.getByRole('button', { name: 'Valid until, 9 Feb 2027' })).toBeVisible();
});

test('disables export and send, and names the line, when a project was deleted', async () => {
  await openQuote({ projects: [] });

  expect(screen.getByText(/^Line 1, Hotel 2F: Project was deleted/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});

test('says how much the price differs from the last revision', async () => {
  await openQuote({ revisions: [createTestRevision()] });

  await enterText('Quantity of line 1', '2');

  expect(
    screen.getByText('It was issued at $4,200.00. The draft now comes to $8,400.00 (+$4,200.00).'),
  ).toBeVisible();
});
