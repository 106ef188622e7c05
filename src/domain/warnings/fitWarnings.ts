import type { EditContext } from '../edits';
import {
  buildCountertopGeometry,
  BUILT_UP_EDGE_WIDTH_MM,
  SHEET_THICKNESS_MM,
  type SinkGroupGeometry,
} from '../geometry';
import { formatLength } from '../length';
import { CODE_SINK_SPACING_MM, WALL_GAP_MM, type Project } from '../project';
import { getItemWidth } from '../room/placement';

export const MIN_HANDLE_CLEARANCE_MM = 90;
/** The least distance from a sink's centreline to a wall in the US plumbing code (15 in). */
export const CODE_WALL_DISTANCE_MM = 381;

export type FitWarningKind =
  'wallFaucet' | 'faucetClearance' | 'wallDistance' | 'sinkSpacing' | 'builtUpEdge' | 'cabinet';

interface FitWarning {
  kind: FitWarningKind;
  title: string;
  /** Names the measured value and the limit. */
  detail: string;
}

/** Given `limitMm`, adds millimetres where rounded inches would look equal to that limit. */
type FormatMm = (lengthMm: number, limitMm?: number) => string;
type FitCheck = (
  project: Project,
  sinks: SinkGroupGeometry,
  formatMm: FormatMm,
) => FitWarning | null;

const checkFaucet: FitCheck = (_project, sinks, formatMm) => {
  const measured = `${formatMm(sinks.faucetClearanceMm, MIN_HANDLE_CLEARANCE_MM)} behind the sink`;
  if (sinks.needsWallFaucet) {
    return {
      kind: 'wallFaucet',
      title: 'A wall faucet is needed',
      detail: `The faucet holes do not fit, with ${measured}.`,
    };
  }
  if (sinks.faucetHoles.length === 0 || sinks.faucetClearanceMm >= MIN_HANDLE_CLEARANCE_MM) {
    return null;
  }
  return {
    kind: 'faucetClearance',
    title: 'Faucet handles may hit the upstand or wall',
    detail: `${measured}; allow ${formatMm(MIN_HANDLE_CLEARANCE_MM)}.`,
  };
};

const checkWallDistance: FitCheck = (project, sinks, formatMm) => {
  const offsetsMm = { left: sinks.leftOffsetMm, right: sinks.rightOffsetMm };
  const violations = project.wallSides
    .map(side => ({ side, distanceMm: offsetsMm[side] + sinks.body.widthMm / 2 + WALL_GAP_MM }))
    .filter(({ distanceMm }) => distanceMm < CODE_WALL_DISTANCE_MM)
    .map(
      ({ side, distanceMm }) =>
        `${formatMm(distanceMm, CODE_WALL_DISTANCE_MM)} from the ${side} wall`,
    );
  if (violations.length === 0) {
    return null;
  }
  return {
    kind: 'wallDistance',
    title: 'Sink is close to the wall',
    detail: `Centreline ${violations.join(' and ')}; US code asks for ${formatMm(CODE_WALL_DISTANCE_MM)}.`,
  };
};

const checkSinkSpacing: FitCheck = (_project, { spacingMm }, formatMm) => {
  if (spacingMm === null || spacingMm >= CODE_SINK_SPACING_MM) {
    return null;
  }
  return {
    kind: 'sinkSpacing',
    title: 'Sinks are close together',
    detail: `${formatMm(spacingMm, CODE_SINK_SPACING_MM)} centre to centre; US code asks for ${formatMm(CODE_SINK_SPACING_MM)}.`,
  };
};

const checkBuiltUpEdge: FitCheck = (project, sinks, formatMm) => {
  const distanceMm = sinks.frontSetbackMm - sinks.rimMm;
  if (
    sinks.mount !== 'under' ||
    project.thicknessMm <= SHEET_THICKNESS_MM ||
    distanceMm >= BUILT_UP_EDGE_WIDTH_MM
  ) {
    return null;
  }
  return {
    kind: 'builtUpEdge',
    title: 'Sink rim meets the built-up edge',
    detail: `The rim is ${formatMm(distanceMm, BUILT_UP_EDGE_WIDTH_MM)} from the front; the edge is ${formatMm(BUILT_UP_EDGE_WIDTH_MM)} wide.`,
  };
};

const checkCabinet: FitCheck = (project, sinks, formatMm) => {
  const cabinets = project.placedItems.filter(item => item.kind === 'cabinet');
  if (sinks.mount !== 'under' || cabinets.length === 0) {
    return null;
  }
  const measureOverhang = (centerXMm: number): number =>
    Math.min(
      ...cabinets.map(
        cabinet =>
          Math.abs(centerXMm - project.lengthMm / 2 - cabinet.xMm) +
          (sinks.body.widthMm - getItemWidth(project, cabinet)) / 2,
      ),
    );
  const overhangMm = Math.max(...sinks.centerXsMm.map(measureOverhang));
  if (overhangMm <= 0) {
    return null;
  }
  return {
    kind: 'cabinet',
    title: 'Sink is not inside the cabinet',
    detail: `The rim reaches ${formatMm(overhangMm, 0)} past the cabinet’s side.`,
  };
};

const FIT_CHECKS = [
  checkFaucet,
  checkWallDistance,
  checkSinkSpacing,
  checkBuiltUpEdge,
  checkCabinet,
];

/** Fit warnings never block. A sink that does not fit blocks instead, and has none. */
export function listFitWarnings(
  project: Project,
  { collection, displayUnit }: EditContext,
): FitWarning[] {
  const { sinkGroup } = buildCountertopGeometry(project, collection);
  if (!sinkGroup?.fits) {
    return [];
  }
  const formatMm: FormatMm = (lengthMm, limitMm = lengthMm) => {
    const text = formatLength(lengthMm, displayUnit);
    const looksLikeLimit = lengthMm !== limitMm && text === formatLength(limitMm, displayUnit);
    return looksLikeLimit ? `${text} (${formatLength(lengthMm, 'mm')})` : text;
  };
  return FIT_CHECKS.flatMap(check => check(project, sinkGroup, formatMm) ?? []);
}
