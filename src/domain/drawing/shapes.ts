import type { CountertopGeometry } from '../geometry';
import { createSvgNode, type SvgNode, type SvgPicture, type ViewBox } from '../svg';
import { createPicture, layoutCenteredLines } from './layout';
import { getLabelStyle, getLineAttributes, type DrawingStyle, type ViewOptions } from './style';

/** A view, and the notes that did not fit in it. */
export interface View {
  picture: SvgPicture;
  captions: string[];
}

const WALL_WIDTH_EM = 0.6;
const WALL_GAP_EM = 0.15;

export function drawRectangle(box: ViewBox, fill: string, style: DrawingStyle): SvgPicture {
  return createPicture(box, [
    createSvgNode('rect', { ...box, ...getLineAttributes('outline', style), fill }),
  ]);
}

/** Fills `box`, which is higher than it is wide, with diagonal lines. */
export function drawHatching(box: ViewBox, style: DrawingStyle): SvgNode {
  const step = style.fontSize * 0.4;
  const lineCount = Math.max(1, Math.floor((box.height - box.width) / step) + 1);
  const d = Array.from(
    { length: lineCount },
    (_, index) => `M${box.x} ${box.y + box.width + index * step}l${box.width} ${-box.width}`,
  ).join('');
  return createSvgNode('path', { d, ...getLineAttributes('dimension', style) });
}

/** Draws a hatched band from `top` to `bottom` beyond each wall end. */
export function drawWalls(
  { wallSides, lengthMm }: CountertopGeometry,
  top: number,
  bottom: number,
  options: ViewOptions,
): SvgPicture[] {
  const width = WALL_WIDTH_EM * options.fontSize;
  const gap = WALL_GAP_EM * options.fontSize;
  return wallSides.map(side => {
    const x = side === 'left' ? -gap - width : lengthMm * options.unitsPerMm + gap;
    const box = { x, y: top, width, height: bottom - top };
    return createPicture(box, [drawHatching(box, options)]);
  });
}

/** Centres `lines` in `box` on a `backdrop` that hides other lines. Null when they do not fit. */
export function placeNote(
  lines: readonly string[],
  box: ViewBox,
  backdrop: string,
  style: DrawingStyle,
): SvgPicture | null {
  const { viewBox, nodes } = layoutCenteredLines(lines, getLabelStyle(style), {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
  });
  if (viewBox.width > box.width || viewBox.height > box.height) {
    return null;
  }
  return createPicture(viewBox, [createSvgNode('rect', { ...viewBox, fill: backdrop }), ...nodes]);
}
