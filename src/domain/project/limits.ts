import type { DisplayUnit } from '../length';
import type { Range } from '../range';

export const LENGTH_RANGE_MM: Range = { min: 400, max: 3000 };
export const DEPTH_RANGE_MM: Range = { min: 350, max: 700 };
export const THICKNESS_RANGE_MM: Range = { min: 12, max: 40 };
export const UPSTAND_HEIGHT_RANGE_MM: Range = { min: 0, max: 200 };
export const SINK_COUNT_RANGE: Range = { min: 1, max: 4 };
export const MAX_NAME_LENGTH = 60;
export const MAX_PLACED_ITEM_COUNT = 20;

/** The gap between a wall end and its wall. */
export const WALL_GAP_MM = 3;
export const OPENING_RANGE_MM: Range = {
  min: LENGTH_RANGE_MM.min + 2 * WALL_GAP_MM,
  max: LENGTH_RANGE_MM.max + 2 * WALL_GAP_MM,
};

export const COMMON_LENGTHS_MM: Record<DisplayUnit, number[]> = {
  mm: [600, 900, 1200, 1500, 1800],
  // 24, 30, 36, 48, 60 and 72 inches.
  in: [610, 762, 914, 1219, 1524, 1829],
};
