import { screen } from '@testing-library/react-native';
import { createTestProject, createTestProjectWithSink } from '../../../../dev/fixtures/project';
import { getLiveTotal, openDesigner, readSavedProject } from '../../../../dev/testing/openDesigner';
import { enterText, pressButton, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

test('a typed length changes the live total', async () => {
  await openDesigner(createTestProject());

  await enterText('Length', '1500');

  expect(getLiveTotal()).toHaveAccessibleName('Estimated total $5,250.00');
});

test.each([
  ['Length', '9999', '3000', 'Enter a length from 400 to 3000 mm.'],
  ['Depth', '100', '350', 'Enter a length from 350 to 700 mm.'],
  ['Thickness', '41', '40', 'Enter a length from 12 to 40 mm.'],
])('clamps a %s of %s to %s with a message', async (label, text, expectedText, expectedMessage) => {
  await openDesigner(createTestProject());

  await enterText(label, text);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a common size sets the length', async () => {
  await openDesigner(createTestProject());

  await pressByRole('radio', '900 mm long');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('900');
});

test('the opening gives a length 3 mm short of each wall', async () => {
  const services = await openDesigner(createTestProject());
  await pressButton('Size from the opening');
  await enterText('Wall to wall', '60"');

  await pressButton('Set the length');

  expect(await readSavedProject(services)).toMatchObject({
    lengthMm: 1518,
    wallSides: ['left', 'right'],
  });
});

test('the opening says that it removed a finished edge', async () => {
  await openDesigner(createTestProject({ edgeSides: ['front', 'left'] }));
  await pressButton('Size from the opening');
  await enterText('Wall to wall', '1500');

  await pressButton('Set the length');

  expect(
    screen.getByText('Both ends are now against a wall, so only the front edge is finished.'),
  ).toBeOnTheScreen();
});

test('a wall at an end removes its finished edge, with a message', async () => {
  await openDesigner(createTestProject({ edgeSides: ['front', 'left'] }));

  await pressByRole('checkbox', 'Left end against a wall');

  expect(
    screen.getByText('The left end is now against a wall, so its finished edge was removed.'),
  ).toBeOnTheScreen();
});

test('a shorter top centres an off-centre sink, with a message', async () => {
  await openDesigner(createTestProjectWithSink({ sinkLeftMm: 600 }));

  await enterText('Length', '900');

  expect(screen.getByText('The sink was centred to fit the new length.')).toBeOnTheScreen();
});

test('acceptance check 7: an undermount on a top 350 mm deep does not fit', async () => {
  await openDesigner(createTestProjectWithSink());

  await enterText('Depth', '350');

  expect(screen.getByText('Sink does not fit this top')).toBeOnTheScreen();
});

test('shows 1219 mm as 48 inches', async () => {
  await openDesigner(createTestProject({ lengthMm: 1219 }), 'Size', {
    settings: { displayUnit: 'in' },
  });
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('48');
});

test('still stores 1219 mm after its 48 inches are typed again', async () => {
  const services = await openDesigner(createTestProject({ lengthMm: 1219 }), 'Size', {
    settings: { displayUnit: 'in' },
  });
  await enterText('Length', '48');
  expect((await readSavedProject(services)).lengthMm).toBe(1219);
});

test('says on the Drawing screen that a length was clamped on the way there', async () => {
  await openDesigner(createTestProject());
  await enterText('Length', '4500');

  await pressButton('Drawing');

  expect(screen.getByText(/^Length is now 3000 mm\./)).toBeOnTheScreen();
});
