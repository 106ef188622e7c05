import { SHEET_THICKNESS_MM } from '../geometry';
import { END_SIDES } from '../project';
import { createSvgNode, type SvgNode } from '../svg';
import { hasCrease, listEdgeFacets } from './edgeFacets';
import { createLightStop, SHADOW_COLOR, WHITE } from './lighting';
import { DOWN, type Painter } from './painter';
import { fillPath, formatFace, formatPolyline, strokePath } from './paths';
import { projectPoint, TOP_HEIGHT_MM, type RoomPoint } from './projection';
import {
  findLastVisibleIndex,
  listCornerPoints,
  OUTLINE_CLIP_NAME,
  reflectPoints,
  type TopShape,
} from './topOutline';

/** Lights the front edge with one gradient stop for each facet of its profile. */
export function paintFrontEdge(painter: Painter, shape: TopShape): SvgNode[] {
  const facets = listEdgeFacets(shape.section.edge, shape.section.thicknessMm);
  const rightCorner = listCornerPoints(shape, facets, 'right');
  const leftCorner = reflectPoints(listCornerPoints(shape, facets, 'left'), 'left');
  const ys = rightCorner.map(point => projectPoint(point)[1]);
  const [topY, bottomY] = [Math.min(...ys), Math.max(...ys)];
  const stops = facets.map(({ light }, index) =>
    // The index keeps the two stops of a crease in order where the renderer sorts them.
    createLightStop(
      Number((((ys[index]! - topY) / (bottomY - topY)) * 0.99 + index / 1000).toFixed(3)),
      light,
    ),
  );
  return [
    createSvgNode('path', {
      d: formatFace([...rightCorner, ...leftCorner.reverse()]),
      fill: painter.isDetailed ? painter.defineLinear('edge', DOWN, stops) : SHADOW_COLOR,
      fillOpacity: painter.isDetailed ? 1 : 0.2,
      clipPath: painter.getUrl(OUTLINE_CLIP_NAME),
    }),
  ];
}

/** Draws the band of the edge profile along each finished end. */
export function paintFinishedEnds(painter: Painter, shape: TopShape): SvgNode[] {
  const sides = END_SIDES.filter(side => shape.edgeSides.includes(side));
  if (sides.length === 0 || !painter.isDetailed) {
    return [];
  }
  const { edge, thicknessMm, upstandSides } = shape.section;
  const facets = listEdgeFacets(edge, thicknessMm);
  const corner = listCornerPoints(shape, facets, sides[0]!);
  const backZMm = upstandSides.includes('back') ? SHEET_THICKNESS_MM : 0;
  const miter = corner.slice(0, findLastVisibleIndex(corner) + 1);
  const back = miter.map(([xMm, heightMm]): RoomPoint => [xMm, heightMm, backZMm]).reverse();
  const band = sides.map(side => formatFace(reflectPoints([...miter, ...back], side))).join('');
  const highlight = fillPath(band, WHITE, edge.shape === 'bullnose' ? 0.16 : 0.24);
  if (!hasCrease(edge)) {
    return [highlight];
  }
  const creaseLine = [back[back.length - 1]!, corner[0]!];
  const crease = sides.map(side =>
    formatPolyline(reflectPoints(creaseLine, side).map(projectPoint)),
  );
  const creaseWidth = edge.shape === 'bevel' ? 1 : 2.4;
  return [
    highlight,
    strokePath(crease.join(''), SHADOW_COLOR, creaseWidth, { strokeOpacity: 0.3 }),
  ];
}

/** Shades the inner face, the cap and the front end of each side upstand. */
export function paintSideUpstands(_painter: Painter, { lengthMm, section }: TopShape): SvgNode[] {
  const { upstandSides, upstandHeightMm, depthMm, edge, thicknessMm } = section;
  const sides = END_SIDES.filter(side => upstandSides.includes(side));
  if (sides.length === 0) {
    return [];
  }
  const endMm = lengthMm / 2;
  const innerMm = endMm - SHEET_THICKNESS_MM;
  const capMm = TOP_HEIGHT_MM + upstandHeightMm;
  const backMm = upstandSides.includes('back') ? SHEET_THICKNESS_MM : 0;
  const frontMm = depthMm - listEdgeFacets(edge, thicknessMm)[0]!.insetMm;
  const formatFaces = (points: RoomPoint[]): string =>
    sides.map(side => formatFace(reflectPoints(points, side))).join('');
  // prettier-ignore
  return [
    fillPath(formatFaces([[innerMm, capMm, backMm], [innerMm, capMm, frontMm], [innerMm, TOP_HEIGHT_MM, frontMm], [innerMm, TOP_HEIGHT_MM, backMm]]), SHADOW_COLOR, 0.22),
    fillPath(formatFaces([[innerMm, capMm, backMm], [endMm, capMm, backMm], [endMm, capMm, frontMm], [innerMm, capMm, frontMm]]), WHITE, 0.3),
    fillPath(formatFaces([[innerMm, capMm, frontMm], [endMm, capMm, frontMm], [endMm, TOP_HEIGHT_MM, frontMm], [innerMm, TOP_HEIGHT_MM, frontMm]]), SHADOW_COLOR, 0.1),
  ];
}
