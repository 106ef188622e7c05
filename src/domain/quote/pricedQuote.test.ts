import { createTestCollection } from '../../../dev/fixtures/collection';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import {
  createTestQuote,
  createTestQuoteLine,
  createTestServiceLine,
} from '../../../dev/fixtures/quote';
import { DEFAULT_PRICING_SETTINGS } from '../pricing';
import { priceQuote } from '.';

function priceTestQuote(
  quoteOverrides,
  { projects = [createTestProject()], coefficient = 1 } = {},
) {
  return priceQuote(createTestQuote(quoteOverrides), {
    projects: Object.fromEntries(projects.map(project => [project.id, project])),
    collection: createTestCollection(),
    pricing: { ...DEFAULT_PRICING_SETTINGS, coefficient },
  });
}

test('uses the coefficient in the settings when the quote has none', () => {
  expect(priceTestQuote({}, { coefficient: 1.5 }).totals.total.toFixed()).toBe('6300');
});

test('replaces the coefficient in the settings with that of the quote', () => {
  expect(priceTestQuote({ coefficient: '2' }, { coefficient: 1.5 }).totals.total.toFixed()).toBe(
    '8400',
  );
});

test('does not apply the coefficient to a service line', () => {
  const serviceLines = [createTestServiceLine('100')];

  expect(priceTestQuote({ coefficient: '2', serviceLines }).totals.total.toFixed()).toBe('8500');
});

test('names the line whose project was deleted', () => {
  const lines = [
    createTestQuoteLine(),
    createTestQuoteLine(createTestProject({ id: 'deleted', name: 'Lobby' })),
  ];

  expect(priceTestQuote({ lines }).blockingMessage).toMatch(/^Line 2, Lobby: Project was deleted/);
});

test('names the line whose sink does not fit, by the current name of its project', () => {
  const projects = [createTestProjectWithSink({ name: 'Suite', depthMm: 350 })];

  expect(priceTestQuote({}, { projects }).blockingMessage).toMatch(
    /^Line 1, Suite: Sink does not fit this top/,
  );
});

test('blocks a quote without lines', () => {
  expect(priceTestQuote({ lines: [] }).blockingMessage).toMatch(/^Add a top/);
});
