import { screen } from '@testing-library/react-native';
import { createTestProject } from '../../../../dev/fixtures/project';
import { getLiveTotal, openDesigner } from '../../../../dev/testing/openDesigner';
import { pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

test('a featured shade changes the total', async () => {
  await openDesigner(createTestProject(), 'Shade');

  await pressByRole('radio', 'Calacatta Mist');

  expect(getLiveTotal()).toHaveAccessibleName('Estimated total $5,640.00');
});

test('a shade that was tried is among the recent ones', async () => {
  await openDesigner(createTestProject(), 'Shade');
  await pressByRole('radio', 'Calacatta Mist');

  await pressByRole('radio', 'Recent');

  expect(screen.getByRole('radio', { name: 'Calacatta Mist' })).toBeChecked();
});

test('lists the favourites', async () => {
  await openDesigner(createTestProject(), 'Shade', { settings: { favoriteShadeIds: ['s322'] } });

  await pressByRole('radio', 'Favourites');

  expect(screen.getByRole('radio', { name: 'Basalt' })).toBeOnTheScreen();
});
