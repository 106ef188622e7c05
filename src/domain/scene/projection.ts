import { createSvgNode, type SvgNode, type ViewBox } from '../svg';

// Room coordinates are mm: x from the top's centre, height up from the floor, z out from the wall.
// Scene coordinates are their one-point perspective: mm on the wall, with y down from the floor.

const EYE_HEIGHT_MM = 2150;
const EYE_DISTANCE_MM = 3200;
export const TOP_HEIGHT_MM = 860;

export type ScenePoint = readonly [x: number, y: number];
export type RoomPoint = readonly [xMm: number, heightMm: number, zMm: number];

/** Moving a shape by `xMm` in the room moves its scene point by `xMm * (scale + shear * y)`. */
export interface Parallax {
  scale: number;
  shear: number;
}

/** The parallax of a shape that lies flat on the top. */
export const SURFACE_PARALLAX: Parallax = {
  scale: EYE_HEIGHT_MM / (EYE_HEIGHT_MM - TOP_HEIGHT_MM),
  shear: 1 / (EYE_HEIGHT_MM - TOP_HEIGHT_MM),
};

export function getDepthScale(zMm: number): number {
  return EYE_DISTANCE_MM / (EYE_DISTANCE_MM - zMm);
}

export function getUprightParallax(zMm: number): Parallax {
  return { scale: getDepthScale(zMm), shear: 0 };
}

export function projectHeight(heightMm: number, zMm: number): number {
  return (EYE_HEIGHT_MM - heightMm) * getDepthScale(zMm) - EYE_HEIGHT_MM;
}

export function projectPoint([xMm, heightMm, zMm]: RoomPoint): ScenePoint {
  return [xMm * getDepthScale(zMm), projectHeight(heightMm, zMm)];
}

/** Returns the `zMm` of the floor at scene coordinate `y`. */
export function getFloorDepthAt(y: number): number {
  return (EYE_DISTANCE_MM * y) / (EYE_HEIGHT_MM + y);
}

/** Wraps nodes drawn in mm on an upright plane at `zMm`, with y down from `heightMm`. */
export function placeOnPlane(heightMm: number, zMm: number, nodes: SvgNode[]): SvgNode {
  const scale = getDepthScale(zMm).toFixed(4);
  const y = projectHeight(heightMm, zMm).toFixed(1);
  return createSvgNode('g', { transform: `matrix(${scale} 0 0 ${scale} 0 ${y})` }, nodes);
}

/** Projects a centred, upright rectangle. */
export function projectUprightBox(
  widthMm: number,
  bottomMm: number,
  heightMm: number,
  zMm: number,
): ViewBox {
  const scale = getDepthScale(zMm);
  return {
    x: (-widthMm / 2) * scale,
    y: projectHeight(bottomMm + heightMm, zMm),
    width: widthMm * scale,
    height: heightMm * scale,
  };
}
