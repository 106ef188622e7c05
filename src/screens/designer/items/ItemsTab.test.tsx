import { fireEvent, screen } from '@testing-library/react-native';
import { createTestProject, editTestProject } from '../../../../dev/fixtures/project';
import { openDesigner, readSavedProject } from '../../../../dev/testing/openDesigner';
import { enterText, pressButton, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

function createProjectWithItems(...modelIds) {
  return editTestProject(
    createTestProject(),
    modelIds.map(modelId => ({ type: 'addItem', modelId })),
  );
}

test('acceptance check 9: a mirror that is added and removed leaves the scene and the project', async () => {
  const services = await openDesigner(createTestProject(), 'Items');
  fireEvent(screen.getByTestId('scene'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 420 } },
  });

  await pressByRole('radio', 'Halo');
  expect(screen.getByLabelText('Halo mirror')).toBeOnTheScreen();
  await pressButton('Remove the mirror');

  expect(screen.queryByLabelText('Halo mirror')).toBeNull();
  expect((await readSavedProject(services)).placedItems).toEqual([]);
});

test('another model replaces both mirrors of a pair', async () => {
  const services = await openDesigner(
    createProjectWithItems('mirror-halo', 'mirror-halo'),
    'Items',
  );

  await pressByRole('radio', 'Arch');

  expect((await readSavedProject(services)).placedItems.map(item => item.modelId)).toEqual([
    'mirror-arch',
    'mirror-arch',
  ]);
});

test('names the limit when a 21st item is added', async () => {
  await openDesigner(createProjectWithItems(...Array(20).fill('mirror-pill')), 'Items');

  await pressButton('Add another mirror');

  expect(screen.getByText('A project can have up to 20 items.')).toBeOnTheScreen();
});

test('a cabinet can be made narrower than the top', async () => {
  const services = await openDesigner(createProjectWithItems('cabinet-oak'), 'Items');
  await pressByRole('radio', 'Cabinet');

  await enterText('Cabinet width', '800');

  expect((await readSavedProject(services)).placedItems[0].widthMm).toBe(800);
});
