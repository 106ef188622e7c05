import type { EdgeSide, Project, UpstandSide } from './schema';

/** Returns the sides on which an upstand is actually built. */
export function getBuiltUpstandSides(project: Project): UpstandSide[] {
  return project.upstandOn && project.upstandHeightMm > 0 ? project.upstandSides : [];
}

export function getSideLength(project: Project, side: EdgeSide | UpstandSide): number {
  return side === 'front' || side === 'back' ? project.lengthMm : project.depthMm;
}
