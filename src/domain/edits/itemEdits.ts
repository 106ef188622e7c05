import { findRecord, type CollectionRecords } from '../collection';
import { getSinkCenters, MAX_PLACED_ITEM_COUNT, type PlacedItem, type Project } from '../project';
import { roundIntoRange } from '../range';
import { findInteriorModel, type InteriorModel } from '../room/interiorModels';
import { getCabinetWidthRange, moveItemTo, moveItemToFreePosition } from '../room/placement';
import type { EditResult, ItemEdit } from './types';

/** Returns the sinks' centres, measured from the top's centre, or that centre without a sink. */
export function getSinkAnchors(project: Project, collection: CollectionRecords): number[] {
  const model = findRecord(collection.sinks, project.sinkId);
  return model ? getSinkCenters(project, model).map(xMm => xMm - project.lengthMm / 2) : [0];
}

export function createItemId(items: readonly PlacedItem[]): string {
  return String(Math.max(0, ...items.map(item => Number(item.id) || 0)) + 1);
}

function addItem(
  project: Project,
  model: InteriorModel,
  collection: CollectionRecords,
): EditResult {
  if (project.placedItems.length >= MAX_PLACED_ITEM_COUNT) {
    return { project, message: `A project can have up to ${MAX_PLACED_ITEM_COUNT} items.` };
  }
  const item: PlacedItem = {
    id: createItemId(project.placedItems),
    kind: model.kind,
    modelId: model.id,
    xMm: 0,
    yMm: model.bottomMm,
  };
  if (model.kind === 'cabinet') {
    const widestMm = getCabinetWidthRange(project.lengthMm).max;
    const hasCabinet = project.placedItems.some(other => other.kind === 'cabinet');
    item.widthMm = hasCabinet ? Math.min(model.widthMm, widestMm) : widestMm;
  }
  const preferredXsMm = {
    faucet: getSinkAnchors(project, collection),
    mirror: getSinkAnchors(project, collection),
    cabinet: [0],
    shelf: [project.lengthMm / 2, -project.lengthMm / 2],
  }[model.kind];
  return {
    project: {
      ...project,
      placedItems: [...project.placedItems, moveItemToFreePosition(project, item, preferredXsMm)],
    },
  };
}

function updateItem(
  project: Project,
  itemId: string,
  update: (item: PlacedItem) => PlacedItem,
): EditResult {
  return {
    project: {
      ...project,
      placedItems: project.placedItems.map(item => (item.id === itemId ? update(item) : item)),
    },
  };
}

export function applyItemEdit(
  project: Project,
  edit: ItemEdit,
  collection: CollectionRecords,
): EditResult {
  switch (edit.type) {
    case 'addItem': {
      const model = findInteriorModel(edit.modelId);
      return model ? addItem(project, model, collection) : { project };
    }
    case 'removeItem':
      return {
        project: {
          ...project,
          placedItems: project.placedItems.filter(item => item.id !== edit.itemId),
        },
      };
    case 'moveItem':
      return updateItem(project, edit.itemId, item => moveItemTo(project, item, edit.xMm));
    case 'setItemModel': {
      const model = findInteriorModel(edit.modelId);
      return updateItem(project, edit.itemId, item =>
        model?.kind === item.kind
          ? moveItemTo(project, { ...item, modelId: model.id, yMm: model.bottomMm }, item.xMm)
          : item,
      );
    }
    case 'setCabinetWidth': {
      const widthMm = roundIntoRange(edit.valueMm, getCabinetWidthRange(project.lengthMm));
      return updateItem(project, edit.itemId, item =>
        item.kind === 'cabinet' ? moveItemTo(project, { ...item, widthMm }, item.xMm) : item,
      );
    }
  }
}
