import { formatLengthValue, type DisplayUnit } from '../length';

/** `['1219']`, or in inches `['48"', '[1219]']`. Several lengths are joined as a size. */
export function listDimensionTexts(lengthsMm: readonly number[], unit: DisplayUnit): string[] {
  const formatInUnit = (textUnit: DisplayUnit): string =>
    lengthsMm.map(lengthMm => formatLengthValue(lengthMm, textUnit)).join(' × ');
  return unit === 'mm' ? [formatInUnit('mm')] : [formatInUnit('in'), `[${formatInUnit('mm')}]`];
}

/** `1219`, or in inches `48" [1219]`. */
export function formatDimension(lengthMm: number, unit: DisplayUnit): string {
  return listDimensionTexts([lengthMm], unit).join(' ');
}

export const UNIT_NOTES: Record<DisplayUnit, string> = {
  mm: 'Dimensions in mm.',
  in: 'Inches are rounded to 1/16; [mm] govern.',
};
