import Big from 'big.js';
import { z } from 'zod';
import { MAX_PRICE } from './money';
import { parseNumberText } from './numberText';

/** A typed number as a decimal string, or the message that tells the user what is wrong. */
type NumberInputResult = { isValid: true; value: string } | { isValid: false; message: string };

interface DecimalRange {
  min: string;
  max: string;
}

export type DecimalSeparator = '.' | ',';

const RATE_RANGE: DecimalRange = { min: '0.000001', max: '1000000' };
const CURRENCY_MARK =
  '(?:[A-Z]{0,2}[$¢£¥€₠-₿฿]|[A-Z]{3}|zł|Kč|kr\\.?|Ft|lei|руб\\.?|грн\\.?|円|元)';
const CURRENCY_MARK_PATTERN = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`);

function refuseInput(message: string): NumberInputResult {
  return { isValid: false, message };
}

function refuseUnreadable(text: string, expectedInput: string): NumberInputResult {
  const cause = /^\D*[-−]\D*\d/.test(text) ? 'It cannot be negative.' : 'That is not a number.';
  return refuseInput(text.trim() ? `${cause} Enter ${expectedInput}.` : `Enter ${expectedInput}.`);
}

function checkRange(decimal: string, range: DecimalRange, message: string): NumberInputResult {
  const value = new Big(decimal);
  return value.gte(range.min) && value.lte(range.max)
    ? { isValid: true, value: value.toFixed() }
    : refuseInput(message);
}

/** One separator followed by exactly three digits is grouping: `1,200` and `1.200` are 1200. */
export function parsePrice(text: string): NumberInputResult {
  const readings = parseNumberText(text.trim().replace(CURRENCY_MARK_PATTERN, ''));
  if (!readings) {
    return refuseUnreadable(text, 'a price such as 1200 or 1200.50');
  }
  const decimal = readings.asGrouped ?? readings.asDecimal;
  if (/\.\d{3}/.test(decimal)) {
    return refuseInput('Use at most two decimal places.');
  }
  return checkRange(decimal, { min: '0', max: MAX_PRICE }, 'Enter a price up to 99,999,999.99.');
}

/** Reads a coefficient or a percentage, in which a lone separator is always the decimal point. */
export function parseDecimal(text: string, range: DecimalRange): NumberInputResult {
  const expectedInput = `a number from ${range.min} to ${range.max}`;
  const readings = parseNumberText(text);
  return readings
    ? checkRange(readings.asDecimal, range, `Enter ${expectedInput}.`)
    : refuseUnreadable(text, expectedInput);
}

/** Reads an exchange rate, for which both 1.200 and 1200 are plausible. */
export function parseRate(text: string, decimalSeparator: DecimalSeparator): NumberInputResult {
  const readings = parseNumberText(text);
  if (!readings) {
    return refuseUnreadable(text, `a rate such as 0${decimalSeparator}92`);
  }
  if (readings.asGrouped && !text.includes(decimalSeparator)) {
    const decimalText = readings.asDecimal.replace('.', decimalSeparator);
    return refuseInput(
      `“${text.trim()}” can be read in two ways. Enter ${readings.asGrouped} or ${decimalText}.`,
    );
  }
  const rangeMessage = `Enter a rate from ${RATE_RANGE.min} to ${RATE_RANGE.max}.`;
  return checkRange(readings.asDecimal, RATE_RANGE, rangeMessage);
}

export function getDeviceDecimalSeparator(): DecimalSeparator {
  return new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';
}

function createFieldSchema(parse: (text: string) => NumberInputResult): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.isValid) {
      return result.value;
    }
    context.addIssue(result.message);
    return z.NEVER;
  });
}

export const priceFieldSchema = createFieldSchema(parsePrice);

export function createDecimalFieldSchema(range: DecimalRange): z.ZodType<string, string> {
  return createFieldSchema(text => parseDecimal(text, range));
}

/** Lets a field be left empty, which gives null. */
export function allowEmptyField<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
