import { screen } from '@testing-library/react-native';
import { createTestProject, createTestProjectWithSink } from '../../../../dev/fixtures/project';
import { getLiveTotal, openDesigner, readSavedProject } from '../../../../dev/testing/openDesigner';
import { enterText, pressButton, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

test('choosing a sink adds its price and a cutout to the total', async () => {
  await openDesigner(createTestProject(), 'Sink');

  await pressByRole('radio', /^Linea 50/);

  expect(getLiveTotal()).toHaveAccessibleName('Estimated total $8,000.00');
});

test('No sink removes the sink', async () => {
  const services = await openDesigner(createTestProjectWithSink(), 'Sink');

  await pressByRole('radio', 'No sink');

  expect((await readSavedProject(services)).sinkId).toBeNull();
});

test('acceptance check 5: a left offset of 300 mm shows a right offset of 400 mm', async () => {
  await openDesigner(createTestProjectWithSink(), 'Sink');

  await enterText('From left edge', '300');

  expect(screen.getByLabelText('From right edge')).toHaveDisplayValue('400');
});

test('acceptance check 6: a left offset of 680 mm is clamped to 650 mm with a message', async () => {
  await openDesigner(createTestProjectWithSink(), 'Sink');

  await enterText('From left edge', '680');

  expect(screen.getByLabelText('From left edge')).toHaveDisplayValue('650');
  expect(screen.getByText('Enter a length from 50 to 650 mm.')).toBeOnTheScreen();
});

test('the right offset sets the left one', async () => {
  await openDesigner(createTestProjectWithSink(), 'Sink');

  await enterText('From right edge', '100');

  expect(screen.getByLabelText('From left edge')).toHaveDisplayValue('600');
});

test('Centre makes both offsets equal', async () => {
  await openDesigner(createTestProjectWithSink({ sinkLeftMm: 100 }), 'Sink');

  await pressButton('Centre');

  expect(screen.getByLabelText('From left edge')).toHaveDisplayValue('350');
});

test('a model that does not fit is disabled with the reason', async () => {
  await openDesigner(createTestProject({ depthMm: 350 }), 'Sink');

  expect(
    screen.getByRole('radio', { name: 'Linea 50, Sink does not fit this top' }),
  ).toBeDisabled();
});

test('a mount that the model lacks prompts for another model', async () => {
  await openDesigner(createTestProjectWithSink(), 'Sink');
  await pressByRole('radio', 'Vessel');
  expect(screen.getByText('Linea 50 has no vessel version.')).toBeOnTheScreen();
});

test('a model chosen at the prompt takes the requested mount', async () => {
  const services = await openDesigner(createTestProjectWithSink(), 'Sink');
  await pressByRole('radio', 'Vessel');
  await pressByRole('radio', /^Quadra 46/);
  expect(await readSavedProject(services)).toMatchObject({
    sinkId: 'quadra-46',
    sinkMount: 'vessel',
  });
});

test('a model with both mounts switches without a prompt', async () => {
  await openDesigner(createTestProjectWithSink({ sinkId: 'quadra-46' }), 'Sink');

  await pressByRole('radio', 'Vessel');

  expect(screen.getByRole('radio', { name: 'Vessel' })).toBeChecked();
});

test('Enlarge the top makes room for sinks that do not fit', async () => {
  const services = await openDesigner(
    createTestProjectWithSink({ lengthMm: 900, sinkLeftMm: 200 }),
    'Sink',
  );
  await pressButton('Second sink');

  await pressButton('Enlarge the top');

  expect(await readSavedProject(services)).toMatchObject({
    lengthMm: 1150,
    sinkCount: 2,
    sinkLeftMm: 50,
  });
});

describe('More', () => {
  async function openMoreOptions(overrides = {}) {
    const services = await openDesigner(createTestProjectWithSink(overrides), 'Sink');
    await pressButton('More');
    return services;
  }

  test('sets the number of sinks', async () => {
    await openMoreOptions({ lengthMm: 3000 });

    await pressByRole('radio', '3');

    expect(screen.getByLabelText('Spacing')).toHaveDisplayValue('1000');
  });

  test('a typed setback replaces the automatic one', async () => {
    await openMoreOptions();

    await enterText('Front setback', '70');

    expect(screen.getByRole('checkbox', { name: 'Automatic setback' })).not.toBeChecked();
  });

  test('describes the chosen faucet holes', async () => {
    await openMoreOptions();

    await pressByRole('radio', 'Widespread');

    expect(screen.getByText('Three Ø35 mm holes, the outer ones 203 mm apart.')).toBeOnTheScreen();
  });

  test('says when the holes have no room', async () => {
    await openMoreOptions({ depthMm: 380 });

    expect(
      screen.getByText('There is no room for these holes, so none will be cut.'),
    ).toBeOnTheScreen();
  });
});
