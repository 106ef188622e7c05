import { findRecord, type CollectionRecords } from '../../domain/collection';
import { formatCount } from '../../domain/count';
import type { DisplayUnit } from '../../domain/length';
import { formatPlanSize, type Project } from '../../domain/project';

/** `Calacatta Mist · 1219 × 559 mm` */
export function describeTop(
  project: Project,
  collection: CollectionRecords,
  displayUnit: DisplayUnit,
): string {
  const size = formatPlanSize(project, displayUnit);
  return [findRecord(collection.shades, project.shadeId)?.name, size].filter(Boolean).join(' · ');
}

export function describeQuoteDocument(lineCount: number, includePrices: boolean): string {
  const drawings = formatCount(lineCount, 'drawing');
  return includePrices ? `Quote and ${drawings}` : `Schedule and ${drawings}, no prices`;
}
