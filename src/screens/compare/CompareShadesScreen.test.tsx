import { screen } from '@testing-library/react-native';
import { createTestProject } from '../../../dev/fixtures/project';
import type { LaunchOptions } from '../../../dev/testing/launchStore';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { pressButton, pressByRole } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

const THREE_PREFERRED_SHADES = { favoriteShadeIds: ['s431', 's502'], recentShadeIds: ['s214'] };

async function openComparison(project = createTestProject(), options: LaunchOptions = {}) {
  await openDesigner(project, 'Shade', options);
  await pressButton('Compare shades');
}

function listCardLabels() {
  return screen.getAllByRole('group').map(card => card.props['aria-label']);
}

function listComparedNames() {
  return listCardLabels().map(label => label.split(',')[0]);
}

test('starts with the current shade, then favourites, then recent shades', async () => {
  await openComparison(createTestProject(), { settings: THREE_PREFERRED_SHADES });

  expect(listComparedNames()).toEqual(['Alpine White', 'Verde Alpi', 'Lido', 'Warm Dune']);
});

test('shows each total and how much more it costs', async () => {
  await openComparison();

  expect(listCardLabels()).toEqual([
    'Alpine White, AC-101, $4,200.00, Current shade',
    'Calacatta Mist, AC-412, $5,640.00, +$1,440.00',
  ]);
});

test('shows how much less a cheaper shade costs', async () => {
  await openComparison(createTestProject({ shadeId: 's412' }));

  expect(listCardLabels()).toContain('Alpine White, AC-101, $4,200.00, −$1,440.00');
});

test('shows no difference from a shade that is not in the collection', async () => {
  await openComparison(createTestProject({ shadeId: 'unknown' }));

  expect(listCardLabels()).toContain('Alpine White, AC-101, $4,200.00');
});

test('one tap applies a shade and returns to the Designer', async () => {
  await openComparison();

  await pressButton('Use Calacatta Mist');

  expect(screen.queryByRole('heading', { name: 'Compare shades' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /\$5,640\.00/ })).toBeOnTheScreen();
});

test('removes a shade from its card', async () => {
  await openComparison(createTestProject(), { settings: THREE_PREFERRED_SHADES });

  await pressButton('Remove Lido');

  expect(listComparedNames()).toEqual(['Alpine White', 'Verde Alpi', 'Warm Dune']);
});

test('offers no removal with two shades', async () => {
  await openComparison();

  expect(screen.queryByRole('button', { name: /^Remove/ })).not.toBeOnTheScreen();
});

test('replaces a shade through the grid', async () => {
  await openComparison();
  await pressButton('Add or change shades');
  await pressByRole('checkbox', /^Calacatta Mist/);
  await pressByRole('checkbox', /^Lido/);

  await pressButton('Compare 2 shades');

  expect(listComparedNames()).toEqual(['Alpine White', 'Lido']);
});

test('refuses a fifth shade with a message', async () => {
  await openComparison(createTestProject(), { settings: THREE_PREFERRED_SHADES });
  await pressButton('Add or change shades');

  await pressByRole('checkbox', /^Calacatta Mist/);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You can compare 4 shades. Remove one first.',
  );
  expect(screen.getByRole('checkbox', { name: /^Calacatta Mist/ })).not.toBeChecked();
});

test('cannot compare a single shade', async () => {
  await openComparison();
  await pressButton('Add or change shades');

  await pressButton('Remove Calacatta Mist');

  expect(screen.getByRole('button', { name: 'Choose at least 2 shades' })).toBeDisabled();
});
