import {
  formatLength,
  formatLengthRange,
  formatLengthValue,
  formatSize,
  preventBreaksInLengths,
} from '.';

test.each([
  [1200, 'mm', '1200 mm'],
  [380.5, 'mm', '380.5 mm'],
  [1219, 'in', '48"'],
  [572, 'in', '22 1/2"'],
  [500, 'in', '19 11/16"'],
  [12, 'in', '1/2"'],
  [0, 'in', '0"'],
  [-19, 'in', '-3/4"'],
] as const)('formats %d mm in %s as %s', (lengthMm, unit, expectedText) => {
  expect(formatLength(lengthMm, unit)).toBe(expectedText);
});

test.each([
  ['mm', '1219'],
  ['in', '48"'],
] as const)('formats a bare value in %s as %s', (unit, expectedText) => {
  expect(formatLengthValue(1219, unit)).toBe(expectedText);
});

test.each([
  ['mm', '1219 × 559 mm'],
  ['in', '48" × 22"'],
] as const)('formats a size in %s as %s', (unit, expectedText) => {
  expect(formatSize([1219, 559], unit)).toBe(expectedText);
});

test('names the unit once in a millimetre range', () => {
  expect(formatLengthRange(400, 3000, 'mm')).toBe('400–3000 mm');
});

test.each([
  ['At least 23 5/8" × 14 9/16".', 'At least 23\u00a05/8" × 14\u00a09/16".'],
  ['Space them 762 mm apart', 'Space them 762\u00a0mm apart'],
  ['2.20 m of edge', '2.20\u00a0m of edge'],
  ['12 minutes', '12 minutes'],
])('prevents line breaks only inside the lengths of "%s"', (text, expectedText) => {
  expect(preventBreaksInLengths(text)).toBe(expectedText);
});
