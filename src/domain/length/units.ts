import Big from 'big.js';

export type DisplayUnit = 'mm' | 'in';

export const MM_PER_INCH = 25.4;
export const SIXTEENTHS_PER_INCH = 16;

export function roundToWholeMm(lengthMm: Big): number {
  return lengthMm.round(0, Big.roundHalfUp).toNumber();
}

export function convertMmToSixteenths(lengthMm: number): number {
  return Math.round((lengthMm * SIXTEENTHS_PER_INCH) / MM_PER_INCH);
}

export function convertSixteenthsToMm(sixteenthCount: number): number {
  return roundToWholeMm(new Big(sixteenthCount).times(MM_PER_INCH).div(SIXTEENTHS_PER_INCH));
}
