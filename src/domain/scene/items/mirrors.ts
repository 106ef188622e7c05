import { padBox } from '../../boxes';
import type { ModelIdOf } from '../../room/interiorModels';
import { createSvgNode, type SvgNode } from '../../svg';
import { createPart } from '../layer';
import { BLACK_STEEL, BRASS, getMetalStops, SHADOW_COLOR, WHITE, type Metal } from '../lighting';
import type { Painter } from '../painter';
import {
  fillPath,
  formatEllipse,
  formatPolygon,
  formatRoundedRectangle,
  strokePath,
} from '../paths';
import { placeOnPlane, projectUprightBox } from '../projection';
import type { ItemDrawing, ItemSize } from './types';

const GLOW_COLOR = '#fff3d6';
const GLOW_WIDTH_MM = 110;
const GLOW_RING_COUNT = 8;
const FRAME_WIDTH_MM = 11;

interface MirrorStyle {
  /** Corner radii as fractions of the shorter side. */
  topRadius: number;
  bottomRadius: number;
  frame: Metal | null;
  light: 'halo' | 'backlit' | 'strip' | 'none';
}

const STYLE_BY_MODEL: Record<ModelIdOf<'mirror'>, MirrorStyle> = {
  'mirror-halo': { topRadius: 0.5, bottomRadius: 0.5, frame: BRASS, light: 'halo' },
  'mirror-arch': { topRadius: 0.5, bottomRadius: 0.02, frame: BLACK_STEEL, light: 'none' },
  'mirror-pill': { topRadius: 0.5, bottomRadius: 0.5, frame: BRASS, light: 'backlit' },
  'mirror-panorama': { topRadius: 0.07, bottomRadius: 0.07, frame: null, light: 'strip' },
};

interface MirrorInput extends ItemSize {
  style: MirrorStyle;
}

function formatMirror(
  { widthMm, heightMm, style }: MirrorInput,
  insetMm = 0,
  offsetMm = 0,
): string {
  const getRadius = (fraction: number): number =>
    Math.max(2, Math.round(Math.min(widthMm, heightMm) * fraction - insetMm));
  return formatRoundedRectangle(
    insetMm - widthMm / 2 + offsetMm,
    insetMm - heightMm + offsetMm,
    widthMm - 2 * insetMm,
    heightMm - 2 * insetMm,
    getRadius(style.topRadius),
    getRadius(style.bottomRadius),
  );
}

function paintSurround(painter: Painter, input: MirrorInput): SvgNode[] {
  const { widthMm, heightMm, style } = input;
  if (style.light === 'none') {
    return [7, 13, 20].map(offsetMm =>
      fillPath(formatMirror(input, 0, offsetMm), SHADOW_COLOR, 0.08),
    );
  }
  if (style.light === 'halo') {
    const fill = painter.defineRadial('glow', [
      [0.7, GLOW_COLOR, 0.85],
      [0.82, GLOW_COLOR, 0.28],
      [1, GLOW_COLOR, 0],
    ]);
    return [
      fillPath(
        formatEllipse(0, -heightMm / 2, widthMm / 2 + GLOW_WIDTH_MM, heightMm / 2 + GLOW_WIDTH_MM),
        fill,
      ),
    ];
  }
  // A radial gradient cannot follow this outline, so translucent rings add up to the glow.
  return Array.from({ length: GLOW_RING_COUNT }, (_, index) => {
    const fraction = (index + 1) / GLOW_RING_COUNT;
    return fillPath(
      formatMirror(input, -Math.round(66 * fraction ** 1.3)),
      GLOW_COLOR,
      0.17 - 0.135 * fraction,
    );
  });
}

function paintReflection(painter: Painter, input: MirrorInput): SvgNode {
  const { widthMm, heightMm } = input;
  const formatStreak = (leftMm: number, streakWidthMm: number): string => {
    const runMm = heightMm * 0.34;
    return formatPolygon([
      [leftMm - runMm, 0],
      [leftMm + runMm, -heightMm],
      [leftMm + runMm + streakWidthMm, -heightMm],
      [leftMm - runMm + streakWidthMm, 0],
    ]);
  };
  const leftMm = -widthMm * 0.3;
  return createSvgNode('path', {
    d: formatStreak(leftMm, 115) + formatStreak(leftMm + 160, 34),
    fill: WHITE,
    fillOpacity: 0.3,
    clipPath: painter.defineClip('clip', formatMirror(input, FRAME_WIDTH_MM)),
  });
}

function paintMirror(painter: Painter, input: MirrorInput): SvgNode[] {
  const { frame, light } = input.style;
  const glass = createSvgNode('path', {
    d: formatMirror(input, FRAME_WIDTH_MM / 2),
    fill: painter.defineKeyLinear(
      'glass',
      [0.7, 1],
      [
        [0, '#f4f5f2'],
        [0.5, '#d5dbda'],
        [1, '#a8b2b2'],
      ],
    ),
    stroke: frame ? painter.defineLinear('frame', [1, 0.6], getMetalStops(frame)) : '#c3cac9',
    strokeWidth: FRAME_WIDTH_MM,
  });
  return [
    placeOnPlane(input.bottomMm, 0, [
      ...painter.paintDetails(() => paintSurround(painter, input)),
      glass,
      ...painter.paintDetails(() => [paintReflection(painter, input)]),
      ...(light === 'strip' ? [strokePath(formatMirror(input, 40), '#fffdf4', 18)] : []),
    ]),
  ];
}

export function drawMirror(modelId: ModelIdOf<'mirror'>, size: ItemSize): ItemDrawing {
  const frame = projectUprightBox(size.widthMm, size.bottomMm, size.heightMm, 0);
  return {
    parts: [createPart(paintMirror, { ...size, style: STYLE_BY_MODEL[modelId] })],
    frame,
    bounds: padBox(frame, GLOW_WIDTH_MM),
    zMm: 0,
  };
}
