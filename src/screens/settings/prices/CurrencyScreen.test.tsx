import { screen } from '@testing-library/react-native';
import { createTestSettings } from '../../../../dev/fixtures/settings';
import { openSettings, readSavedSettings } from '../../../../dev/testing/openSettings';
import { enterText, pressButton, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

const EURO_SETTINGS = createTestSettings({
  currency: 'EUR',
  exchangeRate: '0.5',
  cutoutPrice: '300',
});

test('previews one converted price', async () => {
  await openSettings(/^Currency/);
  await pressByRole('radio', 'EUR');

  await enterText('Exchange rate', '0,92');

  expect(
    screen.getByLabelText('Alpine White, per m²: $5,000.00 becomes €4,600.00'),
  ).toBeOnTheScreen();
});

test('stores a typed code in capitals, with the own prices converted', async () => {
  const services = await openSettings(/^Currency/);
  await enterText('Currency code', ' sek');
  await enterText('Exchange rate', '10.5');

  await pressButton('Save');

  expect(readSavedSettings(services).pricing).toMatchObject({
    currency: 'SEK',
    exchangeRate: '10.5',
    cutoutPrice: '6300',
  });
});

test("returning to the collection's currency needs no rate", async () => {
  const services = await openSettings(/^Currency/, { settings: EURO_SETTINGS });
  await pressByRole('radio', 'USD');

  await pressButton('Save');

  expect(readSavedSettings(services).pricing).toMatchObject({
    currency: 'USD',
    exchangeRate: '1',
    cutoutPrice: '600',
  });
});

test("does not carry one currency's rate over to another", async () => {
  await openSettings(/^Currency/, { settings: EURO_SETTINGS });

  await pressByRole('radio', 'GBP');

  expect(screen.getByLabelText('Exchange rate')).toHaveDisplayValue('');
});

test.each([
  [/^Convert my prices/, '360'],
  [/^Keep my prices/, '300'],
])(
  'after only the rate changes, %s gives a cutout price of %s',
  async (actionName, cutoutPrice) => {
    const services = await openSettings(/^Currency/, { settings: EURO_SETTINGS });
    await enterText('Exchange rate', '0.6');
    await pressButton('Save');

    await pressButton(actionName);

    expect(readSavedSettings(services).pricing).toMatchObject({ exchangeRate: '0.6', cutoutPrice });
  },
);

test.each([
  ['Currency code', 'EUO', /three-letter currency code/],
  ['Exchange rate', '', /Enter a rate/],
  ['Exchange rate', '0', /Enter a rate from/],
  ['Exchange rate', '1,200', /can be read in two ways/],
  ['Exchange rate', '900000', /limit of 99,999,999.99/],
])('refuses the %s "%s" and stores nothing', async (label, text, expectedMessage) => {
  const services = await openSettings(/^Currency/);
  await pressByRole('radio', 'EUR');
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(readSavedSettings(services)).toBeNull();
});

test('can be saved with a corrected rate after the price limit refused one', async () => {
  const services = await openSettings(/^Currency/);
  await pressByRole('radio', 'EUR');
  await enterText('Exchange rate', '900000');
  await pressButton('Save');
  await enterText('Exchange rate', '0.9');

  await pressButton('Save');

  expect(readSavedSettings(services).pricing.cutoutPrice).toBe('540');
});
