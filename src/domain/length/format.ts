import { convertMmToSixteenths, SIXTEENTHS_PER_INCH, type DisplayUnit } from './units';

function formatFraction(numerator: number, denominator: number): string {
  return numerator % 2 === 0
    ? formatFraction(numerator / 2, denominator / 2)
    : `${numerator}/${denominator}`;
}

function formatInches(lengthMm: number): string {
  const sixteenthCount = convertMmToSixteenths(Math.abs(lengthMm));
  if (sixteenthCount === 0) {
    return '0';
  }
  const wholeInches = Math.floor(sixteenthCount / SIXTEENTHS_PER_INCH);
  const numerator = sixteenthCount % SIXTEENTHS_PER_INCH;
  const parts = [
    wholeInches > 0 && String(wholeInches),
    numerator > 0 && formatFraction(numerator, SIXTEENTHS_PER_INCH),
  ];
  return (lengthMm < 0 ? '-' : '') + parts.filter(Boolean).join(' ');
}

/** The number alone, as an input holds it: `1200`, `22 1/2`. */
export function formatLengthNumber(lengthMm: number, unit: DisplayUnit): string {
  return unit === 'in' ? formatInches(lengthMm) : String(Math.round(lengthMm * 10) / 10);
}

/** The short form for labels: `1200`, `22 1/2"`. */
export function formatLengthValue(lengthMm: number, unit: DisplayUnit): string {
  return formatLengthNumber(lengthMm, unit) + (unit === 'in' ? '"' : '');
}

function formatLengths(lengthsMm: readonly number[], unit: DisplayUnit, separator: string): string {
  const values = lengthsMm.map(lengthMm => formatLengthValue(lengthMm, unit));
  return values.join(separator) + (unit === 'mm' ? ' mm' : '');
}

/** `1200 mm`, `22 1/2"`. */
export function formatLength(lengthMm: number, unit: DisplayUnit): string {
  return formatLengths([lengthMm], unit, '');
}

/** `1200 × 500 × 20 mm`, `48" × 22"`. */
export function formatSize(lengthsMm: readonly number[], unit: DisplayUnit): string {
  return formatLengths(lengthsMm, unit, ' × ');
}

/** `400–3000 mm`, `1/2"–1 9/16"`. */
export function formatLengthRange(minMm: number, maxMm: number, unit: DisplayUnit): string {
  return formatLengths([minMm, maxMm], unit, '–');
}

/** Stops a line from breaking between a number and its fraction or unit, anywhere in `text`. */
export function preventBreaksInLengths(text: string): string {
  return text.replace(/(\d) (?=\d+\/\d|mm?\b)/g, '$1\u00a0');
}
