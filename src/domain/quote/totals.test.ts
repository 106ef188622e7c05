import Big from 'big.js';
import fc from 'fast-check';
import { calculateQuoteTotals } from '.';

function calculateTotalTexts(overrides) {
  const totals = calculateQuoteTotals({
    lines: [],
    serviceAmounts: [],
    discountPercent: 0,
    taxPercent: 0,
    ...overrides,
  });
  return Object.fromEntries(
    Object.entries(totals).map(([key, amount]) => [key, amount.toFixed(2)]),
  );
}

test('takes the discount from lines and services, and adds tax on the rest', () => {
  const totals = calculateTotalTexts({
    lines: [
      { unitTotal: '4200', quantity: 2 },
      { unitTotal: '100', quantity: 1 },
    ],
    serviceAmounts: ['1500'],
    discountPercent: 5,
    taxPercent: 20,
  });

  expect(totals).toEqual({
    subtotal: '10000.00',
    discount: '500.00',
    tax: '1900.00',
    total: '11400.00',
  });
});

test('multiplies the rounded unit total by the quantity', () => {
  expect(calculateTotalTexts({ lines: [{ unitTotal: '10.005', quantity: 999 }] }).total).toBe(
    '9999.99',
  );
});

test('rounds a discount of half a cent up', () => {
  expect(calculateTotalTexts({ serviceAmounts: ['20.10'], discountPercent: 5 }).discount).toBe(
    '1.01',
  );
});

test('rounds a tax of half a cent up', () => {
  expect(calculateTotalTexts({ serviceAmounts: ['1.00'], taxPercent: '14.5' }).tax).toBe('0.15');
});

test.each([
  ['a Big', new Big('19.99')],
  ['a number', 19.99],
  ['a string', '19.99'],
])('accepts %s as an amount', (_kind, amount) => {
  const totals = calculateTotalTexts({
    lines: [{ unitTotal: amount, quantity: 3 }],
    serviceAmounts: [amount],
  });

  expect(totals.total).toBe('79.96');
});

test('agrees with integer arithmetic in cents', () => {
  const centsArbitrary = fc.bigInt({ min: 0n, max: 9_999_999_999n });
  const basisPointsArbitrary = fc.bigInt({ min: 0n, max: 10_000n });
  const linesArbitrary = fc.array(fc.tuple(centsArbitrary, fc.integer({ min: 1, max: 999 })));
  const divideBy100 = value => new Big(String(value)).div(100).toFixed(2);
  const applyRate = (cents, basisPoints) => (cents * basisPoints + 5000n) / 10_000n;

  fc.assert(
    fc.property(
      linesArbitrary,
      basisPointsArbitrary,
      basisPointsArbitrary,
      (lines, discountRate, taxRate) => {
        const subtotal = lines.reduce(
          (sum, [cents, quantity]) => sum + cents * BigInt(quantity),
          0n,
        );
        const taxableCents = subtotal - applyRate(subtotal, discountRate);

        const totals = calculateTotalTexts({
          lines: lines.map(([cents, quantity]) => ({ unitTotal: divideBy100(cents), quantity })),
          discountPercent: divideBy100(discountRate),
          taxPercent: divideBy100(taxRate),
        });

        expect(totals.total).toBe(divideBy100(taxableCents + applyRate(taxableCents, taxRate)));
      },
    ),
    { seed: 7 },
  );
});
