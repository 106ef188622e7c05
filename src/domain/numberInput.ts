import Big from 'big.js';
import { z } from 'zod';
import { MAX_PRICE } from './money';
import { parseNumberText } from './numberText';

/** A typed number as a decimal string, or the message that tells the user what is wrong. */
export type NumberInputResult =
  { isValid: true; value: string } | { isValid: false; message: string };

export interface DecimalLimits {
  min: string;
  max: string;
}

export type DecimalSeparator = '.' | ',';

const RATE_LIMITS: DecimalLimits = { min: '0.000001', max: '1000000' };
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

function checkLimits(decimal: string, limits: DecimalLimits, message: string): NumberInputResult {
  const value = new Big(decimal);
  return value.gte(limits.min) && value.lte(limits.max)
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
  return checkLimits(decimal, { min: '0', max: MAX_PRICE }, 'Enter a price up to 99,999,999.99.');
}

/** Reads a coefficient or a percentage, in which a lone separator is always the decimal point. */
export function parseDecimal(text: string, limits: DecimalLimits): NumberInputResult {
  const expectedInput = `a number from ${limits.min} to ${limits.max}`;
  const readings = parseNumberText(text);
  return readings
    ? checkLimits(readings.asDecimal, limits, `Enter ${expectedInput}.`)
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
  const rangeMessage = `Enter a rate from ${RATE_LIMITS.min} to ${RATE_LIMITS.max}.`;
  return checkLimits(readings.asDecimal, RATE_LIMITS, rangeMessage);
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

export function createDecimalFieldSchema(limits: DecimalLimits): z.ZodType<string, string> {
  return createFieldSchema(text => parseDecimal(text, limits));
}

export function createRateFieldSchema(separator: DecimalSeparator): z.ZodType<string, string> {
  return createFieldSchema(text => parseRate(text, separator));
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
