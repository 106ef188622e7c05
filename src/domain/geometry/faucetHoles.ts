import type { FaucetHolePattern, Project } from '../project';
import { FAUCET_HOLE_DIAMETER_MM } from './constants';
import type { Hole, SinkGroupGeometry } from './types';
import { getUpstandThickness } from './upstands';

/** Each hole's distance from the sink's centreline. */
const HOLE_OFFSETS_MM: Record<FaucetHolePattern, number[]> = {
  none: [],
  single: [0],
  centerset: [-51, 0, 51],
  widespread: [-101.5, 0, 101.5],
};

/** A hole's radius, rounded up to a whole millimetre. */
const HOLE_RADIUS_MM = Math.ceil(FAUCET_HOLE_DIAMETER_MM / 2);
const MIN_CLEARANCE_MM = 55;
const MAX_DISTANCE_BEHIND_SINK_MM = 65;
/** The least stone between a hole and an end, an upstand or another hole. */
const MIN_WEB_MM = 10;

type SinkPosition = Pick<
  SinkGroupGeometry,
  'centerXsMm' | 'backDistanceMm' | 'rimMm' | 'faucetClearanceMm'
>;

function hasClearanceAlongLength(project: Project, holeXsMm: number[]): boolean {
  const radiusMm = FAUCET_HOLE_DIAMETER_MM / 2;
  const stoneStartsMm = [
    getUpstandThickness(project, 'left'),
    ...holeXsMm.map(xMm => xMm + radiusMm),
  ];
  const stoneEndsMm = [
    ...holeXsMm.map(xMm => xMm - radiusMm),
    project.lengthMm - getUpstandThickness(project, 'right'),
  ];
  return stoneStartsMm.every((startMm, index) => (stoneEndsMm[index] ?? 0) - startMm >= MIN_WEB_MM);
}

/** Returns the holes of all sinks from left to right, or none when any of them does not fit. */
export function buildFaucetHoles(project: Project, sinks: SinkPosition): Hole[] {
  const { rimMm, faucetClearanceMm } = sinks;
  const distanceBehindSinkMm = Math.max(
    rimMm + HOLE_RADIUS_MM,
    Math.min(MAX_DISTANCE_BEHIND_SINK_MM, Math.ceil(faucetClearanceMm / 2)),
  );
  const holeXsMm = sinks.centerXsMm.flatMap(centerXMm =>
    HOLE_OFFSETS_MM[project.faucetHolePattern].map(offsetMm => centerXMm + offsetMm),
  );

  const hasClearance = faucetClearanceMm >= Math.max(MIN_CLEARANCE_MM, rimMm + 2 * HOLE_RADIUS_MM);
  const backWebMm = faucetClearanceMm - distanceBehindSinkMm - FAUCET_HOLE_DIAMETER_MM / 2;
  const clearsBackUpstand = getUpstandThickness(project, 'back') === 0 || backWebMm >= MIN_WEB_MM;
  if (!hasClearance || !clearsBackUpstand || !hasClearanceAlongLength(project, holeXsMm)) {
    return [];
  }
  const yMm = project.depthMm - sinks.backDistanceMm + distanceBehindSinkMm;
  return holeXsMm.map(xMm => ({ xMm, yMm, diameterMm: FAUCET_HOLE_DIAMETER_MM }));
}

/** Returns the distance between the centres of a pattern's outer holes. */
export function getFaucetHoleSpread(pattern: FaucetHolePattern): number {
  return 2 * Math.max(0, ...HOLE_OFFSETS_MM[pattern]);
}
