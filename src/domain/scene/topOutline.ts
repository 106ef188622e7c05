import { SHEET_THICKNESS_MM } from '../geometry';
import type { EdgeSide, EndSide, UpstandSide } from '../project';
import type { SvgNode } from '../svg';
import { listEdgeFacets, type EdgeFacet, type EdgeShape } from './edgeFacets';
import { SHADOW_COLOR } from './lighting';
import type { Painter } from './painter';
import { formatFace, strokePath } from './paths';
import { projectPoint, TOP_HEIGHT_MM, type RoomPoint } from './projection';

export const OUTLINE_CLIP_NAME = 'outline';

export interface TopSection {
  depthMm: number;
  thicknessMm: number;
  edge: EdgeShape;
  upstandSides: UpstandSide[];
  upstandHeightMm: number;
}

export interface TopShape {
  section: TopSection;
  lengthMm: number;
  edgeSides: EdgeSide[];
}

/** Turns points of the right end into those of `side`. */
export function reflectPoints(points: RoomPoint[], side: EndSide): RoomPoint[] {
  return side === 'right' ? points : points.map(([xMm, heightMm, zMm]) => [-xMm, heightMm, zMm]);
}

/** Returns the index of the last facet of an end that can be seen from between the two ends. */
export function findLastVisibleIndex(corner: RoomPoint[]): number {
  const [frontX, frontY] = projectPoint(corner[0]!);
  const [backX, backY] = projectPoint([corner[0]![0], TOP_HEIGHT_MM, 0]);
  const distances = corner
    .map(projectPoint)
    .map(([x, y]) => x * (frontY - backY) - y * (frontX - backX));
  return distances.indexOf(Math.max(...distances));
}

/** Lists the mitre of a finished end, or the cut face of any other, as if it were the right end. */
export function listCornerPoints(shape: TopShape, facets: EdgeFacet[], side: EndSide): RoomPoint[] {
  const isFinished = shape.edgeSides.includes(side);
  return facets.map(({ insetMm, dropMm }) => [
    shape.lengthMm / 2 - (isFinished ? insetMm : 0),
    TOP_HEIGHT_MM - dropMm,
    shape.section.depthMm - insetMm,
  ]);
}

/** Lists one end of the silhouette, from the wall to the underside of the front edge. */
function listEndPoints(shape: TopShape, facets: EdgeFacet[], side: EndSide): RoomPoint[] {
  const { depthMm, upstandSides, upstandHeightMm } = shape.section;
  const endMm = shape.lengthMm / 2;
  const capMm = TOP_HEIGHT_MM + upstandHeightMm;
  const corner = listCornerPoints(shape, facets, side);
  const hasBackUpstand = upstandSides.includes('back');
  if (upstandSides.includes(side)) {
    const innerMm = endMm - SHEET_THICKNESS_MM;
    const frontMm = depthMm - facets[0]!.insetMm;
    return [
      [innerMm, hasBackUpstand ? capMm : TOP_HEIGHT_MM, 0],
      [innerMm, capMm, 0],
      [endMm, capMm, 0],
      [endMm, capMm, frontMm],
      ...corner,
    ];
  }
  const lastIndex = shape.edgeSides.includes(side) ? findLastVisibleIndex(corner) : 0;
  const backZMm = hasBackUpstand ? SHEET_THICKNESS_MM : 0;
  const back = corner
    .slice(0, lastIndex + 1)
    .map(([xMm, heightMm]): RoomPoint => [xMm, heightMm, backZMm]);
  const upstand: RoomPoint[] = [
    [endMm, capMm, 0],
    [endMm, capMm, backZMm],
    [endMm, back[lastIndex]![1], backZMm],
  ];
  return [...(hasBackUpstand ? upstand : back), ...corner.slice(lastIndex)];
}

/** Defines the silhouette that clips the stone. It is one polygon, so no fill rule applies. */
export function paintTopOutline(painter: Painter, shape: TopShape): SvgNode[] {
  const facets = listEdgeFacets(shape.section.edge, shape.section.thicknessMm);
  const d = formatFace([
    ...listEndPoints(shape, facets, 'right'),
    ...reflectPoints(listEndPoints(shape, facets, 'left'), 'left').reverse(),
  ]);
  painter.defineClip(OUTLINE_CLIP_NAME, d);
  // The half of this stroke that the stone leaves uncovered separates it from a wall of its colour.
  return [strokePath(d, SHADOW_COLOR, 3, { strokeOpacity: 0.2, strokeLinejoin: 'round' })];
}
