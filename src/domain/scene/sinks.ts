import {
  FAUCET_HOLE_DIAMETER_MM,
  SHEET_THICKNESS_MM,
  type CountertopGeometry,
  type Outline,
  type SinkGroupGeometry,
} from '../geometry';
import type { SvgNode, ViewBox } from '../svg';
import { createSvgNode } from '../svg';
import { createBox, padBox, uniteBoxes } from './boxes';
import { createPart, type SceneLayer } from './layer';
import { CHROME, paintSoftShadow, SHADOW_COLOR, WHITE } from './lighting';
import type { Painter } from './painter';
import { DOWN } from './painter';
import { buildConvexHull, fillPath, formatEllipse, formatPolygon, strokePath } from './paths';
import {
  getDepthScale,
  getUprightParallax,
  projectHeight,
  projectPoint,
  SURFACE_PARALLAX,
  TOP_HEIGHT_MM,
  type ScenePoint,
} from './projection';

export const MISFIT_COLOR = '#d23f26';
const CORNER_POINT_COUNT = 11;
const VESSEL_RIM_MM = 9;

/** A vessel's rings from foot to rim: a fraction of its height, and of its outline. */
// prettier-ignore
const VESSEL_RINGS = {
  oval: [[0, 0.5], [0.08, 0.65], [0.22, 0.78], [0.42, 0.89], [0.68, 0.96], [1, 1]],
  rectangle: [[0, 0.9], [0.06, 0.93], [0.2, 0.955], [1, 1]],
} as const;

interface Bowl {
  outline: Outline;
  zMm: number;
  heightMm: number;
}

interface HoleRow {
  offsetsMm: number[];
  zMm: number;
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

function getRingBox({ outline, zMm }: Bowl, riseMm: number): ViewBox {
  const frontZMm = zMm + outline.depthMm / 2;
  const halfWidth = (outline.widthMm / 2) * getDepthScale(frontZMm);
  return createBox(
    -halfWidth,
    projectHeight(TOP_HEIGHT_MM + riseMm, zMm - outline.depthMm / 2),
    halfWidth,
    projectHeight(TOP_HEIGHT_MM + riseMm, frontZMm),
  );
}

/** Draws the inside of a bowl whose opening is at `riseMm`. The caller clips it to that opening. */
function paintBasin(painter: Painter, bowl: Bowl, riseMm: number): SvgNode[] {
  const opening = getRingBox(bowl, riseMm);
  const drainY = opening.y + opening.height * 0.8;
  const floorScale = bowl.outline.shape === 'oval' ? 0.7 : 0.88;
  return [
    fillPath(
      formatRing(bowl, riseMm),
      painter.defineKeyLinear(
        'basin',
        [0.14, 1],
        [
          [0, painter.isDetailed ? '#9a9c9a' : '#bcbebc'],
          [0.24, '#cfd1cf'],
          [0.62, '#e9eae8'],
          [1, '#f8f8f6'],
        ],
      ),
    ),
    ...painter.paintDetails(() => [
      fillPath(
        formatRing(bowl, riseMm - opening.height * 0.44, floorScale),
        painter.defineLinear('floor', DOWN, [
          [0, WHITE, 0],
          [0.3, WHITE, 0.75],
        ]),
      ),
      createSvgNode('path', {
        d: formatEllipse(0, drainY, 27, 12),
        fill: '#d5dadd',
        stroke: CHROME.shade,
        strokeWidth: 3,
      }),
    ]),
  ];
}

function paintUndermount(painter: Painter, bowl: Bowl): SvgNode[] {
  const cutout = formatRing(bowl, 0);
  const rim = strokePath(cutout, '#a9a7a2', painter.isDetailed ? 2.2 : 5, { strokeOpacity: 0.7 });
  if (!painter.isDetailed) {
    return [...paintBasin(painter, bowl, 0), rim];
  }
  return [
    createSvgNode('g', { clipPath: painter.defineClip('cutout', cutout) }, [
      fillPath(cutout, SHADOW_COLOR, 0.3),
      ...paintBasin(painter, bowl, -SHEET_THICKNESS_MM),
    ]),
    rim,
  ];
}

function paintVessel(painter: Painter, bowl: Bowl): SvgNode[] {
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

function paintHoles(painter: Painter, { offsetsMm, zMm }: HoleRow): SvgNode[] {
  const radius = (FAUCET_HOLE_DIAMETER_MM / 2) * getDepthScale(zMm);
  const holes = offsetsMm.map(xMm =>
    formatEllipse(...projectPoint([xMm, TOP_HEIGHT_MM, zMm]), radius, radius * 0.42),
  );
  return painter.paintDetails(() => [
    createSvgNode('path', {
      d: holes.join(''),
      fill: '#26211c',
      stroke: WHITE,
      strokeOpacity: 0.4,
      strokeWidth: 1.6,
    }),
  ]);
}

function paintMisfit(_painter: Painter, bowl: Bowl): SvgNode[] {
  const d = formatRing(bowl, 0);
  return [
    strokePath(d, WHITE, 13, { strokeOpacity: 0.85, fill: MISFIT_COLOR, fillOpacity: 0.16 }),
    strokePath(d, MISFIT_COLOR, 7, { strokeDasharray: '26 16' }),
  ];
}

/** Returns the holes of one sink, which are the same for each, or null when there are none. */
export function getHoleRow({ sinkGroup, depthMm }: CountertopGeometry): HoleRow | null {
  const firstHole = sinkGroup?.faucetHoles[0];
  if (!sinkGroup || !firstHole) {
    return null;
  }
  const { faucetHoles, centerXsMm } = sinkGroup;
  return {
    offsetsMm: faucetHoles
      .slice(0, faucetHoles.length / centerXsMm.length)
      .map(hole => hole.xMm - centerXsMm[0]!),
    zMm: depthMm - firstHole.yMm,
  };
}

type SinkDrawing = Omit<SceneLayer, 'key' | 'xMm'>;

/** What lies flat on the top is behind the faucets, and a vessel is in front of them. */
function buildSinkDrawings(
  geometry: CountertopGeometry,
  group: SinkGroupGeometry,
): { flat?: SinkDrawing; upright?: SinkDrawing } {
  const bowl: Bowl = {
    outline: (group.fits && group.cutout) || group.body,
    zMm: geometry.depthMm - group.centerYMm,
    heightMm: group.model.heightMm,
  };
  const footprint = getRingBox(bowl, 0);
  const flat = { parallax: SURFACE_PARALLAX, bounds: padBox(footprint, 12, 70) };
  if (!group.fits) {
    return { flat: { ...flat, parts: [createPart(paintMisfit, bowl)] } };
  }
  const holeRow = getHoleRow(geometry);
  const holeParts = holeRow ? [createPart(paintHoles, holeRow)] : [];
  if (group.mount === 'under') {
    const parts = [...holeParts, createPart(paintUndermount, bowl)];
    return { flat: { ...flat, parts, target: { itemId: null, frame: footprint } } };
  }
  const frame = uniteBoxes([footprint, getRingBox(bowl, bowl.heightMm)]);
  return {
    flat: { ...flat, parts: holeParts },
    upright: {
      parallax: getUprightParallax(bowl.zMm),
      bounds: padBox(frame, frame.width * 0.28 + 24, 80),
      parts: [createPart(paintVessel, bowl)],
      target: { itemId: null, frame },
    },
  };
}

export function buildSinkLayers(
  geometry: CountertopGeometry,
  centersMm: number[],
): { flat: SceneLayer[]; upright: SceneLayer[] } {
  const { flat, upright } = geometry.sinkGroup
    ? buildSinkDrawings(geometry, geometry.sinkGroup)
    : {};
  const repeatDrawing = (name: string, drawing: SinkDrawing | undefined): SceneLayer[] =>
    drawing ? centersMm.map((xMm, index) => ({ ...drawing, key: `${name}-${index}`, xMm })) : [];
  return { flat: repeatDrawing('sink', flat), upright: repeatDrawing('vessel', upright) };
}
