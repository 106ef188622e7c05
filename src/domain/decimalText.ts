import Big from 'big.js';
import { getDeviceDecimalSeparator } from './numberInput';

/** Keeps every decimal and adds no grouping, so that a field reads its own text back unchanged. */
export function formatDecimal(value: Big.BigSource, minDecimalCount = 0): string {
  const decimal = new Big(value);
  const digits = decimal.round(minDecimalCount).eq(decimal)
    ? decimal.toFixed(minDecimalCount)
    : decimal.toFixed();
  return digits.replace('.', getDeviceDecimalSeparator());
}

/** `× 1.15` */
export function formatCoefficient(coefficient: Big.BigSource): string {
  return `× ${formatDecimal(coefficient, 2)}`;
}
