import { applyProjectEdits, type EditContext, type ProjectEdit } from '../edits';
import {
  buildCountertopGeometry,
  BUILT_UP_EDGE_WIDTH_MM,
  SHEET_THICKNESS_MM,
  type SinkGroupGeometry,
} from '../geometry';
import { formatLength, type DisplayUnit } from '../length';
import {
  CODE_SINK_SPACING_MM,
  DEPTH_RANGE_MM,
  getBlockingMessage,
  LENGTH_RANGE_MM,
  SINK_MARGIN_MM,
  WALL_GAP_MM,
  type Project,
} from '../project';
import {
  CODE_WALL_DISTANCE_MM,
  listFitWarnings,
  MIN_HANDLE_CLEARANCE_MM,
  type FitWarningKind,
} from './fitWarnings';

interface FitFix {
  label: string;
  edits: ProjectEdit[];
}

function createSetbackFix(label: string, valueMm: number): FitFix {
  return { label, edits: [{ type: 'setSinkSetback', valueMm }] };
}

function listFaucetFixes(project: Project, sinks: SinkGroupGeometry, unit: DisplayUnit): FitFix[] {
  const missingMm = MIN_HANDLE_CLEARANCE_MM - sinks.faucetClearanceMm;
  if (missingMm <= 0) {
    return [];
  }
  const depthMm = project.depthMm + missingMm;
  const deepenFix: FitFix = {
    label: `Make the top ${formatLength(depthMm, unit)} deep`,
    edits: [
      { type: 'setDepth', valueMm: depthMm },
      { type: 'setSinkSetback', valueMm: sinks.frontSetbackMm },
    ],
  };
  return [
    createSetbackFix('Move the sink forward', sinks.frontSetbackMm - missingMm),
    ...(depthMm <= DEPTH_RANGE_MM.max ? [deepenFix] : []),
  ];
}

function createSpacingFix(unit: DisplayUnit): FitFix {
  return {
    label: `Space the sinks ${formatLength(CODE_SINK_SPACING_MM, unit)} apart`,
    edits: [{ type: 'setSinkSpacing', valueMm: CODE_SINK_SPACING_MM }],
  };
}

function listSpacingFixes(project: Project, sinks: SinkGroupGeometry, unit: DisplayUnit): FitFix[] {
  const spacingFix = createSpacingFix(unit);
  const lengthMm =
    (project.sinkCount - 1) * CODE_SINK_SPACING_MM + sinks.body.widthMm + 2 * SINK_MARGIN_MM;
  // The length of a top between two walls is not the user's to choose.
  if (project.wallSides.length === 2) {
    return [spacingFix];
  }
  const lengthenFix: FitFix = {
    label: `Make the top ${formatLength(lengthMm, unit)} long`,
    edits: [{ type: 'setLength', valueMm: lengthMm }, ...spacingFix.edits],
  };
  return [spacingFix, lengthenFix];
}

function listWallFixes(project: Project, sinks: SinkGroupGeometry, unit: DisplayUnit): FitFix[] {
  const valueMm = Math.ceil(CODE_WALL_DISTANCE_MM - WALL_GAP_MM - sinks.body.widthMm / 2);
  const moveFixes = project.wallSides.map((side): FitFix => ({
    label: 'Move it away from the wall',
    edits: [{ type: 'setSinkOffset', side, valueMm }],
  }));
  const spacingFix = createSpacingFix(unit);
  return [...moveFixes, { ...spacingFix, edits: [...spacingFix.edits, { type: 'centerSinks' }] }];
}

function listCabinetFixes(project: Project): FitFix[] {
  return project.placedItems
    .filter(item => item.kind === 'cabinet')
    .map(({ id: itemId }) => ({
      label: 'Fit the cabinet to the top',
      edits: [
        { type: 'setCabinetWidth', itemId, valueMm: project.lengthMm },
        { type: 'moveItem', itemId, xMm: 0 },
      ],
    }));
}

/** Lists possible fixes, the least disruptive first. */
function listCandidateFixes(
  kind: FitWarningKind,
  project: Project,
  sinks: SinkGroupGeometry,
  unit: DisplayUnit,
): FitFix[] {
  switch (kind) {
    case 'wallFaucet':
    case 'faucetClearance':
      return listFaucetFixes(project, sinks, unit);
    case 'wallDistance':
      return listWallFixes(project, sinks, unit);
    case 'sinkSpacing':
      return listSpacingFixes(project, sinks, unit);
    case 'builtUpEdge':
      return [
        createSetbackFix('Move the sink back', sinks.rimMm + BUILT_UP_EDGE_WIDTH_MM),
        {
          label: `Make the edge ${formatLength(SHEET_THICKNESS_MM, unit)} thick`,
          edits: [{ type: 'setThickness', valueMm: SHEET_THICKNESS_MM }],
        },
      ];
    case 'cabinet':
      return listCabinetFixes(project);
  }
}

/** Returns a fix that removes the warning of `kind` and causes no new one, or null. */
export function findFitFix(
  kind: FitWarningKind,
  project: Project,
  context: EditContext,
): FitFix | null {
  const { sinkGroup } = buildCountertopGeometry(project, context.collection);
  if (!sinkGroup) {
    return null;
  }
  const otherKinds = listFitWarnings(project, context)
    .map(warning => warning.kind)
    .filter(otherKind => otherKind !== kind);
  const isEffective = (fix: FitFix): boolean => {
    const fixedProject = applyProjectEdits(project, fix.edits, context).project;
    return (
      getBlockingMessage(fixedProject, context.collection) === null &&
      listFitWarnings(fixedProject, context).every(warning => otherKinds.includes(warning.kind))
    );
  };
  return (
    listCandidateFixes(kind, project, sinkGroup, context.displayUnit).find(isEffective) ?? null
  );
}

/** The edits that grow the top to `minimumSize`, or null when that exceeds the largest top. */
export function planTopEnlargement(
  project: Project,
  minimumSize: Pick<Project, 'lengthMm' | 'depthMm'>,
): ProjectEdit[] | null {
  const { lengthMm, depthMm } = minimumSize;
  if (lengthMm > LENGTH_RANGE_MM.max || depthMm > DEPTH_RANGE_MM.max) {
    return null;
  }
  return [
    { type: 'setLength', valueMm: Math.max(project.lengthMm, lengthMm) },
    { type: 'setDepth', valueMm: Math.max(project.depthMm, depthMm) },
  ];
}
