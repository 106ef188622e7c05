import {
  LWPolylineFlags,
  point2d,
  point3d,
  type DxfWriter,
  type LWPolylineVertex,
} from '@tarikjabiri/dxf';
import type { Outline } from '../geometry';

/** The bulge of a polyline segment that is a counter-clockwise quarter circle. */
const QUARTER_CIRCLE_BULGE = Math.tan(Math.PI / 8);

/** Adds one closed, counter-clockwise polyline, from the front left corner (`x`, `y`). */
export function addRectangle(
  writer: DxfWriter,
  { x, y, width, height }: { x: number; y: number; width: number; height: number },
  radius = 0,
): void {
  const right = x + width;
  const top = y + height;
  const sides = [
    [point2d(x + radius, y), point2d(right - radius, y)],
    [point2d(right, y + radius), point2d(right, top - radius)],
    [point2d(right - radius, top), point2d(x + radius, top)],
    [point2d(x, top - radius), point2d(x, y + radius)],
  ] as const;
  // A corner without a radius, or a side that its corners use up, would repeat a vertex.
  const vertices = sides.flatMap(([start, end]): LWPolylineVertex[] => [
    ...(start.x === end.x && start.y === end.y ? [] : [{ point: start }]),
    ...(radius === 0 ? [] : [{ point: end, bulge: QUARTER_CIRCLE_BULGE }]),
  ]);
  writer.addLWPolyline(vertices, { flags: LWPolylineFlags.Closed });
}

export function addOutline(writer: DxfWriter, outline: Outline, xMm: number, yMm: number): void {
  const { shape, widthMm: width, depthMm: height } = outline;
  if (shape === 'rectangle') {
    const box = { x: xMm - width / 2, y: yMm - height / 2, width, height };
    addRectangle(writer, box, outline.cornerRadiusMm);
  } else if (width === height) {
    writer.addCircle(point3d(xMm, yMm), width / 2);
  } else {
    // DXF defines an ellipse by its major axis and a ratio of at most 1.
    const majorAxis = width > height ? point3d(width / 2, 0) : point3d(0, height / 2);
    const ratio = Math.min(width, height) / Math.max(width, height);
    writer.addEllipse(point3d(xMm, yMm), majorAxis, ratio, 0, 2 * Math.PI);
  }
}
