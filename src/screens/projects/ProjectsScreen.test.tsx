import { fireEvent, screen } from '@testing-library/react-native';
import bundle from '../../../collection/bundle.json';
import { createFakeServices } from '../../../dev/fakes';
import { hangForever } from '../../../dev/fakes/faults';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { createStorageEntries } from '../../../dev/fixtures/storageEntries';
import { listStoredKeys } from '../../../dev/testing/launchStore';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { formatMoney } from '../../domain/money';
import * as estimate from '../../domain/pricing/estimate';

jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00') });
afterEach(() => jest.restoreAllMocks());

const HOTEL = createTestProject({ updatedAt: new Date('2027-01-09T12:00:00').toISOString() });
const COTTAGE = createTestProject({
  id: 'project-2',
  name: 'Café cottage',
  updatedAt: '2027-01-02T12:00:00.000Z',
});

const UNREADABLE_ENTRIES = { 'project:a': '{', 'project:b': '', 'send:c': '{"schemaVersion":99}' };

function listCardNames() {
  return screen
    .getAllByRole('button', { name: /^Options for/ })
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

test('invites the user to create the first project', async () => {
  await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('acceptance check 2: a new project saves, and its total appears on the card', async () => {
  const shade = bundle.shades[1]!;
  const services = await renderApp();
  await pressButton('Create');
  await enterText('Project name', 'Hotel 2F');
  await pressButton('Create project');
  await enterText('Length', '1200');
  await enterText('Depth', '500');
  await pressByRole('tab', 'Shade');
  await pressByRole('radio', shade.name);
  await pressButton('Back from Hotel 2F');

  await restartApp(services);

  const expectedTotal = formatMoney(0.6 * shade.basePricePerM2 + 1200, 'USD');
  expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  expect(screen.getByText(`${shade.name} · 1200 × 500 mm`)).toBeOnTheScreen();
});

test('refuses an empty name', async () => {
  await renderApp();
  await pressButton('Create');

  await pressButton('Create project');

  expect(screen.getByText('Enter a name for the project.')).toBeOnTheScreen();
});

test('starts from the chosen template', async () => {
  await renderApp();
  await pressButton('New');
  await enterText('Project name', 'Suite');
  await pressByRole('radio', 'Double vanity');

  await pressButton('Create project');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('1600');
});

test('creates one project for a double tap', async () => {
  const services = await renderApp();
  await pressButton('New');
  await enterText('Project name', 'Suite');
  const button = screen.getByRole('button', { name: 'Create project' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(50);

  expect(listStoredKeys(services, 'project')).toHaveLength(1);
});

test('reads a card as its name, total, shade, size and date', async () => {
  await renderApp({ projects: [HOTEL] });

  expect(
    screen.getByRole('button', {
      name: 'Hotel 2F, $4,200.00, Alpine White · 1200 × 500 mm, Yesterday',
    }),
  ).toBeOnTheScreen();
});

test('lists the most recently edited project first', async () => {
  await renderApp({ projects: [COTTAGE, HOTEL] });

  expect(listCardNames()).toEqual(['Hotel 2F', 'Café cottage']);
});

test.each([
  ['Sink does not fit this top', { depthMm: 350 }],
  ['Shade is not in the collection', { shadeId: 'unknown' }],
  ['1 fit warning', { wallSides: ['left' as const], sinkLeftMm: 50 }],
])('shows the badge "%s"', async (label, overrides) => {
  await renderApp({ projects: [createTestProjectWithSink(overrides)] });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('shows a badge for a discontinued shade', async () => {
  const discontinuedShade = { ...bundle.shades[0]!, id: 'old-shade', active: false };
  const restoredRecords = { shades: [discontinuedShade], sinks: [], edges: [] };

  await renderApp({
    projects: [{ ...HOTEL, shadeId: 'old-shade' }],
    settings: { restoredRecords },
  });

  expect(screen.getByText('Shade discontinued')).toBeOnTheScreen();
});

test('renders only the changed card again', async () => {
  await renderApp({ projects: [HOTEL, COTTAGE] });
  await pressButton('Options for Hotel 2F');
  await pressButton('Rename');
  await enterText('Project name', 'Hotel 3F');
  const calculateTotal = jest.spyOn(estimate, 'calculateTotal');

  await pressButton('Save');

  expect(calculateTotal.mock.calls.map(([project]) => project.name)).toEqual(['Hotel 3F']);
});

test('finds a project by name, ignoring case and accents', async () => {
  await renderApp({ projects: [HOTEL, COTTAGE] });

  await enterText('Search projects', 'CAFE');

  expect(listCardNames()).toEqual(['Café cottage']);
});

test('finds a project by its shade’s article code', async () => {
  const shade = bundle.shades[1]!;
  await renderApp({ projects: [HOTEL, { ...COTTAGE, shadeId: shade.id }] });

  await enterText('Search projects', shade.articleCode);

  expect(listCardNames()).toEqual(['Café cottage']);
});

test('leads from a search without results back to all projects', async () => {
  await renderApp({ projects: [HOTEL] });
  await enterText('Search projects', 'zzz');

  await pressButton('Show all projects');

  expect(listCardNames()).toEqual(['Hotel 2F']);
});

test('does not report missing results while projects are still loading', async () => {
  const projects = Array.from({ length: 11 }, (_, index) =>
    createTestProject({ id: `project-${index}` }),
  );
  const services = createFakeServices({ storageEntries: createStorageEntries({ projects }) });
  const { getMany } = services.storage;
  jest
    .spyOn(services.storage, 'getMany')
    .mockImplementation(keys =>
      keys.includes('project:project-10') ? hangForever() : getMany(keys),
    );
  await renderApp({ services });

  await enterText('Search projects', 'zzz');

  expect(screen.getByLabelText('Loading projects')).toBeOnTheScreen();
  expect(screen.queryByText('No projects found')).toBeNull();
});

test('reports unreadable records of every kind', async () => {
  await renderApp({ projects: [HOTEL], storageEntries: UNREADABLE_ENTRIES });
  expect(screen.getByText('Could not open 2 projects, 1 email')).toBeOnTheScreen();
});

test('lists the readable projects beside unreadable records', async () => {
  await renderApp({ projects: [HOTEL], storageEntries: UNREADABLE_ENTRIES });
  expect(listCardNames()).toEqual(['Hotel 2F']);
});
