import { screen } from '@testing-library/react-native';
import { createTestProject } from '../../../../dev/fixtures/project';
import { getLiveTotal, openDesigner, readSavedProject } from '../../../../dev/testing/openDesigner';
import { pressByRole } from '../../../../dev/testing/renderApp';
import { DEFAULT_PRICING_SETTINGS } from '../../../domain/pricing';

jest.useFakeTimers();

test('the front edge cannot be switched off', async () => {
  await openDesigner(createTestProject(), 'Edge');

  expect(screen.getByRole('checkbox', { name: 'Front edge', checked: true })).toBeDisabled();
});

test('another profile changes the total', async () => {
  await openDesigner(createTestProject(), 'Edge');

  await pressByRole('radio', 'Bevel, $1,150.00/m');

  expect(getLiveTotal()).toHaveAccessibleName('Estimated total $4,380.00');
});

test('edging a wall end frees it and removes its upstand, with a message', async () => {
  const services = await openDesigner(
    createTestProject({ wallSides: ['left'], upstandOn: true, upstandSides: ['back', 'left'] }),
    'Edge',
  );

  await pressByRole('checkbox', 'Left edge');

  expect(
    screen.getByText('The left end is now free, so its upstand was removed.'),
  ).toBeOnTheScreen();
  expect(await readSavedProject(services)).toMatchObject({
    wallSides: [],
    edgeSides: ['front', 'left'],
    upstandSides: ['back'],
  });
});

test('client view folds the coefficient into the price of a profile', async () => {
  const pricing = { ...DEFAULT_PRICING_SETTINGS, coefficient: '1.5' };
  await openDesigner(createTestProject(), 'Edge', { settings: { isClientView: true, pricing } });

  expect(screen.getByRole('radio', { name: 'Pencil, $1,500.00/m' })).toBeOnTheScreen();
});
