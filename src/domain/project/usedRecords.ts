import { findRecord, type CollectionRecords } from '../collection';
import type { Project } from './schema';

/** Returns each record that `projects` use once, in the order of first use. */
export function pickUsedRecords(
  records: CollectionRecords,
  projects: readonly Project[],
): CollectionRecords {
  const pickRecords = <T extends { id: string }>(
    candidates: T[],
    key: 'shadeId' | 'sinkId' | 'edgeProfileId',
  ): T[] =>
    [...new Set(projects.map(project => project[key]))].flatMap(
      id => findRecord(candidates, id) ?? [],
    );
  return {
    shades: pickRecords(records.shades, 'shadeId'),
    sinks: pickRecords(records.sinks, 'sinkId'),
    edges: pickRecords(records.edges, 'edgeProfileId'),
  };
}
