import fc from 'fast-check';
import { createProjectArbitrary } from '../../../dev/fixtures/arbitraries';
import {
  createTestCollection,
  createTestEdgeProfile,
  createTestShade,
  createTestSinkModel,
} from '../../../dev/fixtures/collection';
import priceCases from '../../../dev/fixtures/priceCases.json';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { sumAmounts } from '../money';
import {
  calculateClientEstimate,
  calculateEstimate,
  DEFAULT_PRICING_SETTINGS,
  formatQuantity,
} from '.';

const collection = createTestCollection();

function calculateTestTotal(project, settings = {}, records = collection) {
  return calculateEstimate(project, records, {
    ...DEFAULT_PRICING_SETTINGS,
    ...settings,
  }).total.toFixed(2);
}

test('acceptance check 3: a 1200 × 500 top at 5000/m² with a front edge at 1000/m costs 4200', () => {
  expect(calculateTestTotal(createTestProject())).toBe('4200.00');
});

test.each(priceCases)(
  'a $lengthMm × $depthMm top with coefficient $coefficient costs $expectedTotal',
  priceCase => {
    const {
      shadePricePerM2,
      edgePricePerM,
      sinkPrice,
      upstandPricePerM,
      cutoutPrice,
      coefficient,
      expectedTotal,
      ...design
    } = priceCase;
    const records = createTestCollection({
      shades: [createTestShade({ basePricePerM2: shadePricePerM2 })],
      edges: [createTestEdgeProfile({ pricePerM: edgePricePerM })],
      sinks: [createTestSinkModel({ price: sinkPrice ?? 0, mounts: ['under', 'vessel'] })],
    });
    const project =
      sinkPrice === null ? createTestProject(design) : createTestProjectWithSink(design);

    expect(
      calculateTestTotal(project, { upstandPricePerM, cutoutPrice, coefficient }, records),
    ).toBe(expectedTotal);
  },
);

test('charges each undermount its price and a cutout', () => {
  const project = createTestProjectWithSink({
    lengthMm: 1600,
    sinkCount: 2,
    sinkSpacingMm: 800,
    sinkLeftMm: 150,
  });
  expect(calculateTestTotal(project)).toBe('13200.00');
});

test('leaves out a sink that does not fit', () => {
  expect(calculateTestTotal(createTestProjectWithSink({ depthMm: 350 }))).toBe('3300.00');
});

test('charges nothing for an upstand without sides', () => {
  expect(calculateTestTotal(createTestProject({ upstandOn: true, upstandSides: [] }))).toBe(
    '4200.00',
  );
});

test('does not charge for thickness', () => {
  expect(calculateTestTotal(createTestProject({ thicknessMm: 40 }))).toBe('4200.00');
});

test('uses a shade override of 0 in place of the base price', () => {
  expect(calculateTestTotal(createTestProject(), { shadePriceOverrides: { s101: '0' } })).toBe(
    '1200.00',
  );
});

test('rounds a converted unit price before it multiplies', () => {
  const { lines } = calculateEstimate(createTestProject(), collection, {
    ...DEFAULT_PRICING_SETTINGS,
    exchangeRate: '0.123457',
  });
  expect(lines[0].unitPrice.toFixed()).toBe('617.29');
});

test('does not apply the exchange rate to an override', () => {
  expect(
    calculateTestTotal(createTestProject(), {
      exchangeRate: 2,
      edgePriceOverrides: { pencil: '1000' },
    }),
  ).toBe('7200.00');
});

test('does not apply the exchange rate to an own sink', () => {
  const records = createTestCollection({
    sinks: [createTestSinkModel({ price: '100', isCustom: true })],
  });
  expect(calculateTestTotal(createTestProjectWithSink(), { exchangeRate: 2 }, records)).toBe(
    '9100.00',
  );
});

test('has no line for an unknown shade', () => {
  const { lines } = calculateEstimate(
    createTestProject({ shadeId: 'unknown' }),
    collection,
    DEFAULT_PRICING_SETTINGS,
  );
  expect(lines.map(line => line.kind)).toEqual(['edge', 'coefficient']);
});

test('shows every decimal of an area', () => {
  const { lines } = calculateEstimate(
    createTestProject({ lengthMm: 1219, depthMm: 559 }),
    collection,
    DEFAULT_PRICING_SETTINGS,
  );
  expect(formatQuantity('shade', lines[0].quantity)).toBe('0.681421 m²');
});

test.each([
  ['calculateEstimate', calculateEstimate],
  ['calculateClientEstimate', calculateClientEstimate],
])('the lines of %s add up to the total', (_name, calculate) => {
  const coefficients = fc
    .integer({ min: 10, max: 1000 })
    .map(percent => (percent / 100).toFixed(2));
  fc.assert(
    fc.property(createProjectArbitrary(collection), coefficients, (project, coefficient) => {
      const { lines, total } = calculate(project, collection, {
        ...DEFAULT_PRICING_SETTINGS,
        coefficient,
        exchangeRate: '0.91373',
      });
      expect(sumAmounts(lines.map(line => line.amount)).toFixed()).toBe(total.toFixed());
    }),
    { seed: 1, numRuns: 300 },
  );
});
