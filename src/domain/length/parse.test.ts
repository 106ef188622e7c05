import fc from 'fast-check';
import { formatLength, parseLength } from '.';

describe('parseLength', () => {
  test.each([
    ['1200', 'mm', 1200],
    [' 1200 MM ', 'mm', 1200],
    ['1,200', 'mm', 1200],
    ['1.200', 'mm', 1200],
    ['1 200', 'mm', 1200],
    ['600,4', 'mm', 600],
    ['120cm', 'mm', 1200],
    ['1,2 m', 'mm', 1200],
    ['48"', 'mm', 1219],
    ['48', 'in', 1219],
    ['22.25', 'in', 565],
    ['22 1/2', 'in', 572],
    ['22-1/2 in', 'in', 572],
    ['22½”', 'in', 572],
    ['5\' 1"', 'in', 1549],
    ['5 ft', 'in', 1524],
    ['3/4', 'in', 19],
    ['900mm', 'in', 900],
    ['609.600', 'mm', 610],
    ['1,200.5', 'mm', 1201],
    ['1.200,5', 'mm', 1201],
    ['1\u202f200\u00a0mm', 'mm', 1200],
    ['１２００', 'mm', 1200],
    ['1.200 m', 'mm', 1200],
    ['1.200', 'in', 30],
    ['1.200 mm', 'in', 1200],
    ['1 m 20 cm', 'mm', 1200],
    ['120 см', 'mm', 1200],
    ['.5', 'in', 13],
    ['22,5', 'in', 572],
    ['22 ½', 'in', 572],
    ['22¹⁄₂″', 'in', 572],
    ["48''", 'mm', 1219],
    ['48 inches', 'mm', 1219],
    ['48 in.', 'mm', 1219],
    ['5’1', 'in', 1549],
    ['5\'-1 1/2"', 'in', 1562],
    ['5 ft. 1 in.', 'mm', 1549],
  ] as const)('reads %j typed in %s as %d mm', (text, unit, expectedMm) => {
    expect(parseLength(text, unit)).toBe(expectedMm);
  });

  test.each([
    ['', 'mm'],
    ['abc', 'mm'],
    ['-600', 'mm'],
    ['2/0', 'in'],
    ['12x5', 'mm'],
    ['.', 'mm'],
    ['1e3', 'mm'],
    ['12 5', 'mm'],
    ['1.2.3', 'mm'],
    ['600-900', 'mm'],
    ['600 mm 5', 'mm'],
    ['1m5', 'mm'],
    ['221/2', 'in'],
    ['5\' 13"', 'in'],
    ['9'.repeat(400), 'mm'],
  ] as const)('refuses %j typed in %s', (text, unit) => {
    expect(parseLength(text, unit)).toBeNull();
  });

  test('reads any displayed length back to the same display', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 5000 }),
        fc.constantFrom('mm', 'in'),
        (lengthMm, unit) => {
          const text = formatLength(lengthMm, unit);
          expect(formatLength(parseLength(text, unit)!, unit)).toBe(text);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
