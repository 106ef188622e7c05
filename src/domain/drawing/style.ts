import type { DisplayUnit } from '../length';
import type { SvgAttributes } from '../svg';
import type { TextStyle } from './layout';

export interface DrawingPalette {
  paper: string;
  ink: string;
  secondaryInk: string;
  stone: string;
  upstand: string;
  accent: string;
  accentMuted: string;
}

/** Sizes are in the picture's units: points on paper, and density-independent pixels on screen. */
export interface DrawingStyle {
  palette: DrawingPalette;
  fontSize: number;
  displayUnit: DisplayUnit;
}

export interface ViewOptions extends DrawingStyle {
  unitsPerMm: number;
}

export type LineKind = 'outline' | 'finishedEdge' | 'dimension' | 'extension' | 'hidden' | 'center';

/** Kinds differ in weight and dashes, so that a black and white print keeps them apart. */
export function getLineAttributes(kind: LineKind, style: DrawingStyle): SvgAttributes {
  const { ink, secondaryInk, accent } = style.palette;
  const [stroke, widthEm, strokeDasharray] = (
    {
      outline: [ink, 0.11],
      finishedEdge: [accent, 0.3],
      dimension: [ink, 0.065],
      extension: [secondaryInk, 0.045],
      hidden: [ink, 0.065, '4 2.5'],
      center: [secondaryInk, 0.05, '8 2 1.5 2'],
    } satisfies Record<LineKind, [string, number, string?]>
  )[kind];
  return { fill: 'none', stroke, strokeWidth: widthEm * style.fontSize, strokeDasharray };
}

export function getLabelStyle({ fontSize, palette }: DrawingStyle): TextStyle {
  return { size: fontSize, color: palette.ink };
}

export function getHeadingStyle(style: DrawingStyle): TextStyle {
  return { ...getLabelStyle(style), font: 'bold' };
}
