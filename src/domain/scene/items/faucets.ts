import { padBox } from '../../boxes';
import type { ModelIdOf } from '../../room/interiorModels';
import type { SvgNode } from '../../svg';
import { createPart } from '../layer';
import {
  BLACK_STEEL,
  BRASS,
  CHROME,
  getMetalStops,
  paintSoftShadow,
  paintTube,
  SHADOW_COLOR,
  type Metal,
} from '../lighting';
import { ACROSS, type Painter } from '../painter';
import { fillPath, formatEllipse, formatRoundedRectangle, strokePath } from '../paths';
import { placeOnPlane, projectUprightBox, TOP_HEIGHT_MM, type ScenePoint } from '../projection';
import type { ItemDrawing } from './types';

/** How a faucet is fitted, which follows from the sink and the holes. */
export interface FaucetFitting {
  isOnWall: boolean;
  zMm: number;
  /** On the top, how much taller the faucet is made. On the wall, its height above the top. */
  riseMm: number;
  /** Where the two handles of a three-hole faucet stand; empty for a single lever. */
  handleOffsetsMm: number[];
}

export const DEFAULT_FAUCET_FITTING: FaucetFitting = {
  isOnWall: false,
  zMm: 65,
  riseMm: 0,
  handleOffsetsMm: [],
};

interface FaucetInput {
  modelId: ModelIdOf<'faucet'>;
  heightMm: number;
  fitting: FaucetFitting;
}

const METAL_BY_MODEL: Record<ModelIdOf<'faucet'>, Metal> = {
  'faucet-swan': BRASS,
  'faucet-arc': BLACK_STEEL,
  'faucet-block': CHROME,
};

/** An upright cylinder that stands at y = 0, wide enough to cover a hole. */
function formatColumn(x: number, width: number, height: number): string {
  return `${formatRoundedRectangle(x - width / 2, -height, width, height, 6, 0)}${formatEllipse(x, 0, width / 2, width * 0.24)}`;
}

/** A flat spout that reaches towards the viewer from (0, `y`). */
function paintBlade(y: number, metal: Metal): SvgNode[] {
  return [
    fillPath(`M-24 ${y}h48l22 46v13h-54l-16 -46z`, metal.shade),
    strokePath(`M-24 ${y}h48l22 46h-54z`, metal.shade, 2, {
      fill: '#e3e8eb',
      strokeLinejoin: 'round',
    }),
  ];
}

function paintDeckFaucet(
  painter: Painter,
  { modelId, heightMm, fitting }: FaucetInput,
  fill: string,
): SvgNode[] {
  const metal = METAL_BY_MODEL[modelId];
  const hasLever = fitting.handleOffsetsMm.length === 0;
  const leverY = -48 - fitting.riseMm;
  const paintLever = (d: string): SvgNode[] =>
    hasLever ? [strokePath(d, metal.base, 11, { strokeLinecap: 'round' })] : [];
  switch (modelId) {
    case 'faucet-swan':
      return [
        ...paintTube(painter, `M0 -10V${62 - heightMm}c0 -70 78 -70 78 4v34`, metal, 25),
        ...paintLever(`M0 ${leverY}h-60`),
        fillPath(formatColumn(0, 43, 22 - leverY), fill),
      ];
    case 'faucet-arc':
      return [
        ...paintTube(
          painter,
          `M0 -10V${44 - heightMm}q0 -36 30 -27l42 13q20 6 20 28v18`,
          metal,
          26,
        ),
        ...paintLever(`M0 ${leverY}h-40l-9 -52`),
        fillPath(formatColumn(0, 42, 16 - leverY), fill),
      ];
    case 'faucet-block':
      return [
        fillPath(formatRoundedRectangle(-24, 20 - heightMm, 48, heightMm - 9, 4), fill),
        ...paintBlade(50 - heightMm, metal),
        ...(hasLever
          ? [
              strokePath(`M-23 ${12 - heightMm}h46l12 20h-50z`, metal.shade, 3, {
                fill: '#dde2e5',
                strokeLinejoin: 'round',
              }),
            ]
          : []),
      ];
  }
}

function paintHandles(offsetsMm: number[], metal: Metal, fill: string): SvgNode[] {
  if (offsetsMm.length === 0) {
    return [];
  }
  const levers = offsetsMm.map(xMm => `M${xMm} -46h${Math.sign(xMm) * 46}`).join('');
  return [
    strokePath(levers, metal.base, 11, { strokeLinecap: 'round' }),
    ...offsetsMm.map(xMm => fillPath(formatColumn(xMm, 41, 56), fill)),
  ];
}

function paintWallFaucet(painter: Painter, { modelId }: FaucetInput, fill: string): SvgNode[] {
  const metal = METAL_BY_MODEL[modelId];
  const lever = strokePath('M-82 0l-14 48', metal.shade, 11, { strokeLinecap: 'round' });
  if (modelId === 'faucet-block') {
    return [
      fillPath(formatRoundedRectangle(-120, -32, 168, 64, 6), fill),
      lever,
      ...paintBlade(-8, metal),
    ];
  }
  const spout =
    modelId === 'faucet-swan' ? 'M0 0c14 -26 52 -14 52 34v28' : 'M0 0l34 30q8 8 8 18v18';
  return [
    fillPath(formatEllipse(0, 0, 31), fill),
    fillPath(formatEllipse(-82, 0, 28), fill),
    lever,
    ...paintTube(painter, spout, metal, 24),
  ];
}

/** The shadow is small enough for a flat ellipse to replace it in a compact drawing. */
function paintShadow(
  painter: Painter,
  center: ScenePoint,
  radiusX: number,
  radiusY: number,
  opacity: number,
): SvgNode {
  return painter.isCompact
    ? fillPath(formatEllipse(...center, radiusX * 0.7, radiusY * 0.7), SHADOW_COLOR, opacity * 0.5)
    : paintSoftShadow(painter, center, radiusX, radiusY, opacity);
}

function paintFaucet(painter: Painter, input: FaucetInput): SvgNode[] {
  const { isOnWall, zMm, riseMm, handleOffsetsMm } = input.fitting;
  const metal = METAL_BY_MODEL[input.modelId];
  const fill = painter.defineLinear('metal', ACROSS, getMetalStops(metal, painter.isCompact));
  if (isOnWall) {
    return [
      placeOnPlane(TOP_HEIGHT_MM + riseMm, zMm, [
        ...painter.paintDetails(() => [paintShadow(painter, [-14, 26], 110, 48, 0.22)]),
        ...paintWallFaucet(painter, input, fill),
      ]),
    ];
  }
  return [
    placeOnPlane(TOP_HEIGHT_MM, zMm, [
      ...painter.paintDetails(() => [paintShadow(painter, [24, 5], 62, 17, 0.36)]),
      ...paintHandles(handleOffsetsMm, metal, fill),
      ...paintDeckFaucet(painter, input, fill),
    ]),
  ];
}

export function drawFaucet(
  modelId: ModelIdOf<'faucet'>,
  modelHeightMm: number,
  fitting: FaucetFitting,
): ItemDrawing {
  const { isOnWall, zMm, riseMm, handleOffsetsMm } = fitting;
  const heightMm = modelHeightMm + riseMm;
  const widthMm = 2 * Math.max(105, ...handleOffsetsMm.map(xMm => xMm + 52));
  const frame = isOnWall
    ? projectUprightBox(240, TOP_HEIGHT_MM + riseMm - 80, 120, zMm)
    : projectUprightBox(widthMm, TOP_HEIGHT_MM - 12, heightMm + 16, zMm);
  return {
    parts: [createPart(paintFaucet, { modelId, heightMm, fitting })],
    frame,
    bounds: padBox(frame, 16),
    zMm,
  };
}
