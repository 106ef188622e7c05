import { padBox, uniteBoxes } from '../boxes';
import {
  FAUCET_HOLE_DIAMETER_MM,
  type CountertopGeometry,
  type SinkGroupGeometry,
} from '../geometry';
import { createSvgNode, type SvgNode } from '../svg';
import { getRingBox, paintMisfit, paintUndermount, paintVessel, type Bowl } from './bowls';
import { createPart, type SceneLayer } from './layer';
import { WHITE } from './lighting';
import type { Painter } from './painter';
import { formatEllipse } from './paths';
import {
  getDepthScale,
  getUprightParallax,
  projectPoint,
  SURFACE_PARALLAX,
  TOP_HEIGHT_MM,
} from './projection';

interface HoleRow {
  offsetsMm: number[];
  zMm: number;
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
