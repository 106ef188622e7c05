import { createBox } from '../boxes';
import { SHEET_THICKNESS_MM, type Outline } from '../geometry';
import { createSvgNode, type SvgNode, type ViewBox } from '../svg';
import { buildConvexHull } from './convexHull';
import { CHROME, paintSoftShadow, SHADOW_COLOR, WHITE } from './lighting';
import { DOWN, type Painter } from './painter';
import { fillPath, formatEllipse, formatPolygon, strokePath } from './paths';
import {
  getDepthScale,
  projectHeight,
  projectPoint,
  TOP_HEIGHT_MM,
  type ScenePoint,
} from './projection';

export const MISFIT_COLOR = '#d23f26';
const CORNER_POINT_COUNT = 11;
const VESSEL_RIM_MM = 9;
/** An undermount hangs below the sheet. */
const BASIN_RISE_MM = -SHEET_THICKNESS_MM;

/** A vessel's rings from foot to rim: a fraction of its height, and of its outline. */
// prettier-ignore
const VESSEL_RINGS = {
  oval: [[0, 0.5], [0.08, 0.65], [0.22, 0.78], [0.42, 0.89], [0.68, 0.96], [1, 1]],
  rectangle: [[0, 0.9], [0.06, 0.93], [0.2, 0.955], [1, 1]],
} as const;

export interface Bowl {
  outline: Outline;
  zMm: number;
  heightMm: number;
}

/** Projects the bowl's outline at `riseMm` above the top, scaled and then inset. */
function listRingPoints(
  { outline, zMm }: Bowl,
  riseMm: number,
  scale = 1,
  insetMm = 0,
): ScenePoint[] {
  const halfWidthMm = (outline.widthMm / 2) * scale - insetMm;
  const halfDepthMm = (outline.depthMm / 2) * scale - insetMm;
  const cornerMm = Math.max(2, outline.cornerRadiusMm * scale - insetMm);
  const [radiusXMm, radiusZMm] =
    outline.shape === 'oval' ? [halfWidthMm, halfDepthMm] : [cornerMm, cornerMm];
  return [0, 1, 2, 3].flatMap(quadrant =>
    Array.from({ length: CORNER_POINT_COUNT }, (_, index) => {
      const angle = ((quadrant + index / (CORNER_POINT_COUNT - 1)) * Math.PI) / 2;
      const xSign = quadrant === 0 || quadrant === 3 ? 1 : -1;
      const zSign = quadrant < 2 ? 1 : -1;
      return projectPoint([
        xSign * (halfWidthMm - radiusXMm) + radiusXMm * Math.cos(angle),
        TOP_HEIGHT_MM + riseMm,
        zMm + zSign * (halfDepthMm - radiusZMm) + radiusZMm * Math.sin(angle),
      ]);
    }),
  );
}

function formatRing(bowl: Bowl, riseMm: number, scale?: number, insetMm?: number): string {
  return formatPolygon(listRingPoints(bowl, riseMm, scale, insetMm));
}

export function getRingBox({ outline, zMm }: Bowl, riseMm: number): ViewBox {
  const frontZMm = zMm + outline.depthMm / 2;
  const halfWidth = (outline.widthMm / 2) * getDepthScale(frontZMm);
  return createBox(
    -halfWidth,
    projectHeight(TOP_HEIGHT_MM + riseMm, zMm - outline.depthMm / 2),
    halfWidth,
    projectHeight(TOP_HEIGHT_MM + riseMm, frontZMm),
  );
}

/** Fills the inside of a bowl whose opening is at `riseMm`. */
function paintBasin(painter: Painter, bowl: Bowl, riseMm: number): SvgNode {
  return fillPath(
    formatRing(bowl, riseMm),
    painter.defineKeyLinear(
      'basin',
      [0.14, 1],
      [
        [0, painter.isDetailed ? '#9a9c9a' : '#bcbebc'],
        // A compact basin starts at the surface, so its shadow reaches further down.
        [painter.isCompact ? 0.34 : 0.24, '#cfd1cf'],
        [0.62, '#e9eae8'],
        [1, painter.isCompact ? WHITE : '#f8f8f6'],
      ],
    ),
  );
}

/** The floor reaches past the opening, so the caller must clip it. */
function paintBasinFloor(painter: Painter, bowl: Bowl): SvgNode {
  const dropMm = getRingBox(bowl, BASIN_RISE_MM).height * 0.44;
  const floorScale = bowl.outline.shape === 'oval' ? 0.7 : 0.88;
  return fillPath(
    formatRing(bowl, BASIN_RISE_MM - dropMm, floorScale),
    painter.defineLinear('floor', DOWN, [
      [0, WHITE, 0],
      [0.3, WHITE, 0.75],
    ]),
  );
}

function paintDrain(bowl: Bowl, riseMm: number): SvgNode {
  const opening = getRingBox(bowl, riseMm);
  return createSvgNode('path', {
    d: formatEllipse(0, opening.y + opening.height * 0.8, 27, 12),
    fill: '#d5dadd',
    stroke: CHROME.shade,
    strokeWidth: 3,
  });
}

export function paintUndermount(painter: Painter, bowl: Bowl): SvgNode[] {
  const cutout = formatRing(bowl, 0);
  const rim = strokePath(cutout, '#a9a7a2', painter.isDetailed ? 2.2 : 5, { strokeOpacity: 0.7 });
  if (!painter.isDetailed) {
    return [paintBasin(painter, bowl, 0), rim];
  }
  if (painter.isCompact) {
    return [paintBasin(painter, bowl, 0), paintDrain(bowl, 0), rim];
  }
  return [
    createSvgNode('g', { clipPath: painter.defineClip('cutout', cutout) }, [
      fillPath(cutout, SHADOW_COLOR, 0.3),
      paintBasin(painter, bowl, BASIN_RISE_MM),
      paintBasinFloor(painter, bowl),
      paintDrain(bowl, BASIN_RISE_MM),
    ]),
    rim,
  ];
}

export function paintVessel(painter: Painter, bowl: Bowl): SvgNode[] {
  const { outline, zMm, heightMm } = bowl;
  const body = buildConvexHull(
    VESSEL_RINGS[outline.shape].flatMap(([rise, scale]) =>
      listRingPoints(bowl, rise * heightMm, scale),
    ),
  );
  const opening = formatRing(bowl, heightMm, 1, VESSEL_RIM_MM);
  const shadowScale = outline.shape === 'oval' ? 0.85 : 1.25;
  const shadowY = projectHeight(
    TOP_HEIGHT_MM,
    zMm + outline.depthMm * (outline.shape === 'oval' ? 0.2 : 0.33),
  );
  return [
    ...painter.paintDetails(() => [
      paintSoftShadow(
        painter,
        [24, shadowY],
        outline.widthMm * 0.62 * shadowScale,
        outline.depthMm * 0.18 * shadowScale,
        0.6,
      ),
    ]),
    fillPath(
      formatPolygon(body),
      painter.defineKeyLinear(
        'body',
        [1, 0.55],
        [
          [0, '#fcfbf8'],
          [0.5, '#e6e4de'],
          [1, '#aeaba4'],
        ],
      ),
    ),
    createSvgNode('path', {
      d: formatRing(bowl, heightMm),
      fill: WHITE,
      stroke: SHADOW_COLOR,
      strokeOpacity: 0.14,
      strokeWidth: 1.5,
    }),
    fillPath(
      opening,
      painter.defineKeyLinear(
        'inside',
        [0.75, 0.9],
        [
          [0, '#b3b2ad'],
          [0.5, '#dfded9'],
          [1, '#fbfbf9'],
        ],
      ),
    ),
  ];
}

export function paintMisfit(_painter: Painter, bowl: Bowl): SvgNode[] {
  const d = formatRing(bowl, 0);
  return [
    strokePath(d, WHITE, 13, { strokeOpacity: 0.85, fill: MISFIT_COLOR, fillOpacity: 0.16 }),
    strokePath(d, MISFIT_COLOR, 7, { strokeDasharray: '26 16' }),
  ];
}
