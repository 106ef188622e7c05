import { screen } from '@testing-library/react-native';
import { createTestShade } from '../../../dev/fixtures/collection';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { createTestSettings } from '../../../dev/fixtures/settings';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { pressButton } from '../../../dev/testing/renderApp';
import type { Project } from '../../domain/project';

jest.useFakeTimers();

const FULL_PROJECT = createTestProjectWithSink({
  upstandOn: true,
  upstandHeightMm: 100,
  upstandSides: ['back'],
  edgeSides: ['front', 'left', 'right'],
});
const DEALER_PRICING = { coefficient: '1.15', shadePriceOverrides: { s101: '7400' } };

async function openEstimate(project: Project, settings = createTestSettings()) {
  await openDesigner(project, 'Size', { settings });
  await pressButton(/^Estimated total/);
}

function listRows() {
  return screen
    .getAllByLabelText(/^(Stone area|Shade cost|Edge|Upstand|Sink|Sink cutout|Coefficient|Total), /)
    .map(row => row.props['aria-label']);
}

test('shows every line with its arithmetic', async () => {
  await openEstimate(FULL_PROJECT, createTestSettings(DEALER_PRICING));

  expect(listRows()).toEqual([
    'Stone area, Top 0.60 m² + upstand 0.12 m², 0.72 m²',
    'Shade cost, Your price, 0.72 m² × $7,400.00, $5,328.00',
    'Edge, Pencil: front, left, right · 2.20 m × $1,000.00, $2,200.00',
    'Upstand, 100 mm: back · 1.20 m × $800.00, $960.00',
    'Sink, Linea 50, undermount · 1 × $3,200.00, $3,200.00',
    'Sink cutout, 456 × 300 mm · 1 × $600.00, $600.00',
    'Coefficient, $12,288.00 × 1.15, +$1,843.20',
    'Total, $14,131.20',
  ]);
});

test('client view has no coefficient, unit price or override mark', async () => {
  await openEstimate(FULL_PROJECT, createTestSettings(DEALER_PRICING, { isClientView: true }));

  expect(listRows()).toEqual([
    'Stone area, Top 0.60 m² + upstand 0.12 m², 0.72 m²',
    'Shade cost, 0.72 m², $6,127.20',
    'Edge, Pencil: front, left, right · 2.20 m, $2,530.00',
    'Upstand, 100 mm: back · 1.20 m, $1,104.00',
    'Sink, Linea 50, undermount · Quantity 1, $3,680.00',
    'Sink cutout, 456 × 300 mm · Quantity 1, $690.00',
    'Total, $14,131.20',
  ]);
});

test('a line that does not apply says so', async () => {
  await openEstimate(createTestProject());

  expect(listRows()).toEqual(
    expect.arrayContaining(['Upstand, No upstand', 'Sink, No sink', 'Sink cutout, No sink']),
  );
});

test('says that the estimate is preliminary', async () => {
  await openEstimate(createTestProject());
  expect(screen.getByText(/This is a preliminary estimate/)).toBeOnTheScreen();
});

test('marks the sample collection’s prices', async () => {
  await openEstimate(createTestProject());
  expect(screen.getByText('Sample prices')).toBeOnTheScreen();
});

test('leaves a sink that does not fit out of the total', async () => {
  await openEstimate(createTestProjectWithSink({ depthMm: 350 }));

  expect(listRows()).toEqual(
    expect.arrayContaining(['Sink, Not priced. Sink does not fit this top', 'Total, $3,300.00']),
  );
});

test('does not price an unknown shade at 0', async () => {
  await openEstimate(createTestProject({ shadeId: 'unknown' }));

  expect(listRows()).toContain('Shade cost, Not priced. It is not in the collection');
});

test('warns about a discontinued shade', async () => {
  const restoredRecords = {
    shades: [createTestShade({ id: 'old', active: false })],
    sinks: [],
    edges: [],
  };
  await openEstimate(
    createTestProject({ shadeId: 'old' }),
    createTestSettings({}, { restoredRecords }),
  );

  expect(screen.getByRole('alert', { name: /Shade discontinued/ })).toBeOnTheScreen();
});

test('"View drawing" opens the drawing', async () => {
  await openEstimate(createTestProject());

  await pressButton('View drawing');

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
});
