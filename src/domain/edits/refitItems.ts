import type { CollectionRecords } from '../collection';
import {
  CODE_SINK_SPACING_MM,
  MAX_PLACED_ITEM_COUNT,
  type PlacedItem,
  type Project,
} from '../project';
import { getCabinetWidthRange, getItemWidth, moveItemTo } from '../room/placement';
import { createItemId, getSinkAnchors } from './itemEdits';

/** Returns the index of the sink that a faucet or a one-sink mirror stands over, or -1. */
function findSinkIndex(project: Project, item: PlacedItem, anchorsMm: number[]): number {
  const servesOneSink =
    item.kind === 'faucet' ||
    (item.kind === 'mirror' && getItemWidth(project, item) <= CODE_SINK_SPACING_MM);
  return servesOneSink
    ? anchorsMm.findIndex(xMm => Math.abs(moveItemTo(project, item, xMm).xMm - item.xMm) <= 1)
    : -1;
}

/** A cabinet that spanned the top still does. Any other only shrinks when it has to. */
function resizeCabinet(item: PlacedItem, previous: Project, next: Project): PlacedItem {
  if (item.widthMm === undefined) {
    return item;
  }
  const widestMm = getCabinetWidthRange(next.lengthMm).max;
  const spannedTop = item.widthMm === getCabinetWidthRange(previous.lengthMm).max;
  const widthMm = spannedTop ? widestMm : Math.min(item.widthMm, widestMm);
  return widthMm === item.widthMm ? item : { ...item, widthMm };
}

/**
 * Follows a change of the top or its sinks. A faucet or mirror over a sink moves with that sink, is
 * repeated for an added sink and is removed with its sink. Every item ends inside the room.
 */
export function refitItems(
  previous: Project,
  next: Project,
  collection: CollectionRecords,
): Project {
  const previousAnchorsMm = getSinkAnchors(previous, collection);
  const nextAnchorsMm = getSinkAnchors(next, collection);
  const placedItems: PlacedItem[] = [];
  const repeatedItems: PlacedItem[] = [];
  for (const item of previous.placedItems) {
    const sinkIndex = findSinkIndex(previous, item, previousAnchorsMm);
    const xMm = sinkIndex === -1 ? item.xMm : nextAnchorsMm[sinkIndex];
    if (xMm !== undefined) {
      placedItems.push(moveItemTo(next, resizeCabinet(item, previous, next), xMm));
    }
    if (sinkIndex === previousAnchorsMm.length - 1) {
      repeatedItems.push(
        ...nextAnchorsMm.slice(sinkIndex + 1).map(anchorMm => moveItemTo(next, item, anchorMm)),
      );
    }
  }
  for (const item of repeatedItems.slice(0, MAX_PLACED_ITEM_COUNT - placedItems.length)) {
    placedItems.push({ ...item, id: createItemId(placedItems) });
  }
  return { ...next, placedItems };
}
