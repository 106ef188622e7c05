import type { Shade, SinkModel, SinkMount } from '../collection';
import { formatSize, type DisplayUnit } from '../length';
import { MAX_NAME_LENGTH } from './limits';
import type { EdgeSide, FaucetHolePattern, ItemKind, Project, UpstandSide } from './schema';

export const MOUNT_LABELS: Record<SinkMount, string> = { under: 'Undermount', vessel: 'Vessel' };

export const SIDE_LABELS: Record<EdgeSide | UpstandSide, string> = {
  front: 'Front',
  back: 'Back',
  left: 'Left',
  right: 'Right',
};

export const FAUCET_HOLE_PATTERN_LABELS: Record<FaucetHolePattern, string> = {
  none: 'None',
  single: 'Single',
  centerset: 'Centerset',
  widespread: 'Widespread',
};

export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  mirror: 'Mirror',
  faucet: 'Faucet',
  cabinet: 'Cabinet',
  shelf: 'Shelf',
};

/** `1200 × 500 × 20 mm` */
export function formatTopSize(
  { lengthMm, depthMm, thicknessMm }: Pick<Project, 'lengthMm' | 'depthMm' | 'thicknessMm'>,
  unit: DisplayUnit,
): string {
  return formatSize([lengthMm, depthMm, thicknessMm], unit);
}

/** `AC-101 Alpine White` */
export function describeShade(shade: Shade): string {
  return `${shade.articleCode} ${shade.name}`;
}

/** `Linea 50, undermount` */
export function describeSink(model: SinkModel, mount: SinkMount): string {
  return `${model.name}, ${MOUNT_LABELS[mount].toLowerCase()}`;
}

/** `1200 × 500 mm`, with no-break spaces that keep it on one line. */
export function formatPlanSize(project: Project, unit: DisplayUnit): string {
  return formatSize([project.lengthMm, project.depthMm], unit).replace(/ /g, '\u00a0');
}

/** A `name` that has no room for the suffix is returned unchanged. */
export function suggestCopyName(name: string): string {
  const copyName = `${name} copy`;
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}
