import type { EdgeProfile } from '../collection';
import { clampToRange } from '../range';

/** A point of an edge's section, with the light that the surface catches there. */
export interface EdgeFacet {
  /** In from the outermost face. */
  insetMm: number;
  /** Down from the top's surface. */
  dropMm: number;
  light: number;
}

export type EdgeShape = Pick<EdgeProfile, 'shape' | 'radiusMm'>;

export const SQUARE_EDGE: EdgeShape = { shape: 'square', radiusMm: 0 };

const FACE_LIGHT = -0.15;
const UNDERSIDE_LIGHT = -0.3;

/** Rows of inset and drop, as fractions of the radius, and light. A repeated point is a crease. */
type FacetRow = readonly [inset: number, drop: number, light: number];

// prettier-ignore
const QUARTER_ROUND: FacetRow[] = [
  [1, 0, 0], [0.62, 0.08, 0.3], [0.29, 0.29, 0.5], [0.08, 0.62, 0.04], [0, 1, FACE_LIGHT],
];

// prettier-ignore
const ROWS_BY_SHAPE: Record<EdgeShape['shape'], FacetRow[]> = {
  square: [[1, 0, 0.5], [0, 1, 0.5], [0, 1, -0.2]],
  round: QUARTER_ROUND,
  bullnose: QUARTER_ROUND,
  bevel: [[1, 0, -0.2], [0.88, 0.12, -0.06], [0.88, 0.12, 0.3], [0, 1, 0.42], [0, 1, -0.22]],
  cove: [[1, 0, 0.5], [1, 0.08, -0.45], [0.92, 0.38, -0.34], [0.71, 0.71, -0.16], [0.38, 0.92, 0.1], [0, 1, 0.5], [0, 1, -0.2]],
  ogee: [[1.3, 0, 0.5], [1.3, 0.06, -0.48], [1.2, 0.34, -0.3], [0.95, 0.52, -0.08], [0.6, 0.58, 0.2], [0.26, 0.72, 0.55], [0.06, 0.96, 0], [0, 1.2, -0.22]],
};

/** The least radius, which is the eased corner of a square edge. */
const MIN_RADIUS_MM = 0.8;
const MAX_RADIUS_FRACTION = 0.7;

/** Lists the section of a finished edge from the top's surface down to its underside. */
export function listEdgeFacets({ shape, radiusMm }: EdgeShape, thicknessMm: number): EdgeFacet[] {
  const sizeMm =
    shape === 'bullnose'
      ? thicknessMm / 2
      : clampToRange(shape === 'square' ? 0 : radiusMm, {
          min: MIN_RADIUS_MM,
          max: thicknessMm * MAX_RADIUS_FRACTION,
        });
  const lowerRows: FacetRow[] =
    shape === 'bullnose'
      ? [
          [0.08, 1.38, -0.32],
          [0.29, 1.71, -0.5],
        ]
      : [[0, thicknessMm / sizeMm, UNDERSIDE_LIGHT]];
  return [...ROWS_BY_SHAPE[shape], ...lowerRows].map(([inset, drop, light]) => ({
    insetMm: inset * sizeMm,
    dropMm: drop * sizeMm,
    light,
  }));
}

/** Tells whether a visible line runs along the top where the edge starts. */
export function hasCrease({ shape }: EdgeShape): boolean {
  return shape === 'bevel' || shape === 'cove' || shape === 'ogee';
}
