import { getBottom, getRight } from '../boxes';
import type { CountertopGeometry } from '../geometry';
import { createSvgNode, type SvgNode, type SvgPicture } from '../svg';
import { createPicture, layoutLines, LINE_HEIGHT_EM, mergePictures, movePicture } from './layout';
import { drawHatching, drawRectangle } from './shapes';
import { getLineAttributes, type DrawingStyle, type LineKind } from './style';

function listEntries(geometry: CountertopGeometry, style: DrawingStyle): SvgPicture[] {
  const { fontSize, palette } = style;
  const height = fontSize * LINE_HEIGHT_EM;
  const width = fontSize * 1.5;
  const drawLine = (kind: LineKind): SvgNode[] => [
    createSvgNode('path', { d: `M0 ${height / 2}h${width}`, ...getLineAttributes(kind, style) }),
  ];
  const upstandBox = { x: 0, y: height / 3, width, height: height / 3 };
  const wallBox = { x: width / 2, y: 0, width: width / 3, height };
  const entries: [string, boolean, SvgNode[]][] = [
    ['Finished edge', true, drawLine('finishedEdge')],
    [
      'Upstand',
      geometry.upstands.length > 0,
      drawRectangle(upstandBox, palette.upstand, style).nodes,
    ],
    ['Wall', geometry.wallSides.length > 0, [drawHatching(wallBox, style)]],
    ['Sink outline, not cut', geometry.sinkGroup !== null, drawLine('hidden')],
  ];
  return entries
    .filter(([, isUsed]) => isUsed)
    .map(([label, , symbol]) =>
      mergePictures([
        createPicture({ x: 0, y: 0, width, height }, symbol),
        layoutLines(
          [label],
          { size: fontSize, color: palette.secondaryInk },
          { x: width + fontSize / 2 },
        ),
      ]),
    );
}

/** Explains the lines that the views use, in rows no wider than `maxWidth`. */
export function buildLegend(
  geometry: CountertopGeometry,
  maxWidth: number,
  style: DrawingStyle,
): SvgPicture {
  const gap = style.fontSize / 2;
  const placedEntries: SvgPicture[] = [];
  for (const entry of listEntries(geometry, style)) {
    const previous = placedEntries[placedEntries.length - 1];
    if (!previous) {
      placedEntries.push(entry);
    } else if (getRight(previous.viewBox) + gap + entry.viewBox.width <= maxWidth) {
      placedEntries.push(movePicture(entry, getRight(previous.viewBox) + gap, previous.viewBox.y));
    } else {
      placedEntries.push(movePicture(entry, 0, getBottom(previous.viewBox) + gap));
    }
  }
  return mergePictures(placedEntries);
}
