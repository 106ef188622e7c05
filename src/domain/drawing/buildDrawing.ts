import type { Collection, EdgeProfile, Shade } from '../collection';
import { pluralizeNoun } from '../count';
import {
  buildCountertopGeometry,
  listParts,
  type CountertopGeometry,
  type Part,
  type SinkGroupGeometry,
} from '../geometry';
import type { DisplayUnit } from '../length';
import { findProjectRecords, getDiscontinuedMessages, type Project } from '../project';
import { listFitWarnings } from '../warnings';
import { listSpecificationRows, type SpecificationRow } from './specification';

/** The centres of all openings of one kind, from the left end and from the front edge. */
export interface CenterRow {
  label: string;
  xsMm: number[];
  yMm: number;
}

export interface DrawingWarning {
  title: string;
  detail: string | null;
}

/** The content of a drawing, before it is laid out for paper, for the screen or as a DXF. */
export interface Drawing {
  projectName: string;
  displayUnit: DisplayUnit;
  /** Has no sink group when the sinks do not fit. */
  geometry: CountertopGeometry;
  shade: Shade | undefined;
  edgeProfile: EdgeProfile | undefined;
  specification: SpecificationRow[];
  parts: Part[];
  centers: CenterRow[];
  warnings: DrawingWarning[];
}

function listCenterRows(sinks: SinkGroupGeometry): CenterRow[] {
  const createRow = (name: string, xsMm: number[], yMm: number): CenterRow => ({
    label: pluralizeNoun(name, xsMm.length),
    xsMm,
    yMm,
  });
  const [faucetHole] = sinks.faucetHoles;
  const faucetXsMm = sinks.faucetHoles.map(hole => hole.xMm);
  return [
    createRow(sinks.cutout ? 'Cutout' : 'Drain hole', sinks.centerXsMm, sinks.centerYMm),
    ...(faucetHole ? [createRow('Faucet hole', faucetXsMm, faucetHole.yMm)] : []),
  ];
}

export function buildDrawing(
  project: Project,
  collection: Collection,
  displayUnit: DisplayUnit,
): Drawing {
  const records = findProjectRecords(project, collection);
  const { sinkGroup, ...top } = buildCountertopGeometry(project, collection);
  const geometry = { ...top, sinkGroup: sinkGroup?.fits ? sinkGroup : null };
  const missingSinkText = project.sinkId === null ? 'None' : 'Not drawn';
  return {
    projectName: project.name,
    displayUnit,
    geometry,
    shade: records.shade,
    edgeProfile: records.edgeProfile,
    specification: listSpecificationRows(geometry, records, missingSinkText, displayUnit),
    parts: listParts(geometry),
    centers: geometry.sinkGroup ? listCenterRows(geometry.sinkGroup) : [],
    warnings: [
      ...getDiscontinuedMessages(project, collection).map(title => ({ title, detail: null })),
      ...listFitWarnings(project, { collection, displayUnit }),
    ],
  };
}
