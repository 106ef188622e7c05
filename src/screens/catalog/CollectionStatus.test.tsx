import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createTestProject } from '../../../dev/fixtures/project';
import { advanceTime, pressButton, pressByRole, restartApp } from '../../../dev/testing/renderApp';
import { listShownShadeNames, openCatalog } from '../../../dev/testing/catalog';
import { DEFAULT_PRICING_SETTINGS } from '../../domain/pricing';
import { REQUEST_TIMEOUT_MS } from '../../services/api';

jest.useFakeTimers();

const OFFLINE_MESSAGE = 'Offline. Showing your saved collection.';

test('acceptance check 12: a project keeps a discontinued shade and its price settings', async () => {
  const pricing = { ...DEFAULT_PRICING_SETTINGS, shadePriceOverrides: { s101: '6000' } };
  const services = await openCatalog({ projects: [createTestProject()], settings: { pricing } });
  services.endpoint.publishSecondVersion(bundle => ({
    ...bundle,
    shades: bundle.shades.filter(shade => shade.id !== 's101'),
  }));

  await pressButton('Update collection');

  await pressByRole('tab', 'Projects');
  expect(screen.getByText('Shade discontinued')).toBeOnTheScreen();
  expect(screen.getByText('$4,800.00')).toBeOnTheScreen();
});

test('shows the installed version and its date', async () => {
  await openCatalog();

  expect(screen.getByText(/^Version 1 · \d+ \w{3} \d{4}$/)).toBeOnTheScreen();
});

test('says when a higher version is available', async () => {
  const services = createFakeServices();
  services.endpoint.publishSecondVersion();

  await openCatalog({ services });

  expect(screen.getByText('Version 2 is available.')).toBeOnTheScreen();
});

test('says when the collection is up to date', async () => {
  await openCatalog();

  await pressButton('Update collection');

  expect(screen.getByText('Your collection is up to date.')).toBeOnTheScreen();
});

test('leaving the tab dismisses the outcome of an update', async () => {
  await openCatalog();
  await pressButton('Update collection');

  await pressByRole('tab', 'Projects');

  await pressByRole('tab', 'Catalog');
  expect(screen.queryByText('Your collection is up to date.')).not.toBeOnTheScreen();
});

async function startStalledUpdate() {
  const services = await openCatalog();
  services.endpoint.publishSecondVersion();
  services.endpoint.setMode('timeout', { match: '/images/' });
  await pressButton('Update collection');
}

test('shows progress during an update', async () => {
  await startStalledUpdate();
  expect(screen.getByRole('progressbar', { name: 'Updating the collection' })).toBeOnTheScreen();
});

test('disables the button during an update', async () => {
  await startStalledUpdate();
  expect(screen.getByRole('button', { name: 'Update collection' })).toBeDisabled();
});

test('summarises an update', async () => {
  const services = await openCatalog();
  services.endpoint.publishSecondVersion();

  await pressButton('Update collection');

  expect(screen.getByText('Updated to version 2')).toBeOnTheScreen();
  expect(screen.getByText('1 new, 1 repriced, 1 discontinued')).toBeOnTheScreen();
});

test('hides a discontinued shade', async () => {
  const services = await openCatalog();
  services.endpoint.publishSecondVersion();

  await pressButton('Update collection');

  expect(listShownShadeNames()).not.toContain('Alpine White');
});

test.each([
  ['', false, '$7,777.00/m², was $7,400.00'],
  [', with the coefficient in client view', true, '$15,554.00/m², was $14,800.00'],
])("an update's details give the new and the old price%s", async (_case, isClientView, text) => {
  const pricing = { ...DEFAULT_PRICING_SETTINGS, coefficient: '2' };
  const services = await openCatalog({ settings: { pricing, isClientView } });
  services.endpoint.publishSecondVersion();
  await pressButton('Update collection');

  await pressButton('Details');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('says why an update failed and that the collection is unchanged', async () => {
  const services = await openCatalog();
  services.endpoint.publishSecondVersion(bundle => ({
    ...bundle,
    manifest: { ...bundle.manifest, currency: 'EUR' },
  }));

  await pressButton('Update collection');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Update failed.*another currency.*Your collection is unchanged/,
  );
});

test('shows one Offline banner after an update without a connection', async () => {
  await openCatalog({ isOnline: false });

  await pressButton('Update collection');

  expect(screen.getByRole('alert')).toHaveTextContent(/Offline.*Your collection is unchanged/);
});

test.each(['timeout', 'unreachable', 'refuse'] as const)(
  'shows the Offline banner when the manifest check meets the endpoint mode %s',
  async mode => {
    const services = createFakeServices();
    services.endpoint.setMode(mode);
    await openCatalog({ services });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  },
);

test('shows the Offline banner without a connection', async () => {
  await openCatalog({ isOnline: false });
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('hides the Offline banner when the connection is back', async () => {
  const services = await openCatalog({ isOnline: false });
  act(() => services.connectivity.setOnline(true));
  await advanceTime(50);
  expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
});

test('says when a damaged collection was replaced by the older bundled one', async () => {
  const services = await openCatalog();
  services.endpoint.publishSecondVersion();
  await pressButton('Update collection');
  await services.files.remove('collections');

  await restartApp(services);

  await pressByRole('tab', 'Catalog');
  expect(screen.getByText('Your saved collection could not be read')).toBeOnTheScreen();
});
