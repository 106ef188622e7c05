import { screen } from '@testing-library/react-native';
import { createTestProject } from '../../../../dev/fixtures/project';
import { createTestSettings } from '../../../../dev/fixtures/settings';
import { openSettings, readSavedSettings } from '../../../../dev/testing/openSettings';
import { enterText, pressButton, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

const projects = [createTestProject()];

async function saveNumber(label: string, text: string) {
  await enterText(label, text);
  await pressButton('Save');
}

async function openEstimate() {
  await pressByRole('tab', 'Projects');
  await pressButton(/^Hotel 2F,/);
  await pressButton(/^Estimated total/);
}

describe('coefficient', () => {
  test('acceptance check 4: a coefficient of 1.5 makes the total 6300', async () => {
    await openSettings(/^Coefficient/, { projects });

    await saveNumber('Multiply every total by', '1.5');

    await openEstimate();
    expect(screen.getByLabelText('Total, $6,300.00')).toBeOnTheScreen();
  });

  test.each(['0.09', '11', 'abc', ''])('refuses "%s" and stores nothing', async text => {
    const services = await openSettings(/^Coefficient/);

    await saveNumber('Multiply every total by', text);

    expect(screen.getByRole('alert')).toHaveTextContent(/a number from 0.10 to 10.00/);
    expect(readSavedSettings(services)).toBeNull();
  });

  test('asks before a typed value is discarded', async () => {
    await openSettings(/^Coefficient/);
    await enterText('Multiply every total by', '2');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('shade prices', () => {
  test('acceptance check 8: the Estimate uses an override until Reset to defaults', async () => {
    await openSettings(/^Shade prices/, { projects });
    await pressButton(/^Alpine White/);
    await saveNumber('Your price per m²', '6000');
    await pressButton('Back');
    await openEstimate();
    expect(
      screen.getByLabelText('Shade cost, Your price, 0.60 m² × $6,000.00, $3,600.00'),
    ).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton(/^Back from/);
    await pressByRole('tab', 'Settings');
    await pressButton('Reset to defaults');
    await pressButton('Reset');

    await openEstimate();
    expect(screen.getByLabelText('Shade cost, 0.60 m² × $5,000.00, $3,000.00')).toBeOnTheScreen();
  });

  test('finds a shade by its article code', async () => {
    await openSettings(/^Shade prices/);

    await enterText('Search shade prices', 'ac-412');

    expect(screen.getByRole('button', { name: /, AC-\d+/ })).toHaveAccessibleName(
      /^Calacatta Mist/,
    );
  });

  test('lists only the overridden shades under "Your prices"', async () => {
    await openSettings(/^Shade prices/, {
      settings: createTestSettings({ shadePriceOverrides: { s101: '10' } }),
    });

    await pressByRole('radio', 'Your prices (1)');

    expect(screen.getByRole('button', { name: /, AC-\d+/ })).toHaveAccessibleName(
      'Alpine White, AC-101 · Your price, $10.00',
    );
  });

  test('removes an override', async () => {
    const services = await openSettings(/^Shade prices/, {
      settings: createTestSettings({ shadePriceOverrides: { s101: '10' } }),
    });
    await pressButton(/^Alpine White/);

    await pressButton('Remove');

    expect(readSavedSettings(services).pricing.shadePriceOverrides).toEqual({});
  });

  test("saving the collection's price unchanged adds no override", async () => {
    await openSettings(/^Shade prices/);
    await pressButton(/^Alpine White/);

    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Your prices (0)' })).toBeOnTheScreen();
  });
});

describe('processing prices', () => {
  test.each([
    [/^Sink cutout/, 'Price per cutout', { cutoutPrice: '1200' }],
    [/^Upstand/, 'Price per metre', { upstandPricePerM: '1200' }],
    [/^Bevel/, 'Your price per metre', { edgePriceOverrides: { bevel: '1200' } }],
  ])('stores "1,200" typed for %s as 1200', async (rowName, label, expectedPricing) => {
    const services = await openSettings(/^Processing prices/);
    await pressButton(rowName);

    await saveNumber(label, '1,200');

    expect(readSavedSettings(services).pricing).toMatchObject(expectedPricing);
  });

  test('refuses a negative price', async () => {
    await openSettings(/^Processing prices/);
    await pressButton(/^Sink cutout/);

    await saveNumber('Price per cutout', '-5');

    expect(screen.getByRole('alert')).toHaveTextContent(/It cannot be negative/);
  });
});

test('cancelling Reset to defaults keeps the prices', async () => {
  await openSettings('Reset to defaults', { settings: createTestSettings({ coefficient: '2' }) });

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: /^Coefficient.*2\.00$/ })).toBeOnTheScreen();
});

test('client view hides the coefficient and every cost price', async () => {
  await openSettings();

  await pressByRole('switch', 'Client view');

  expect(
    screen.queryByText(/Coefficient|Processing prices|Shade prices|Reset to defaults/),
  ).toBeNull();
});
