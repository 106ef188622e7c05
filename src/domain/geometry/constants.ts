/** The thickness of the sheet, and so of an upstand. A thicker top has a built-up edge. */
export const SHEET_THICKNESS_MM = 12;
export const BUILT_UP_EDGE_WIDTH_MM = 25;
export const FAUCET_HOLE_DIAMETER_MM = 35;
export const DRAIN_HOLE_DIAMETER_MM = 45;
