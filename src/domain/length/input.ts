import { z } from 'zod';
import { clampToRange } from '../range';
import { formatLength, formatLengthNumber, formatLengthValue } from './format';
import { parseLength } from './parse';
import { convertMmToSixteenths, convertSixteenthsToMm, type DisplayUnit } from './units';

export interface LengthLimits {
  minMm: number;
  maxMm: number;
  unit: DisplayUnit;
}

type LengthReading =
  | { status: 'valid'; valueMm: number }
  | { status: 'clamped'; valueMm: number; message: string }
  | { status: 'unreadable'; message: string };

/** A length that displays the same as a limit is that limit, so 1/2" is the 12 mm sheet. */
function snapToLimit(lengthMm: number, { minMm, maxMm, unit }: LengthLimits): number {
  const text = formatLengthNumber(lengthMm, unit);
  return [minMm, maxMm].find(limitMm => formatLengthNumber(limitMm, unit) === text) ?? lengthMm;
}

function clampLength(lengthMm: number, { minMm, maxMm }: LengthLimits): number {
  return clampToRange(lengthMm, { min: minMm, max: maxMm });
}

function formatRangeMessage({ minMm, maxMm, unit }: LengthLimits): string {
  return `Enter a length from ${formatLengthValue(minMm, unit)} to ${formatLength(maxMm, unit)}.`;
}

export function readLengthInput(text: string, limits: LengthLimits): LengthReading {
  const parsedMm = parseLength(text, limits.unit);
  if (parsedMm === null) {
    return { status: 'unreadable', message: `That is not a length. ${formatRangeMessage(limits)}` };
  }
  const snappedMm = snapToLimit(parsedMm, limits);
  const valueMm = clampLength(snappedMm, limits);
  return valueMm === snappedMm
    ? { status: 'valid', valueMm }
    : { status: 'clamped', valueMm, message: formatRangeMessage(limits) };
}

/** A form field that holds typed text and gives whole millimetres. */
export function createLengthFieldSchema(limits: LengthLimits): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = readLengthInput(text, limits);
    if (reading.status === 'valid') {
      return reading.valueMm;
    }
    context.addIssue(text.trim() ? reading.message : formatRangeMessage(limits));
    return z.NEVER;
  });
}

/** The inch step nearest to `stepMm`, in sixteenths: 1/8", 1/4", 1/2" or 1". */
function getInchStep(stepMm: number): number {
  return [2, 4, 8].find(sixteenthCount => convertSixteenthsToMm(sixteenthCount) >= stepMm) ?? 16;
}

function getNextGridValue(value: number, step: number, direction: 1 | -1): number {
  const gridIndex = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
  return (gridIndex + direction) * step;
}

/** Moves to the next multiple of the step, within the limits. */
export function stepLength(
  valueMm: number,
  direction: 1 | -1,
  stepMm: number,
  limits: LengthLimits,
): number {
  const nextMm =
    limits.unit === 'mm'
      ? getNextGridValue(valueMm, stepMm, direction)
      : convertSixteenthsToMm(
          getNextGridValue(convertMmToSixteenths(valueMm), getInchStep(stepMm), direction),
        );
  return clampLength(snapToLimit(nextMm, limits), limits);
}

/** Replaces whatever follows the whole inches in `text` with `fraction`. */
export function replaceInchFraction(text: string, fraction: string): string {
  const wholeInches = /^\s*(\d+)(?![\d/])/.exec(text)?.[1];
  return wholeInches ? `${wholeInches} ${fraction}` : fraction;
}
