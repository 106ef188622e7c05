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

interface LineStyle {
  color: keyof DrawingPalette;
  widthEm: number;
  dashes?: string;
}

/** Kinds differ in weight and dashes, so that a black and white print keeps them apart. */
const LINE_STYLES: Record<LineKind, LineStyle> = {
  outline: { color: 'ink', widthEm: 0.11 },
  finishedEdge: { color: 'accent', widthEm: 0.3 },
  dimension: { color: 'ink', widthEm: 0.065 },
  extension: { color: 'secondaryInk', widthEm: 0.045 },
  hidden: { color: 'ink', widthEm: 0.065, dashes: '4 2.5' },
  center: { color: 'secondaryInk', widthEm: 0.05, dashes: '8 2 1.5 2' },
};

export function getLineAttributes(kind: LineKind, style: DrawingStyle): SvgAttributes {
  const { color, widthEm, dashes } = LINE_STYLES[kind];
  return {
    fill: 'none',
    stroke: style.palette[color],
    strokeWidth: widthEm * style.fontSize,
    strokeDasharray: dashes,
  };
}

export function getLabelStyle({ fontSize, palette }: DrawingStyle): TextStyle {
  return { size: fontSize, color: palette.ink };
}

export function getHeadingStyle(style: DrawingStyle): TextStyle {
  return { ...getLabelStyle(style), font: 'bold' };
}
