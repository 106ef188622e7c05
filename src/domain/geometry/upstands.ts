import { getBuiltUpstandSides, type Project } from '../project';
import { SHEET_THICKNESS_MM } from './constants';
import type { UpstandGeometry } from './types';

/** The back upstand runs the full length, and the side upstands butt against it. */
export function buildUpstands(project: Project): UpstandGeometry[] {
  const { lengthMm, depthMm, upstandHeightMm: heightMm } = project;
  const sides = getBuiltUpstandSides(project);
  const sideLengthMm = sides.includes('back') ? depthMm - SHEET_THICKNESS_MM : depthMm;
  return sides.map(side => {
    if (side === 'back') {
      const footprint = {
        xMm: 0,
        yMm: depthMm - SHEET_THICKNESS_MM,
        widthMm: lengthMm,
        depthMm: SHEET_THICKNESS_MM,
      };
      return { side, heightMm, cutLengthMm: lengthMm, footprint };
    }
    const xMm = side === 'left' ? 0 : lengthMm - SHEET_THICKNESS_MM;
    const footprint = { xMm, yMm: 0, widthMm: SHEET_THICKNESS_MM, depthMm: sideLengthMm };
    return { side, heightMm, cutLengthMm: sideLengthMm, footprint };
  });
}

export function getUpstandThickness(project: Project, side: UpstandGeometry['side']): number {
  return getBuiltUpstandSides(project).includes(side) ? SHEET_THICKNESS_MM : 0;
}
