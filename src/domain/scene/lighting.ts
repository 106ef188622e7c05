import type { SvgNode } from '../svg';
import type { GradientStop, Painter } from './painter';
import { fillPath, formatEllipse, roundCoordinate, strokePath } from './paths';
import type { ScenePoint } from './projection';

// Light comes from the upper left.

export const SHADOW_COLOR = '#241a10';
export const WHITE = '#ffffff';

export interface Metal {
  highlight: string;
  base: string;
  shade: string;
}

export const BRASS: Metal = { highlight: '#f8e6b0', base: '#cda451', shade: '#8d6a2a' };
export const BLACK_STEEL: Metal = { highlight: '#74777b', base: '#2b2c2e', shade: '#121213' };
export const CHROME: Metal = { highlight: '#ffffff', base: '#b9c0c5', shade: '#646c73' };

/** The stops across a polished cylinder. */
export function getMetalStops(
  { highlight, base, shade }: Metal,
  isCompact = false,
): GradientStop[] {
  if (isCompact) {
    return [
      [0.1, highlight],
      [0.95, shade],
    ];
  }
  return [
    [0, base],
    [0.28, highlight],
    [0.58, base],
    [1, shade],
  ];
}

/** `light` runs from -1, a full shadow, to 1, a full highlight. */
export function createLightStop(offset: number, light: number): GradientStop {
  return [offset, light > 0 ? WHITE : SHADOW_COLOR, Math.abs(light)];
}

export function paintSoftShadow(
  painter: Painter,
  [x, y]: ScenePoint,
  radiusX: number,
  radiusY: number,
  opacity: number,
): SvgNode {
  const fill = painter.defineRadial('shadow', [
    [0, SHADOW_COLOR, 1],
    [0.55, SHADOW_COLOR, 0.62],
    [0.82, SHADOW_COLOR, 0.17],
    [1, SHADOW_COLOR, 0],
  ]);
  return fillPath(formatEllipse(x, y, radiusX, radiusY), fill, opacity);
}

/** Draws a polished tube of diameter `width` along `d`. */
export function paintTube(painter: Painter, d: string, metal: Metal, width: number): SvgNode[] {
  const paintStroke = (color: string, fraction: number, offset: number): SvgNode =>
    strokePath(d, color, roundCoordinate(width * fraction), {
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
      transform:
        offset > 0
          ? `translate(${roundCoordinate(-width * offset)} ${roundCoordinate(-width * offset)})`
          : undefined,
    });
  return painter.isDetailed
    ? [
        paintStroke(metal.shade, 1, 0),
        paintStroke(metal.base, 0.7, 0.08),
        paintStroke(metal.highlight, 0.24, 0.16),
      ]
    : [paintStroke(metal.base, 1, 0), paintStroke(metal.highlight, 0.24, 0.16)];
}
