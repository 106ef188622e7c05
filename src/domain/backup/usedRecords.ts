import type { CollectionRecords } from '../collection';
import type { Project } from '../project';

/** Leaves out the user's own sinks, which are part of the settings. */
export function pickUsedRecords(
  records: CollectionRecords,
  projects: readonly Project[],
): CollectionRecords {
  const shadeIds = new Set(projects.map(project => project.shadeId));
  const sinkIds = new Set(projects.map(project => project.sinkId));
  const edgeIds = new Set(projects.map(project => project.edgeProfileId));
  return {
    shades: records.shades.filter(shade => shadeIds.has(shade.id)),
    sinks: records.sinks.filter(sink => sinkIds.has(sink.id) && !sink.isCustom),
    edges: records.edges.filter(edge => edgeIds.has(edge.id)),
  };
}
