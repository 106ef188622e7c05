import { SIDE_LABELS } from '../project';
import { BUILT_UP_EDGE_WIDTH_MM, SHEET_THICKNESS_MM } from './constants';
import type { CountertopGeometry, Part } from './types';

/** Strips lie under each finished edge. The front one runs the full length. */
function listBuildUpParts({
  lengthMm,
  depthMm,
  thicknessMm,
  edgeSides,
}: CountertopGeometry): Part[] {
  if (thicknessMm <= SHEET_THICKNESS_MM) {
    return [];
  }
  return edgeSides.map(side => ({
    name: `${SIDE_LABELS[side]} build-up`,
    lengthMm: side === 'front' ? lengthMm : depthMm - BUILT_UP_EDGE_WIDTH_MM,
    widthMm: BUILT_UP_EDGE_WIDTH_MM,
    thicknessMm: thicknessMm - SHEET_THICKNESS_MM,
  }));
}

/** Lists every piece of stone with its finished cut size. */
export function listParts(geometry: CountertopGeometry): Part[] {
  const top = {
    name: 'Top',
    lengthMm: geometry.lengthMm,
    widthMm: geometry.depthMm,
    thicknessMm: SHEET_THICKNESS_MM,
  };
  const upstands = geometry.upstands.map(upstand => ({
    name: `${SIDE_LABELS[upstand.side]} upstand`,
    lengthMm: upstand.cutLengthMm,
    widthMm: upstand.heightMm,
    thicknessMm: SHEET_THICKNESS_MM,
  }));
  return [top, ...upstands, ...listBuildUpParts(geometry)];
}
