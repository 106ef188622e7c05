import type { EdgeProfile } from '../collection';
import { formatMultiple } from '../count';
import type { CountertopGeometry, Outline, SinkGroupGeometry } from '../geometry';
import { formatLength, formatLengthValue, formatSize, type DisplayUnit } from '../length';
import {
  describeShade,
  describeSink,
  END_SIDES,
  formatTopSize,
  type ProjectRecords,
} from '../project';
import { getEdgeRadius } from './edgeSection';

export interface SpecificationRow {
  label: string;
  value: string;
  /** The same value in mm, when `value` has inches. */
  metricValue: string | null;
}

type Entry = [label: string, value: string];

const MISSING_RECORD_TEXT = 'Not in the collection';

/** `R6`, `6 × 45°`, or nothing for a square edge. */
export function describeEdgeSize(
  profile: EdgeProfile,
  thicknessMm: number,
  formatMm: (lengthMm: number) => string,
): string {
  const radiusMm = getEdgeRadius(profile, thicknessMm);
  if (radiusMm === 0) {
    return '';
  }
  return profile.shape === 'bevel' ? `${formatMm(radiusMm)} × 45°` : `R${formatMm(radiusMm)}`;
}

function describeCutout(cutout: Outline, unit: DisplayUnit): string {
  const shape =
    cutout.shape === 'oval' ? 'ellipse' : `R${formatLengthValue(cutout.cornerRadiusMm, unit)}`;
  return `${formatSize([cutout.widthMm, cutout.depthMm], unit)}, ${shape}`;
}

function listFaucetEntries(sinks: SinkGroupGeometry, unit: DisplayUnit): Entry[] {
  const sinkCount = sinks.centerXsMm.length;
  const holeCount = sinks.faucetHoles.length / sinkCount;
  const firstHole = sinks.faucetHoles[0];
  const lastHole = sinks.faucetHoles[holeCount - 1];
  if (!firstHole || !lastHole) {
    return [['Faucet holes', sinks.needsWallFaucet ? 'None: wall faucet' : 'None']];
  }
  const holes = `${holeCount} × Ø${formatLength(firstHole.diameterMm, unit)}`;
  const spread: Entry = [
    'Outer holes',
    `${formatLength(lastHole.xMm - firstHole.xMm, unit)} centres`,
  ];
  return [
    ['Faucet holes', sinkCount > 1 ? `${holes} per sink` : holes],
    ...(holeCount > 1 ? [spread] : []),
  ];
}

function listSinkEntries(sinks: SinkGroupGeometry, unit: DisplayUnit): Entry[] {
  const { model, body, cutout, spacingMm } = sinks;
  const sinkCount = sinks.centerXsMm.length;
  const formatPair = (first: string, firstMm: number, second: string, secondMm: number): string =>
    `${first} ${formatLengthValue(firstMm, unit)}, ${second} ${formatLength(secondMm, unit)}`;
  const [drainHole] = sinks.drainHoles;
  const entries: (Entry | null | undefined)[] = [
    ['Sink', formatMultiple(sinkCount, describeSink(model, sinks.mount))],
    ['Sink size', formatSize([body.widthMm, body.depthMm], unit)],
    ['Offsets', formatPair('Left', sinks.leftOffsetMm, 'right', sinks.rightOffsetMm)],
    spacingMm === null ? null : ['Spacing', `${formatLength(spacingMm, unit)} centres`],
    cutout && ['Cutout', describeCutout(cutout, unit)],
    drainHole && ['Drain hole', `Ø${formatLength(drainHole.diameterMm, unit)}, no cutout`],
    ['Setback', formatPair('Front', sinks.frontSetbackMm, 'back', sinks.backDistanceMm)],
    ...listFaucetEntries(sinks, unit),
  ];
  return entries.flatMap(entry => (entry ? [entry] : []));
}

function listEntries(
  geometry: CountertopGeometry,
  { shade, edgeProfile }: ProjectRecords,
  missingSinkText: string,
  unit: DisplayUnit,
): Entry[] {
  const { upstands, sinkGroup } = geometry;
  const [leftEnd, rightEnd] = END_SIDES.map(side =>
    geometry.wallSides.includes(side) ? 'wall' : 'free',
  );
  const upstandSides = upstands.map(upstand => upstand.side).join(', ');
  return [
    ['Shade', shade ? describeShade(shade) : MISSING_RECORD_TEXT],
    ['Size', formatTopSize(geometry, unit)],
    ['Edge', `${edgeProfile?.name ?? MISSING_RECORD_TEXT}: ${geometry.edgeSides.join(', ')}`],
    ['Ends', `Left ${leftEnd}, right ${rightEnd}`],
    [
      'Upstand',
      upstands[0] ? `${formatLength(upstands[0].heightMm, unit)}: ${upstandSides}` : 'None',
    ],
    ...(sinkGroup ? listSinkEntries(sinkGroup, unit) : [['Sink', missingSinkText] satisfies Entry]),
  ];
}

/** `missingSinkText` is the sink's row when `geometry` has no sink group. */
export function listSpecificationRows(
  geometry: CountertopGeometry,
  records: ProjectRecords,
  missingSinkText: string,
  unit: DisplayUnit,
): SpecificationRow[] {
  const metricValues = new Map(listEntries(geometry, records, missingSinkText, 'mm'));
  return listEntries(geometry, records, missingSinkText, unit).map(([label, value]) => {
    const metricValue = metricValues.get(label) ?? value;
    return { label, value, metricValue: metricValue === value ? null : metricValue };
  });
}
