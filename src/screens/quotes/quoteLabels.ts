import { findRecord, type CollectionRecords } from '../../domain/collection';
import { formatCount } from '../../domain/count';
import { formatSize, type DisplayUnit } from '../../domain/length';
import type { Project } from '../../domain/project';

/** `Calacatta Mist · 1219 × 559 mm` */
export function describeTop(
  project: Project,
  collection: CollectionRecords,
  displayUnit: DisplayUnit,
): string {
  // Non-breaking spaces keep the size on one line.
  const size = formatSize([project.lengthMm, project.depthMm], displayUnit).replace(/ /g, '\u00a0');
  return [findRecord(collection.shades, project.shadeId)?.name, size].filter(Boolean).join(' · ');
}

export function describeQuoteDocument(lineCount: number, includePrices: boolean): string {
  const drawings = formatCount(lineCount, 'drawing');
  return includePrices ? `Quote and ${drawings}` : `Schedule and ${drawings}, no prices`;
}
