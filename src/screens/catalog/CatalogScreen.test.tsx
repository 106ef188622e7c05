import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { listShownShadeNames, openCatalog, searchForShade } from '../../../dev/testing/catalog';
import { DEFAULT_PRICING_SETTINGS } from '../../domain/pricing';

jest.useFakeTimers();

const OVERRIDDEN_PRICING = {
  ...DEFAULT_PRICING_SETTINGS,
  coefficient: '1.5',
  shadePriceOverrides: { s101: '6000' },
};

test('acceptance check 1: a fresh install has no projects and more than 150 shades offline', async () => {
  await renderApp({ isOnline: false });
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();

  await pressByRole('tab', 'Catalog');

  expect(screen.getByRole('button', { name: 'Alpine White, AC-101, White' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(FlashList).props.data.length).toBeGreaterThan(150);
});

test('renders only the cells near the viewport', async () => {
  await openCatalog();

  const cellCount = listShownShadeNames().length;
  expect(cellCount).toBeGreaterThan(0);
  expect(cellCount).toBeLessThan(100);
});

test('finds a shade by its article code, typed without the hyphen', async () => {
  await openCatalog();

  await searchForShade('ac412');

  expect(listShownShadeNames()).toEqual(['Calacatta Mist']);
});

test('a group chip narrows the grid to that group', async () => {
  await openCatalog();

  await pressByRole('radio', 'Terrazzo');

  expect(screen.getAllByRole('button', { name: /, Terrazzo$/ })).toHaveLength(
    listShownShadeNames().length,
  );
});

test('says when a search has no results', async () => {
  await openCatalog();
  await searchForShade('zzz');
  expect(screen.getByText('No shades found')).toBeOnTheScreen();
});

test('a search without results offers all shades', async () => {
  await openCatalog();
  await searchForShade('zzz');
  await pressButton('Show all shades');
  expect(listShownShadeNames()).toContain('Alpine White');
});

test('a search without results in one group can be widened to all groups', async () => {
  await openCatalog();
  await pressByRole('radio', 'Sand');
  await searchForShade('ac412');

  await pressButton('Search all shades');

  expect(listShownShadeNames()).toEqual(['Calacatta Mist']);
});

test('explains favourites while there are none', async () => {
  await openCatalog();

  await pressByRole('radio', 'Favourites');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('a favourite is still one after a restart', async () => {
  const services = await openCatalog();
  await pressButton(/^Calacatta Mist/);
  await pressButton('Add to favourites');

  await restartApp(services);

  await pressByRole('tab', 'Catalog');
  await pressByRole('radio', 'Favourites');
  expect(listShownShadeNames()).toEqual(['Calacatta Mist']);
});

test('removes a favourite', async () => {
  await openCatalog({ settings: { favoriteShadeIds: ['s412'] } });
  await pressButton(/^Calacatta Mist.*favourite$/);

  await pressButton('Remove from favourites');

  await pressButton('Close');
  expect(screen.queryByRole('button', { name: /favourite$/ })).not.toBeOnTheScreen();
});

test("the details show the collection's price", async () => {
  await openCatalog();

  await pressButton(/^Alpine White/);

  expect(screen.getByText('$5,000.00')).toBeOnTheScreen();
});

test('the details mark an overridden price', async () => {
  await openCatalog({ settings: { pricing: OVERRIDDEN_PRICING } });

  await pressButton(/^Alpine White/);

  expect(screen.getByText('$6,000.00')).toBeOnTheScreen();
  expect(screen.getByText('Your price')).toBeOnTheScreen();
});

test('in client view the details fold in the coefficient and mark no override', async () => {
  await openCatalog({ settings: { pricing: OVERRIDDEN_PRICING, isClientView: true } });

  await pressButton(/^Alpine White/);

  expect(screen.getByText('$9,000.00')).toBeOnTheScreen();
  expect(screen.queryByText('Your price')).not.toBeOnTheScreen();
});
