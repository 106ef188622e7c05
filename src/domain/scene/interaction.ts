import { containsPoint, growBox } from '../boxes';
import { findRecord, type CollectionRecords } from '../collection';
import { applyProjectEdit, getSinkAnchors } from '../edits';
import {
  getCenteredSinkOffset,
  getSinkOffsetRange,
  type PlacedItem,
  type Project,
} from '../project';
import { roundIntoRange, type Range } from '../range';
import { findInteriorModel } from '../room/interiorModels';
import { getItemRange } from '../room/placement';
import { moveBoxWithLayer, type SceneLayer, type SceneTarget } from './layer';
import type { ScenePoint } from './projection';

/** The values that a drag can give: an item's `xMm`, or the sinks' left offset. */
export interface DragTrack {
  startMm: number;
  range: Range;
  snapsMm: number[];
}

export type TargetLayer = SceneLayer & { target: SceneTarget };

export function hasTarget(layer: SceneLayer): layer is TargetLayer {
  return layer.target !== undefined;
}

/** Returns the frontmost layer at `point`, or else one that is there once grown to `minSize`. */
export function findLayerAt(
  layers: readonly SceneLayer[],
  point: ScenePoint,
  minSize: number,
): TargetLayer | undefined {
  const candidates = layers.filter(hasTarget).reverse();
  const findWithSize = (size: number): TargetLayer | undefined =>
    candidates.find(layer =>
      containsPoint(growBox(moveBoxWithLayer(layer.target.frame, layer), size), point),
    );
  return findWithSize(0) ?? findWithSize(minSize);
}

/** `itemId` is null for the sinks. Returns null when the project has no such item or no sink. */
export function getDragTrack(
  project: Project,
  collection: CollectionRecords,
  itemId: string | null,
): DragTrack | null {
  if (itemId === null) {
    const model = findRecord(collection.sinks, project.sinkId);
    return model
      ? {
          startMm: project.sinkLeftMm,
          range: getSinkOffsetRange(project, model),
          snapsMm: [getCenteredSinkOffset(project, model)],
        }
      : null;
  }
  const item = project.placedItems.find(({ id }) => id === itemId);
  return item
    ? {
        startMm: item.xMm,
        range: getItemRange(project, item),
        snapsMm: [...getSinkAnchors(project, collection).map(Math.round), 0],
      }
    : null;
}

/** Returns the value after a drag of `distanceMm`, snapped to the nearest point and clamped. */
export function getDraggedValue(
  { startMm, range, snapsMm }: DragTrack,
  distanceMm: number,
  snapDistanceMm: number,
): number {
  const valueMm = Math.round(startMm + distanceMm);
  const getGap = (snapMm: number): number => Math.abs(snapMm - valueMm);
  const [nearestSnapMm] = snapsMm
    .filter(snapMm => getGap(snapMm) <= snapDistanceMm)
    .sort((first, second) => getGap(first) - getGap(second));
  return roundIntoRange(nearestSnapMm ?? valueMm, range);
}

/** Returns the project that a drop at `valueMm` gives, where faucets and mirrors follow their sinks. */
export function previewDrop(
  project: Project,
  collection: CollectionRecords,
  itemId: string | null,
  valueMm: number,
): Project {
  return applyProjectEdit(
    project,
    itemId === null
      ? { type: 'setSinkOffset', side: 'left', valueMm }
      : { type: 'moveItem', itemId, xMm: valueMm },
    { collection, displayUnit: 'mm' },
  ).project;
}

/** Names an item for a screen reader: `Halo mirror`. */
export function describeItem({ kind, modelId }: PlacedItem): string {
  return [findInteriorModel(modelId)?.name, kind].filter(Boolean).join(' ');
}
