import Big from 'big.js';
import { formatQuantity } from './lineText';

afterEach(() => jest.restoreAllMocks());

test('a length has a decimal comma where 2.384 would be read as 2384', () => {
  const germanFormat = new Intl.NumberFormat('de-DE');
  jest.spyOn(Intl, 'NumberFormat').mockReturnValue(germanFormat);

  expect(formatQuantity('edge', new Big('2.384'))).toBe('2,384 m');
});
