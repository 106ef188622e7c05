import { findRecord, type CollectionRecords } from '../collection';
import { EDGE_SIDES, END_SIDES, UPSTAND_SIDES, type Project } from './schema';
import { getSinkRightOffset } from './sinkLayout';

const OPPOSITE_SIDE: Record<string, string> = { left: 'right', right: 'left' };

function mirrorSides<Side extends string>(
  sides: readonly string[],
  allSides: readonly Side[],
): Side[] {
  return allSides.filter(side => sides.includes(OPPOSITE_SIDE[side] ?? side));
}

/** Swaps left and right, for rooms that stand back to back. */
export function mirrorProject(project: Project, collection: CollectionRecords): Project {
  const sinkModel = findRecord(collection.sinks, project.sinkId);
  return {
    ...project,
    wallSides: mirrorSides(project.wallSides, END_SIDES),
    edgeSides: mirrorSides(project.edgeSides, EDGE_SIDES),
    upstandSides: mirrorSides(project.upstandSides, UPSTAND_SIDES),
    sinkLeftMm: sinkModel ? getSinkRightOffset(project, sinkModel) : project.sinkLeftMm,
    // Subtraction keeps 0 from becoming -0.
    placedItems: project.placedItems.map(item => ({ ...item, xMm: 0 - item.xMm })),
  };
}
