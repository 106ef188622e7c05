import type { Range } from '../range';
import { createSvgNode, type SvgNode } from '../svg';
import type { Painter } from './painter';
import { roundCoordinate } from './paths';

/** Tiles overlap, so that antialiasing leaves no seam. */
const TILE_OVERLAP = 1.5;
const MAX_THUMBNAIL_COLUMN_COUNT = 2;

interface TileRow {
  y: number;
  height: number;
}

/** Lists where each cell starts, for the cells of a grid through `origin` that cover `range`. */
export function listCellStarts(range: Range, cellSize: number, origin: number): number[] {
  const firstIndex = Math.floor((range.min - origin) / cellSize);
  const length =
    range.max > range.min ? Math.ceil((range.max - origin) / cellSize) - firstIndex : 0;
  return Array.from({ length }, (_, index) => origin + (firstIndex + index) * cellSize);
}

export function listTileRows(range: Range, height: number, originY: number): TileRow[] {
  return listCellStarts(range, height, originY).map(y => ({ y, height }));
}

/** A thumbnail enlarges a texture to stay within its element limit. */
export function getTileEnlargement(painter: Painter, range: Range, tileWidth: number): number {
  const columnCount = (range.max - range.min) / tileWidth;
  return painter.isDetailed ? 1 : Math.max(1, (columnCount + 0.01) / MAX_THUMBNAIL_COLUMN_COUNT);
}

export function createImageNode(href: string, x: number, width: number, row: TileRow): SvgNode {
  return createSvgNode('image', {
    href,
    x: roundCoordinate(x),
    y: roundCoordinate(row.y),
    width: roundCoordinate(width + TILE_OVERLAP),
    height: roundCoordinate(row.height + TILE_OVERLAP),
    preserveAspectRatio: 'none',
  });
}

interface TileGrid {
  name: string;
  href: string;
  xRange: Range;
  tileWidth: number;
  originX: number;
  rows: TileRow[];
}

/** Covers `xRange` in each row. A large grid defines its first row once and repeats that. */
export function paintTiles(painter: Painter, grid: TileGrid): SvgNode[] {
  const { name, href, xRange, tileWidth, originX, rows } = grid;
  const columnXs = listCellStarts(xRange, tileWidth, originX);
  const paintRow = (row: TileRow): SvgNode[] =>
    columnXs.map(x => createImageNode(href, x, tileWidth, row));
  if (columnXs.length * rows.length <= columnXs.length + rows.length + 2) {
    return rows.flatMap(paintRow);
  }
  const rowId = painter.define(name, 'g', paintRow({ y: 0, height: tileWidth }));
  return rows.map(({ y, height }) =>
    createSvgNode('use', {
      href: `#${rowId}`,
      transform: `matrix(1 0 0 ${(height / tileWidth).toFixed(4)} 0 ${roundCoordinate(y)})`,
    }),
  );
}
