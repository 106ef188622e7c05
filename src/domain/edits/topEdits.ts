import {
  DEPTH_RANGE_MM,
  EDGE_SIDES,
  END_SIDES,
  LENGTH_RANGE_MM,
  THICKNESS_RANGE_MM,
  UPSTAND_HEIGHT_RANGE_MM,
  UPSTAND_SIDES,
  WALL_GAP_MM,
  type EndSide,
  type Project,
  type UpstandSide,
} from '../project';
import { roundIntoRange } from '../range';
import type { EditResult } from './types';

/** Keeps the sides in the order of `allSides`, whatever the order of the edits. */
function toggleSide<Side>(
  sides: readonly Side[],
  allSides: readonly Side[],
  side: Side,
  isOn: boolean,
): Side[] {
  return allSides.filter(candidate => (candidate === side ? isOn : sides.includes(candidate)));
}

export function setLength(project: Project, valueMm: number): Project {
  return { ...project, lengthMm: roundIntoRange(valueMm, LENGTH_RANGE_MM) };
}

export function setDepth(project: Project, valueMm: number): Project {
  return { ...project, depthMm: roundIntoRange(valueMm, DEPTH_RANGE_MM) };
}

export function setThickness(project: Project, valueMm: number): Project {
  return { ...project, thicknessMm: roundIntoRange(valueMm, THICKNESS_RANGE_MM) };
}

export function setUpstandHeight(project: Project, valueMm: number): Project {
  return {
    ...project,
    upstandHeightMm: roundIntoRange(valueMm, UPSTAND_HEIGHT_RANGE_MM),
  };
}

/** A wall end loses its finished edge, and a free end its side upstand. */
export function setWallSide(project: Project, side: EndSide, isWall: boolean): EditResult {
  const wallSides = toggleSide(project.wallSides, END_SIDES, side, isWall);
  if (isWall) {
    return {
      project: {
        ...project,
        wallSides,
        edgeSides: toggleSide(project.edgeSides, EDGE_SIDES, side, false),
      },
      message: project.edgeSides.includes(side)
        ? `The ${side} end is now against a wall, so its finished edge was removed.`
        : undefined,
    };
  }
  const hadUpstand = project.upstandOn && project.upstandSides.includes(side);
  return {
    project: {
      ...project,
      wallSides,
      upstandSides: toggleSide(project.upstandSides, UPSTAND_SIDES, side, false),
    },
    message: hadUpstand ? `The ${side} end is now free, so its upstand was removed.` : undefined,
  };
}

export function setOpening(project: Project, openingMm: number): EditResult {
  const walledProject = END_SIDES.reduce(
    (current, side) => setWallSide(current, side, true).project,
    project,
  );
  const hasLostEdge = walledProject.edgeSides.length < project.edgeSides.length;
  return {
    project: setLength(walledProject, openingMm - 2 * WALL_GAP_MM),
    message: hasLostEdge
      ? 'Both ends are now against a wall, so only the front edge is finished.'
      : undefined,
  };
}

export function setEdgeSide(project: Project, side: EndSide, isOn: boolean): EditResult {
  const edgeSides = toggleSide(project.edgeSides, EDGE_SIDES, side, isOn);
  if (!isOn || !project.wallSides.includes(side)) {
    return { project: { ...project, edgeSides } };
  }
  const freed = setWallSide(project, side, false);
  return {
    project: { ...freed.project, edgeSides },
    message: freed.message ?? `The ${side} end is now free.`,
  };
}

export function setUpstandSide(project: Project, side: UpstandSide, isOn: boolean): EditResult {
  const upstandSides = toggleSide(project.upstandSides, UPSTAND_SIDES, side, isOn);
  if (!isOn || side === 'back' || project.wallSides.includes(side)) {
    return { project: { ...project, upstandSides } };
  }
  const walled = setWallSide(project, side, true);
  return {
    project: { ...walled.project, upstandSides },
    message: walled.message ?? `The ${side} end is now against a wall.`,
  };
}
