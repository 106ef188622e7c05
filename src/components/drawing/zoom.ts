import { clampToRange } from '../../domain/range';
import type { ViewBox } from '../../domain/svg';

/** A scale of 1 fits the picture's width. `x` and `y` are the picture's point at the top left. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface ZoomFrame {
  picture: ViewBox;
  /** The size of the view, in the pixels of gesture events. */
  viewport: { width: number; height: number };
}

export const SCALE_RANGE = { min: 1, max: 6 };
export const INITIAL_ZOOM: Zoom = { scale: 1, x: -Infinity, y: -Infinity };

/** Keeps a picture that overflows against the view's edges, and centres one that does not. */
function clampStart(start: number, visibleSize: number, min: number, size: number): number {
  const overflow = size - visibleSize;
  return overflow > 0 ? clampToRange(start, { min, max: min + overflow }) : min + overflow / 2;
}

export function getVisibleBox(zoom: Zoom, { picture, viewport }: ZoomFrame): ViewBox {
  const width = picture.width / zoom.scale;
  const height = (width * viewport.height) / viewport.width;
  return {
    x: clampStart(zoom.x, width, picture.x, picture.width),
    y: clampStart(zoom.y, height, picture.y, picture.height),
    width,
    height,
  };
}

export function applyPan(zoom: Zoom, frame: ZoomFrame, deltaX: number, deltaY: number): Zoom {
  const { x, y, width } = getVisibleBox(zoom, frame);
  const unitsPerPixel = width / frame.viewport.width;
  return { scale: zoom.scale, x: x - deltaX * unitsPerPixel, y: y - deltaY * unitsPerPixel };
}

/** Multiplies the scale by `factor`, and keeps the picture's point under `focus` where it is. */
export function applyScale(
  zoom: Zoom,
  frame: ZoomFrame,
  factor: number,
  focus: { x: number; y: number },
): Zoom {
  const scale = clampToRange(zoom.scale * factor, SCALE_RANGE);
  const { x, y, width } = getVisibleBox(zoom, frame);
  const shiftPerPixel = (width - frame.picture.width / scale) / frame.viewport.width;
  return { scale, x: x + focus.x * shiftPerPixel, y: y + focus.y * shiftPerPixel };
}
