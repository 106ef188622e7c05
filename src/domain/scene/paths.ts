import { createSvgNode, type SvgAttributes, type SvgNode, type ViewBox } from '../svg';
import { projectPoint, type RoomPoint, type ScenePoint } from './projection';

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPolyline(points: readonly ScenePoint[]): string {
  return `M${points.map(([x, y]) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`;
}

export function formatPolygon(points: readonly ScenePoint[]): string {
  return `${formatPolyline(points)}Z`;
}

export function formatFace(points: readonly RoomPoint[]): string {
  return formatPolygon(points.map(projectPoint));
}

export function formatRectangle(x: number, y: number, width: number, height: number): string {
  const roundedWidth = roundCoordinate(width);
  return `M${roundCoordinate(x)} ${roundCoordinate(y)}h${roundedWidth}v${roundCoordinate(height)}h${-roundedWidth}z`;
}

export function formatBox({ x, y, width, height }: ViewBox): string {
  return formatRectangle(x, y, width, height);
}

export function formatRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  topRadius: number,
  bottomRadius = topRadius,
): string {
  const formatCorner = (radius: number, xSign: number, ySign: number): string =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const sideLength = height - topRadius - bottomRadius;
  return (
    `M${roundCoordinate(x + topRadius)} ${roundCoordinate(y)}` +
    `h${width - 2 * topRadius}${formatCorner(topRadius, 1, 1)}` +
    `v${sideLength}${formatCorner(bottomRadius, -1, 1)}` +
    `h${2 * bottomRadius - width}${formatCorner(bottomRadius, -1, -1)}` +
    `v${-sideLength}${formatCorner(topRadius, 1, -1)}z`
  );
}

export function formatEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const radius = roundCoordinate(radiusX);
  const arc = `a${radius} ${roundCoordinate(radiusY)} 0 1 1`;
  return `M${roundCoordinate(x - radius)} ${roundCoordinate(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Takes `fillOpacity`, because `opacity` makes Android allocate a bitmap. */
export function fillPath(d: string, fill: string, fillOpacity?: number): SvgNode {
  return createSvgNode('path', { d, fill, fillOpacity });
}

export function strokePath(
  d: string,
  stroke: string,
  strokeWidth: number,
  attributes: SvgAttributes = {},
): SvgNode {
  return createSvgNode('path', { d, fill: 'none', stroke, strokeWidth, ...attributes });
}
