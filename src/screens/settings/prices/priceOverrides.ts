import type Big from 'big.js';
import type { EdgeProfile, Shade } from '../../../domain/collection';
import {
  convertCollectionPrice,
  getEdgePrice,
  getShadePrice,
  type PricingSettings,
  type UnitPrice,
} from '../../../domain/pricing';
import type { OverrideTable } from '../../../store/settings/slice';

/** The price of a shade or an edge, which the user may replace with their own. */
export interface OverridablePrice extends UnitPrice {
  table: OverrideTable;
  id: string;
  name: string;
  description: string;
  unitLabel: string;
  collectionPrice: Big;
}

function joinDescription(text: string, isActive: boolean): string {
  return isActive ? text : `${text} · Discontinued`;
}

export function describeShadePrice(shade: Shade, pricing: PricingSettings): OverridablePrice {
  return {
    ...getShadePrice(shade, pricing),
    table: 'shadePriceOverrides',
    id: shade.id,
    name: shade.name,
    description: joinDescription(shade.articleCode, shade.active),
    unitLabel: 'm²',
    collectionPrice: convertCollectionPrice(shade.basePricePerM2, pricing),
  };
}

export function describeEdgePrice(
  edgeProfile: EdgeProfile,
  pricing: PricingSettings,
): OverridablePrice {
  return {
    ...getEdgePrice(edgeProfile, pricing),
    table: 'edgePriceOverrides',
    id: edgeProfile.id,
    name: edgeProfile.name,
    description: joinDescription('Edge', edgeProfile.active),
    unitLabel: 'metre',
    collectionPrice: convertCollectionPrice(edgeProfile.pricePerM, pricing),
  };
}
