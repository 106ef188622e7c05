import type Big from 'big.js';
import type { CollectionRecords } from '../collection';
import { formatDecimal } from '../decimalText';
import { formatLength, formatSize, type DisplayUnit } from '../length';
import { describeShade, describeSink, findProjectRecords, type Project } from '../project';
import type { ChargeKind } from './charges';

export const CHARGE_LABELS: Record<ChargeKind, string> = {
  shade: 'Shade cost',
  edge: 'Edge',
  upstand: 'Upstand',
  sink: 'Sink',
  cutout: 'Sink cutout',
};

/** Keeps every decimal, so that quantity × unit price can be checked by hand. */
export function formatQuantity(kind: ChargeKind, quantity: Big): string {
  if (kind === 'sink' || kind === 'cutout') {
    return quantity.toFixed();
  }
  return `${formatDecimal(quantity, 2)} ${kind === 'shade' ? 'm²' : 'm'}`;
}

/** Names what a line is for, without any price. */
export function describeCharge(
  kind: ChargeKind,
  project: Project,
  collection: CollectionRecords,
  unit: DisplayUnit,
): string {
  const { shade, edgeProfile, sinkModel } = findProjectRecords(project, collection);
  switch (kind) {
    case 'shade':
      return shade ? describeShade(shade) : '';
    case 'edge':
      return edgeProfile ? `${edgeProfile.name}: ${project.edgeSides.join(', ')}` : '';
    case 'upstand':
      return `${formatLength(project.upstandHeightMm, unit)}: ${project.upstandSides.join(', ')}`;
    case 'sink':
      return sinkModel ? describeSink(sinkModel, project.sinkMount) : '';
    case 'cutout':
      return sinkModel ? formatSize([sinkModel.cutoutWidthMm, sinkModel.cutoutDepthMm], unit) : '';
  }
}
