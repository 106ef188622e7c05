import {
  allowEmptyField,
  parseDecimal,
  parsePrice,
  parseRate,
  priceFieldSchema,
} from './numberInput';

const TEST_RANGE = { min: '0.10', max: '10.00' };

function createRefusal(messagePart: string) {
  return { isValid: false, message: expect.stringContaining(messagePart) };
}

describe('parsePrice', () => {
  test.each([
    ['0', '0'],
    ['1,200', '1200'],
    ['1.200', '1200'],
    ['120,000', '120000'],
    ['12,5', '12.5'],
    ['1,200.50', '1200.5'],
    ['1.200,50', '1200.5'],
    ['1\u00a0200,50 €', '1200.5'],
    ["CHF 1'200.50", '1200.5'],
    ['₹1,20,000', '120000'],
    [' $ 5000 ', '5000'],
    ['99,999,999.99', '99999999.99'],
  ])('reads %j as %s', (text, value) => {
    expect(parsePrice(text)).toEqual({ isValid: true, value });
  });

  test.each([
    ['', 'Enter a price'],
    ['$', 'not a number'],
    ['abc', 'not a number'],
    ['5k', 'not a number'],
    ['1,2,3', 'not a number'],
    ['-5', 'negative'],
    ['1234.567', 'two decimal places'],
    ['100000000', '99,999,999.99'],
  ])('refuses %j with "%s"', (text, messagePart) => {
    expect(parsePrice(text)).toEqual(createRefusal(messagePart));
  });
});

describe('parseDecimal', () => {
  test.each([
    ['1,5', '1.5'],
    ['1.125', '1.125'],
    ['1,125', '1.125'],
    ['.1', '0.1'],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimal(text, TEST_RANGE)).toEqual({ isValid: true, value });
  });

  test.each(['', 'x', '0.09', '10.01', '5%'])('refuses %j and names the range', text => {
    expect(parseDecimal(text, TEST_RANGE)).toEqual(createRefusal('from 0.10 to 10.00'));
  });
});

describe('parseRate', () => {
  test.each([
    ['1.085', '.', '1.085'],
    ['1,085', ',', '1.085'],
    ['0,92', '.', '0.92'],
    ['0,925', '.', '0.925'],
    ['16,250.5', '.', '16250.5'],
  ] as const)('reads %j with the device separator "%s" as %s', (text, separator, value) => {
    expect(parseRate(text, separator)).toEqual({ isValid: true, value });
  });

  test('offers both readings of an ambiguous rate', () => {
    expect(parseRate('1,085', '.')).toEqual(createRefusal('Enter 1085 or 1.085.'));
  });

  test('refuses a rate of 0', () => {
    expect(parseRate('0', '.')).toEqual(createRefusal('Enter a rate from'));
  });
});

describe('an optional field', () => {
  const schema = allowEmptyField(priceFieldSchema);

  test('gives null when blank', () => {
    expect(schema.parse(' ')).toBeNull();
  });

  test('gives the parsed value when filled', () => {
    expect(schema.parse('1,200')).toBe('1200');
  });

  test('reports unreadable text', () => {
    expect(schema.safeParse('abc').error?.issues[0].message).toContain('not a number');
  });
});
