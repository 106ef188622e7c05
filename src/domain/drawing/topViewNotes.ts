import { formatMultiple, pluralizeNoun } from '../count';
import {
  SHEET_THICKNESS_MM,
  type CountertopGeometry,
  type Hole,
  type Outline,
  type SinkGroupGeometry,
} from '../geometry';
import { MOUNT_LABELS } from '../project';
import type { SvgPicture } from '../svg';
import { formatDimension, listDimensionTexts } from './dimensionText';
import { measureTextWidth } from './layout';
import { placeNote } from './shapes';
import { getLabelStyle, type ViewOptions } from './style';

/** A note inside the view where it fits, and otherwise a caption beneath the view. */
interface Note {
  pictures: SvgPicture[] | null;
  caption: string;
}

/** The share of an outline's width and depth that text may take without touching it. */
const INNER_FRACTIONS: Record<Outline['shape'], number> = { rectangle: 0.9, oval: 0.72 };

function createCutoutNote(
  depthMm: number,
  sinks: SinkGroupGeometry,
  cutout: Outline,
  options: ViewOptions,
): Note {
  const { displayUnit, unitsPerMm, palette } = options;
  const sizeLines = listDimensionTexts([cutout.widthMm, cutout.depthMm], displayUnit);
  const title = `${MOUNT_LABELS.under} cutout`;
  const shape =
    cutout.shape === 'oval' ? 'Ellipse' : `R${formatDimension(cutout.cornerRadiusMm, displayUnit)}`;
  const width = cutout.widthMm * unitsPerMm * INNER_FRACTIONS[cutout.shape];
  const height = cutout.depthMm * unitsPerMm * INNER_FRACTIONS[cutout.shape];
  const y = (depthMm - sinks.centerYMm) * unitsPerMm - height / 2;
  const pictures = sinks.centerXsMm.flatMap(centerXMm => {
    const box = { x: centerXMm * unitsPerMm - width / 2, y, width, height };
    return placeNote([title, ...sizeLines, shape], box, palette.paper, options) ?? [];
  });
  return {
    pictures: pictures.length > 0 ? pictures : null,
    caption: `${title}: ${sizeLines.join(' ')}, ${shape.replace('Ellipse', 'ellipse')}`,
  };
}

function createDrainNote(
  depthMm: number,
  sinks: SinkGroupGeometry,
  hole: Hole,
  options: ViewOptions,
): Note {
  const { displayUnit, unitsPerMm, palette } = options;
  const diameter = `Ø${formatDimension(hole.diameterMm, displayUnit)}`;
  const width = sinks.body.widthMm * unitsPerMm * INNER_FRACTIONS.oval;
  const y = (depthMm - hole.yMm + hole.diameterMm / 2) * unitsPerMm;
  const height = ((sinks.body.depthMm * INNER_FRACTIONS.oval - hole.diameterMm) / 2) * unitsPerMm;
  const pictures = sinks.drainHoles.flatMap(({ xMm }) => {
    const box = { x: xMm * unitsPerMm - width / 2, y, width, height };
    return placeNote([MOUNT_LABELS.vessel, `Drain ${diameter}`], box, palette.stone, options) ?? [];
  });
  return {
    pictures: pictures.length > 0 ? pictures : null,
    caption: `${MOUNT_LABELS.vessel}: cut only the ${diameter} drain hole, not the bowl’s outline`,
  };
}

/** The note stands to the right of the last hole, between the upstand and the sink's body. */
function createFaucetNote(
  { lengthMm, depthMm }: CountertopGeometry,
  sinks: SinkGroupGeometry,
  lastHole: Hole,
  options: ViewOptions,
): Note {
  const { displayUnit, unitsPerMm, fontSize, palette } = options;
  const backDistanceMm = depthMm - lastHole.yMm;
  const holeCount = sinks.faucetHoles.length;
  const holesText = formatMultiple(
    holeCount,
    `Ø${formatDimension(lastHole.diameterMm, displayUnit)}`,
  );
  const text = `${holesText}, ${formatDimension(backDistanceMm, displayUnit)} from back`;
  const x = (lastHole.xMm + lastHole.diameterMm / 2) * unitsPerMm + fontSize / 4;
  const freeWidth = (lengthMm - SHEET_THICKNESS_MM) * unitsPerMm - x - 1;
  const halfHeightMm = Math.min(
    backDistanceMm - SHEET_THICKNESS_MM,
    sinks.backDistanceMm - sinks.rimMm - backDistanceMm,
  );
  const box = {
    x,
    y: (backDistanceMm - halfHeightMm) * unitsPerMm,
    width: Math.min(freeWidth, measureTextWidth(text, getLabelStyle(options))),
    height: 2 * halfHeightMm * unitsPerMm,
  };
  const picture = placeNote([text], box, palette.stone, options);
  return {
    pictures: picture && [picture],
    caption: `Faucet ${pluralizeNoun('hole', holeCount)}: ${text} edge to centre`,
  };
}

export function listSinkNotes(
  geometry: CountertopGeometry,
  sinks: SinkGroupGeometry,
  options: ViewOptions,
): Note[] {
  const [drainHole] = sinks.drainHoles;
  const lastFaucetHole = sinks.faucetHoles[sinks.faucetHoles.length - 1];
  return [
    sinks.cutout && createCutoutNote(geometry.depthMm, sinks, sinks.cutout, options),
    drainHole && createDrainNote(geometry.depthMm, sinks, drainHole, options),
    lastFaucetHole && createFaucetNote(geometry, sinks, lastFaucetHole, options),
  ].flatMap(note => note ?? []);
}
