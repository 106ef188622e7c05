import Big from 'big.js';
import type { CollectionRecords } from '../collection';
import {
  findProjectRecords,
  getBuiltUpstandSides,
  getSideLength,
  isSinkPlacementValid,
  type EdgeSide,
  type Project,
  type UpstandSide,
} from '../project';
import type { PricingSettings } from './settings';
import { getEdgePrice, getShadePrice, getSinkPrice } from './unitPrices';

export type ChargeKind = 'shade' | 'edge' | 'upstand' | 'sink' | 'cutout';

/** One term of the price formula, before the coefficient. */
export interface Charge {
  kind: ChargeKind;
  /** Square metres for the shade, metres for the edge and upstand, and otherwise a count. */
  quantity: Big;
  unitPrice: Big;
  isOverridden: boolean;
}

interface StoneArea {
  topAreaM2: Big;
  upstandAreaM2: Big;
  areaM2: Big;
}

function convertToMeters(lengthMm: number): Big {
  return new Big(lengthMm).times('0.001');
}

function sumSideLengthsM(project: Project, sides: readonly (EdgeSide | UpstandSide)[]): Big {
  return convertToMeters(sides.reduce((sum, side) => sum + getSideLength(project, side), 0));
}

export function calculateStoneArea(project: Project): StoneArea {
  const topAreaM2 = convertToMeters(project.lengthMm).times(convertToMeters(project.depthMm));
  const upstandAreaM2 = sumSideLengthsM(project, getBuiltUpstandSides(project)).times(
    convertToMeters(project.upstandHeightMm),
  );
  return { topAreaM2, upstandAreaM2, areaM2: topAreaM2.plus(upstandAreaM2) };
}

/** Leaves out what the project lacks, an unknown record, and a sink that does not fit. */
export function listCharges(
  project: Project,
  collection: CollectionRecords,
  settings: PricingSettings,
): Charge[] {
  const { shade, edgeProfile, sinkModel } = findProjectRecords(project, collection);
  const upstandSides = getBuiltUpstandSides(project);
  const charges: Charge[] = [];
  if (shade) {
    charges.push({
      kind: 'shade',
      quantity: calculateStoneArea(project).areaM2,
      ...getShadePrice(shade, settings),
    });
  }
  if (edgeProfile) {
    charges.push({
      kind: 'edge',
      quantity: sumSideLengthsM(project, project.edgeSides),
      ...getEdgePrice(edgeProfile, settings),
    });
  }
  if (upstandSides.length > 0) {
    charges.push({
      kind: 'upstand',
      quantity: sumSideLengthsM(project, upstandSides),
      unitPrice: new Big(settings.upstandPricePerM),
      isOverridden: false,
    });
  }
  if (sinkModel && isSinkPlacementValid(project, sinkModel)) {
    const quantity = new Big(project.sinkCount);
    charges.push({
      kind: 'sink',
      quantity,
      unitPrice: getSinkPrice(sinkModel, settings),
      isOverridden: false,
    });
    if (project.sinkMount === 'under') {
      charges.push({
        kind: 'cutout',
        quantity,
        unitPrice: new Big(settings.cutoutPrice),
        isOverridden: false,
      });
    }
  }
  return charges;
}
