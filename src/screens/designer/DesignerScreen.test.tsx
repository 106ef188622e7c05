import { fireEvent, screen } from '@testing-library/react-native';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { openDesigner, readSavedProject } from '../../../dev/testing/openDesigner';
import { enterText, pressButton, pressByRole } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

test('a wall finish is saved with the project', async () => {
  const services = await openDesigner(createTestProject(), 'Room');

  await pressByRole('radio', 'Blush tile');

  expect((await readSavedProject(services)).wallFinishId).toBe('wall-blush-tile');
});

test('Undo reverts an edit', async () => {
  await openDesigner(createTestProject());
  await enterText('Length', '1500');
  await pressButton('Undo');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('1200');
});

test('Redo applies an undone edit again', async () => {
  await openDesigner(createTestProject());
  await enterText('Length', '1500');
  await pressButton('Undo');
  await pressButton('Redo');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('1500');
});

test('one tap fixes a fit warning', async () => {
  await openDesigner(createTestProjectWithSink({ sinkFrontSetbackMm: 120 }));
  await pressButton('Faucet handles may hit the upstand or wall');

  await pressButton('Move the sink forward');

  expect(screen.queryByText('Faucet handles may hit the upstand or wall')).toBeNull();
});

test('Full screen opens the scene without the panel', async () => {
  await openDesigner(createTestProject());

  await pressButton('Full screen');

  expect(screen.getByText('Alpine White · 1200 × 500 mm')).toBeOnTheScreen();
});

describe('a length out of range that is still being typed', () => {
  async function typeLengthWithoutBlur() {
    const services = await openDesigner(createTestProject());
    fireEvent.changeText(screen.getByLabelText('Length'), '9999');
    return services;
  }

  test('is clamped with a message on changing tab', async () => {
    await typeLengthWithoutBlur();

    await pressByRole('tab', 'Edge');

    expect(screen.getByText(/^Length is now 3000 mm\./)).toBeOnTheScreen();
  });

  test('does not make the next edit undo a rename, after going back', async () => {
    const services = await typeLengthWithoutBlur();
    await pressButton('Back from Hotel 2F');
    await pressButton('Options for Hotel 2F');
    await pressButton('Rename');
    await enterText('Project name', 'Lobby');
    await pressButton('Save');
    await pressButton(/^Lobby/);

    await enterText('Depth', '600');

    expect(await readSavedProject(services)).toMatchObject({ name: 'Lobby', lengthMm: 3000 });
  });
});
