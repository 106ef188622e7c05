import { screen } from '@testing-library/react-native';
import { createTestProject } from '../../../../dev/fixtures/project';
import { getLiveTotal, openDesigner, readSavedProject } from '../../../../dev/testing/openDesigner';
import { enterText, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

test('switching it on adds its stone and its length to the total', async () => {
  await openDesigner(createTestProject(), 'Upstand');

  await pressByRole('switch', 'Upstand');

  expect(getLiveTotal()).toHaveAccessibleName('Estimated total $5,760.00');
});

test('a side upstand makes that end a wall and removes its edge, with a message', async () => {
  const services = await openDesigner(
    createTestProject({ upstandOn: true, edgeSides: ['front', 'right'] }),
    'Upstand',
  );

  await pressByRole('checkbox', 'Right upstand');

  expect(
    screen.getByText('The right end is now against a wall, so its finished edge was removed.'),
  ).toBeOnTheScreen();
  expect(await readSavedProject(services)).toMatchObject({
    wallSides: ['right'],
    edgeSides: ['front'],
  });
});

test('says that a height of 0 makes no upstand', async () => {
  await openDesigner(createTestProject({ upstandOn: true }), 'Upstand');

  await enterText('Height', '0');

  expect(
    screen.getByText('No upstand is made until it has a height and a side.'),
  ).toBeOnTheScreen();
});
