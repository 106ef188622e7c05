import Big from 'big.js';
import { formatMoney, formatMoneyDifference, roundToMatchTotal } from './money';

test('gives the missing cent to the largest remainder', () => {
  const items = [{ exact: '1.004' }, { exact: '2.003' }, { exact: '3.002' }];
  const amounts = roundToMatchTotal(items, item => new Big(item.exact)).map(item =>
    item.amount.toFixed(2),
  );
  expect(amounts).toEqual(['1.01', '2.00', '3.00']);
});

test('shows two decimals in a currency that usually has none', () => {
  expect(formatMoney('4200', 'JPY')).toMatch(/4,200\.00/);
});

test('rounds half a cent up', () => {
  expect(formatMoney('1.005', 'USD')).toBe('$1.01');
});

test('shows the sign of a difference', () => {
  expect([12, -12].map(value => formatMoneyDifference(new Big(value), 'USD'))).toEqual([
    '+$12.00',
    '−$12.00',
  ]);
});
