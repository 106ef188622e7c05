import type { SinkModel, SinkMount } from '../collection';
import type { EdgeSide, EndSide, UpstandSide } from '../project';

// Plan coordinates are mm: x from the left end, y from the front edge towards the wall.
// A centre may lie on a half millimetre.

export interface Hole {
  xMm: number;
  yMm: number;
  diameterMm: number;
}

/** A rounded rectangle or an ellipse. `cornerRadiusMm` is 0 for an ellipse. */
export interface Outline {
  shape: SinkModel['shape'];
  widthMm: number;
  depthMm: number;
  cornerRadiusMm: number;
}

export interface UpstandGeometry {
  side: UpstandSide;
  heightMm: number;
  cutLengthMm: number;
  /** The rectangle that the upstand covers in plan, from its front left corner. */
  footprint: { xMm: number; yMm: number; widthMm: number; depthMm: number };
}

export interface SinkGroupGeometry {
  model: SinkModel;
  mount: SinkMount;
  /** When false the group has no holes, and is only drawn as an outline in the scene. */
  fits: boolean;
  /** From each end of the top to the nearest sink's body. */
  leftOffsetMm: number;
  rightOffsetMm: number;
  /** Null for one sink. */
  spacingMm: number | null;
  centerXsMm: number[];
  centerYMm: number;
  /** From the front edge, and from the back edge, to the cutout or bowl. */
  frontSetbackMm: number;
  backDistanceMm: number;
  rimMm: number;
  /** From the cutout or bowl to the back upstand's face, or to the back edge. */
  faucetClearanceMm: number;
  body: Outline;
  /** Null for a vessel. */
  cutout: Outline | null;
  drainHoles: Hole[];
  faucetHoles: Hole[];
  /** True when holes were chosen and they do not fit. */
  needsWallFaucet: boolean;
}

export interface Part {
  name: string;
  lengthMm: number;
  widthMm: number;
  thicknessMm: number;
}

export interface CountertopGeometry {
  lengthMm: number;
  depthMm: number;
  thicknessMm: number;
  edgeSides: EdgeSide[];
  wallSides: EndSide[];
  upstands: UpstandGeometry[];
  /** Null without a sink, and when the collection lacks the model. */
  sinkGroup: SinkGroupGeometry | null;
}
