import Big from 'big.js';
import { parseNumberText } from '../numberText';
import { MM_PER_INCH, roundToWholeMm, type DisplayUnit } from './units';

const MAX_TEXT_LENGTH = 40;

const MM_PER_UNIT = { mm: 1, cm: 10, m: 1000, in: MM_PER_INCH, ft: 304.8 };
type LengthUnit = keyof typeof MM_PER_UNIT;

const UNIT_SPELLINGS: [LengthUnit, RegExp][] = [
  ['mm', /^(mm|мм|millimet(re|er)s?)\.?$/],
  ['cm', /^(cm|см|centimet(re|er)s?)\.?$/],
  ['m', /^(m|м|met(re|er)s?)\.?$/],
  ['in', /^("|in|ins|inch|inches)\.?$/],
  ['ft', /^('|ft|foot|feet)\.?$/],
];

const TERM_PATTERN = /^([\d.,][\d.,/ -]*)([^\d ,-]*)[ ,-]*(.*)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;

function normalizeLengthText(text: string): string {
  return (
    text
      // Without a space, NFKC would join the numerator to the whole number: 22½ to 221/2.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .replace(/[’‘´`]/g, "'")
      .normalize('NFKC')
      .toLowerCase()
      .replace(/′/g, "'")
      .replace(/[”“]|''/g, '"')
      .replace(/⁄/g, '/')
      .replace(/[‐–—]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function parseQuantity(text: string, unit: LengthUnit): Big | null {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    const [, whole = '0', numerator = '', denominator = ''] = fractionMatch;
    // An improper fraction is most likely a missing space: 221/2 for 22 1/2.
    return Number(numerator) < Number(denominator)
      ? new Big(numerator).div(denominator).plus(whole)
      : null;
  }
  const readings = parseNumberText(text);
  if (!readings) {
    return null;
  }
  const isGrouped = unit === 'mm' && readings.asGrouped?.length === 4;
  return new Big((isGrouped && readings.asGrouped) || readings.asDecimal);
}

function findUnit(spelling: string): LengthUnit | undefined {
  return UNIT_SPELLINGS.find(([, pattern]) => pattern.test(spelling))?.[0];
}

/** Reads one term, or terms of decreasing unit such as `5' 1"`. Each unit is below `maxUnitMm`. */
function parseTerms(text: string, defaultUnit?: LengthUnit, maxUnitMm = Infinity): Big | null {
  const [, quantityText = '', unitText = '', remainingText = ''] = TERM_PATTERN.exec(text) ?? [];
  const unit = unitText ? findUnit(unitText) : defaultUnit;
  if (!unit || MM_PER_UNIT[unit] >= maxUnitMm) {
    return null;
  }
  const termMm = parseQuantity(quantityText.trim(), unit)?.times(MM_PER_UNIT[unit]) ?? null;
  if (!termMm || !remainingText) {
    return termMm;
  }
  if (unit !== 'ft' && unit !== 'm') {
    return null;
  }
  const remainderMm = parseTerms(
    remainingText,
    unit === 'ft' ? 'in' : undefined,
    MM_PER_UNIT[unit],
  );
  return remainderMm?.lt(MM_PER_UNIT[unit]) ? termMm.plus(remainderMm) : null;
}

/** Reads a typed length as whole millimetres. A typed unit overrides `unit`. */
export function parseLength(text: string, unit: DisplayUnit): number | null {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return null;
  }
  const lengthMm = parseTerms(normalizeLengthText(text), unit);
  return lengthMm && roundToWholeMm(lengthMm);
}
