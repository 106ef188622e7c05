import { screen } from '@testing-library/react-native';
import { openSettings, readSavedSettings } from '../../../dev/testing/openSettings';
import { enterText, pressButton, pressByRole } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

test.each([
  ['Inches', { displayUnit: 'in' }],
  ['US Letter', { paperSize: 'letter' }],
])('stores the choice "%s"', async (optionName, expectedSettings) => {
  const services = await openSettings();

  await pressByRole('radio', optionName);

  expect(readSavedSettings(services)).toMatchObject(expectedSettings);
});

test.each([
  [/^Name and email/, 'Your name', ' Ana Ruiz ', { senderName: 'Ana Ruiz' }],
  [/^Name and email/, 'Your email', 'ana@stone.example ', { senderEmail: 'ana@stone.example' }],
  [/^Company details/, 'Company name', 'Stone & Co', { company: { name: 'Stone & Co' } }],
  [/^Tax and terms/, 'Default tax', '7,5%', { defaultTaxPercent: '7.5' }],
  [/^Tax and terms/, 'Terms', '50% deposit', { quoteTerms: '50% deposit' }],
])('%s stores the field "%s"', async (rowName, label, text, expectedSettings) => {
  const services = await openSettings(rowName);
  await enterText(label, text);

  await pressButton('Save');

  expect(readSavedSettings(services)).toMatchObject(expectedSettings);
});

test.each([
  [/^Name and email/, 'Your email', 'ana', /needs an @/],
  [/^Name and email/, 'Your name', 'a'.repeat(121), /at most 120 characters/],
  [/^Tax and terms/, 'Default tax', '120', /from 0 to 100/],
])('%s refuses a bad "%s" and stores nothing', async (rowName, label, text, expectedMessage) => {
  const services = await openSettings(rowName);
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(readSavedSettings(services)).toBeNull();
});

test('asks before going back discards typed text', async () => {
  await openSettings(/^Company details/);
  await enterText('Company name', 'Stone & Co');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('opens the send history', async () => {
  await openSettings('Send history');

  expect(screen.getByRole('heading', { name: 'Send history' })).toBeOnTheScreen();
});

test("About gives the app's version", async () => {
  await openSettings('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
