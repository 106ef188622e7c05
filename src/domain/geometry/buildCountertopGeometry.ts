import { findRecord, type CollectionRecords } from '../collection';
import type { Project } from '../project';
import { buildSinkGroup } from './sinkGroup';
import type { CountertopGeometry } from './types';
import { buildUpstands } from './upstands';

/** The one source of positions for the scene, the warnings, the drawing and the DXF. */
export function buildCountertopGeometry(
  project: Project,
  collection: CollectionRecords,
): CountertopGeometry {
  const sinkModel = findRecord(collection.sinks, project.sinkId);
  return {
    lengthMm: project.lengthMm,
    depthMm: project.depthMm,
    thicknessMm: project.thicknessMm,
    edgeSides: project.edgeSides,
    wallSides: project.wallSides,
    upstands: buildUpstands(project),
    sinkGroup: sinkModel ? buildSinkGroup(project, sinkModel) : null,
  };
}
