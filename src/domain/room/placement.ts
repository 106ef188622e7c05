import { WALL_GAP_MM, type EndSide, type PlacedItem, type Project } from '../project';
import { roundIntoRange, type Range } from '../range';
import { findInteriorModel } from './interiorModels';

const FREE_END_CLEARANCE_MM = 600;
const CABINET_INSET_MM = 15;
const MIN_CABINET_WIDTH_MM = 300;
const ITEM_GAP_MM = 40;

type RoomLayout = Pick<Project, 'lengthMm' | 'wallSides'>;

/** Returns the room's horizontal bounds, measured from the top's centre. */
export function getRoomBounds(layout: RoomLayout): Range {
  const getDistance = (side: EndSide): number =>
    layout.lengthMm / 2 + (layout.wallSides.includes(side) ? WALL_GAP_MM : FREE_END_CLEARANCE_MM);
  return { min: -getDistance('left'), max: getDistance('right') };
}

/** Returns the item's width, reduced to the room's width where that is smaller. */
export function getItemWidth(layout: RoomLayout, item: PlacedItem): number {
  const { min, max } = getRoomBounds(layout);
  return Math.min(item.widthMm ?? findInteriorModel(item.modelId)?.widthMm ?? 0, max - min);
}

/** Returns the range of the item's `xMm`. A faucet stays on the top, and the others in the room. */
export function getItemRange(layout: RoomLayout, item: PlacedItem): Range {
  const bounds =
    item.kind === 'faucet'
      ? { min: -layout.lengthMm / 2, max: layout.lengthMm / 2 }
      : getRoomBounds(layout);
  const halfWidthMm = getItemWidth(layout, item) / 2;
  return { min: Math.ceil(bounds.min + halfWidthMm), max: Math.floor(bounds.max - halfWidthMm) };
}

/** Returns `item` itself when it does not move, so that its scene layer is not rebuilt. */
export function moveItemTo(layout: RoomLayout, item: PlacedItem, xMm: number): PlacedItem {
  const clampedXMm = roundIntoRange(xMm, getItemRange(layout, item));
  return clampedXMm === item.xMm ? item : { ...item, xMm: clampedXMm };
}

/** The widest cabinet spans the top. */
export function getCabinetWidthRange(lengthMm: number): Range {
  return { min: MIN_CABINET_WIDTH_MM, max: lengthMm - 2 * CABINET_INSET_MM };
}

/** Mirrors and shelves share the wall; other kinds can only overlap their own kind. */
function canOverlap(first: PlacedItem, second: PlacedItem): boolean {
  const isOnWall = (item: PlacedItem): boolean => item.kind === 'mirror' || item.kind === 'shelf';
  return first.kind === second.kind || (isOnWall(first) && isOnWall(second));
}

/**
 * Moves a new item to the first of `preferredXsMm` that is free, or else beside an item that is in
 * its way. In a full room it takes the first preferred position.
 */
export function moveItemToFreePosition(
  project: Project,
  item: PlacedItem,
  preferredXsMm: readonly number[],
): PlacedItem {
  const obstacles = project.placedItems
    .filter(other => canOverlap(item, other))
    .map(other => ({
      xMm: other.xMm,
      distanceMm: (getItemWidth(project, other) + getItemWidth(project, item)) / 2,
    }));
  const adjacentXsMm = obstacles.flatMap(({ xMm, distanceMm }) => [
    xMm + distanceMm + ITEM_GAP_MM,
    xMm - distanceMm - ITEM_GAP_MM,
  ]);
  const candidates = [...preferredXsMm, ...adjacentXsMm].map(xMm => moveItemTo(project, item, xMm));
  const freeCandidate = candidates.find(candidate =>
    obstacles.every(({ xMm, distanceMm }) => Math.abs(candidate.xMm - xMm) >= distanceMm),
  );
  return freeCandidate ?? candidates[0] ?? item;
}
