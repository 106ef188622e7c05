import { fireEvent, screen } from '@testing-library/react-native';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { openDesigner, readSavedProject } from '../../../dev/testing/openDesigner';
import { enterText, pressButton, pressByRole } from '../../../dev/testing/renderApp';

import { DEFAULT_PRICING_SETTINGS } from '../../domain/pricing';

jest.useFakeTimers();

function expectTotal(expectedTotal) {
  expect(
    screen.getByRole('button', { name: `Estimated total ${expectedTotal}` }),
  ).toBeOnTheScreen();
}

describe('Edge', () => {
  test('the front edge cannot be switched off', async () => {
    await openDesigner(createTestProject(), 'Edge');

    expect(screen.getByRole('checkbox', { name: 'Front edge', checked: true })).toBeDisabled();
  });

  test('another profile changes the total', async () => {
    await openDesigner(createTestProject(), 'Edge');

    await pressByRole('radio', 'Bevel, $1,150.00/m');

    expectTotal('$4,380.00');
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
});

describe('Upstand', () => {
  test('switching it on adds its stone and its length to the total', async () => {
    await openDesigner(createTestProject(), 'Upstand');

    await pressByRole('switch', 'Upstand');

    expectTotal('$5,760.00');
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
});

describe('Shade', () => {
  test('a featured shade changes the total', async () => {
    await openDesigner(createTestProject(), 'Shade');

    await pressByRole('radio', 'Calacatta Mist');

    expectTotal('$5,640.00');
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
});

test('a wall finish is saved with the project', async () => {
  const services = await openDesigner(createTestProject(), 'Room');

  await pressByRole('radio', 'Blush tile');

  expect((await readSavedProject(services)).wallFinishId).toBe('wall-blush-tile');
});

test('Undo takes back an edit, and Redo applies it again', async () => {
  await openDesigner(createTestProject());
  await enterText('Length', '1500');

  await pressButton('Undo');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('1200');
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
