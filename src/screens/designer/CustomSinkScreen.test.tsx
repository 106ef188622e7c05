import { screen } from '@testing-library/react-native';
import { createTestSinkModel } from '../../../dev/fixtures/collection';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { createTestSettings } from '../../../dev/fixtures/settings';
import { getLiveTotal, openDesigner, readSavedProject } from '../../../dev/testing/openDesigner';
import { readSavedSettings } from '../../../dev/testing/openSettings';
import { enterText, pressButton } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

const VALID_FORM = {
  Name: 'Caxton',
  Width: '508',
  Depth: '394',
  Height: '150',
  'Cutout width': '438',
  'Cutout depth': '330',
  'Cutout corner radius': '50',
  Price: '0',
};
const ownSink = createTestSinkModel({ id: 'own', name: 'Caxton', isCustom: true, price: '100' });

async function fillNewSinkForm(overrides = {}) {
  await openDesigner(createTestProject(), 'Sink');
  await pressButton('Add your own sink');
  for (const [label, text] of Object.entries({ ...VALID_FORM, ...overrides })) {
    await enterText(label, text);
  }
}

async function editOwnSink(settings = {}, projectOverrides = {}) {
  const project = createTestProjectWithSink({ sinkId: 'own', ...projectOverrides });
  const services = await openDesigner(project, 'Sink', {
    settings: { customSinkModels: [ownSink], ...settings },
  });
  await pressButton('Edit Caxton');
  return services;
}

function readOwnSinks(services) {
  return readSavedSettings(services).customSinkModels;
}

test('an own sink priced at 0 adds only its cutout to the total', async () => {
  await fillNewSinkForm();

  await pressButton('Save sink');

  expect(getLiveTotal()).toHaveAccessibleName('Estimated total $4,800.00');
});

test('refuses a cutout that is wider than the sink', async () => {
  await fillNewSinkForm({ 'Cutout width': '600' });

  await pressButton('Save sink');

  expect(screen.getByText('The cutout cannot be wider than the sink (508 mm).')).toBeOnTheScreen();
});

test('asks before going back discards the form', async () => {
  await fillNewSinkForm();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a new price in inch display keeps the id and the exact millimetres', async () => {
  const services = await editOwnSink({ displayUnit: 'in' });
  await enterText('Price', '250');

  await pressButton('Save sink');

  expect(readOwnSinks(services)).toEqual([{ ...ownSink, price: '250' }]);
});

test('new geometry leaves the earlier model unchanged for other projects', async () => {
  const services = await editOwnSink();
  await enterText('Cutout width', '450');

  await pressButton('Save sink');

  const { sinkId } = await readSavedProject(services);
  expect(readOwnSinks(services)).toEqual([
    { ...ownSink, active: false },
    { ...ownSink, id: sinkId, cutoutWidthMm: 450 },
  ]);
});

test('new geometry keeps the offset and the setback', async () => {
  const position = { sinkLeftMm: 200, sinkFrontSetbackMm: 60 };
  const services = await editOwnSink({}, position);
  await enterText('Cutout corner radius', '40');

  await pressButton('Save sink');

  expect(await readSavedProject(services)).toMatchObject(position);
});

test('a wider model that would pass the margin is centred', async () => {
  const services = await editOwnSink({}, { sinkLeftMm: 650 });
  await enterText('Width', '600');

  await pressButton('Save sink');

  expect((await readSavedProject(services)).sinkLeftMm).toBe(300);
});

test('new geometry that does not fit blocks the project, so the earlier cutout is not sent', async () => {
  await editOwnSink();
  await enterText('Depth', '480');
  await enterText('Cutout depth', '430');
  await pressButton('Save sink');

  await pressButton('Drawing');

  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});

describe('in client view', () => {
  const { pricing } = createTestSettings({ coefficient: '1.5' });

  test('the form hides the price before the coefficient', async () => {
    await editOwnSink({ pricing, isClientView: true });

    expect(screen.queryByDisplayValue('100')).toBeNull();
  });

  test('saving keeps the hidden price', async () => {
    const services = await editOwnSink({ pricing, isClientView: true });
    await enterText('Name', 'Caxton Oval');

    await pressButton('Save sink');

    expect(readOwnSinks(services)).toEqual([{ ...ownSink, name: 'Caxton Oval' }]);
  });
});
