import type { CollectionRecords } from '../collection';
import { buildCountertopGeometry } from '../geometry';
import { findProjectRecords, type ItemKind, type PlacedItem, type Project } from '../project';
import { findInteriorModel } from '../room/interiorModels';
import { getItemWidth } from '../room/placement';
import type { ViewBox } from '../svg';
import { getCabinetDepth } from './items/cabinets';
import { drawItem, getFaucetFitting, type ItemSurroundings } from './items/drawItem';
import type { SceneLayer } from './layer';
import { getUprightParallax, TOP_HEIGHT_MM } from './projection';
import { buildRoomLayer } from './room';
import { buildSideWallLayer } from './sideWalls';
import { buildSinkLayers } from './sinks';
import { buildBracketLayer, buildShadowLayer, buildTrapLayer } from './supports';
import { buildTopLayer } from './top';

/** A top needs no brackets when cabinets support this fraction of its length. */
const MIN_SUPPORTED_FRACTION = 0.75;

/** Returns no layer for a model that this version of the app does not have. */
function buildItemLayer(
  project: Project,
  item: PlacedItem,
  surroundings: ItemSurroundings,
): SceneLayer[] {
  const model = findInteriorModel(item.modelId);
  if (!model) {
    return [];
  }
  const { xMm, yMm } = item;
  const { parts, bounds, frame, zMm } = drawItem(
    model,
    { xMm, yMm, widthMm: getItemWidth(project, item) },
    surroundings,
  );
  const target = { itemId: item.id, frame };
  return [
    {
      key: `${model.kind}-${item.id}`,
      parts,
      bounds,
      xMm,
      parallax: getUprightParallax(zMm),
      target,
    },
  ];
}

function measureSupportedLength(project: Project, cabinets: PlacedItem[]): number {
  return cabinets.reduce((sumMm, cabinet) => {
    const halfWidthMm = getItemWidth(project, cabinet) / 2;
    const outerMm = Math.min(project.lengthMm / 2, Math.abs(cabinet.xMm) + halfWidthMm);
    return sumMm + Math.max(0, outerMm - (Math.abs(cabinet.xMm) - halfWidthMm));
  }, 0);
}

/** Lists the layers from back to front. Nothing is drawn yet: see `paintParts`. */
export function buildSceneLayers(
  project: Project,
  collection: CollectionRecords,
  view: ViewBox,
): SceneLayer[] {
  const { lengthMm, depthMm, thicknessMm, wallFinishId, floorFinishId } = project;
  const geometry = buildCountertopGeometry(project, collection);
  const surroundings = {
    topDepthMm: depthMm,
    topThicknessMm: thicknessMm,
    faucetFitting: getFaucetFitting(geometry),
  };
  const listItems = (kind: ItemKind): PlacedItem[] =>
    project.placedItems.filter(item => item.kind === kind);
  const buildItemLayers = (items: PlacedItem[]): SceneLayer[] =>
    items.flatMap(item => buildItemLayer(project, item, surroundings));

  // A cabinet's inner side is behind its neighbour's front, so the outermost are drawn first.
  const cabinets = listItems('cabinet').sort(
    (first, second) => Math.abs(second.xMm) - Math.abs(first.xMm),
  );
  const isSupported =
    measureSupportedLength(project, cabinets) >= lengthMm * MIN_SUPPORTED_FRACTION;
  // Adding 0 turns -0 into 0.
  const sinkCentersMm =
    geometry.sinkGroup?.centerXsMm.map(xMm => Math.trunc(xMm - lengthMm / 2) + 0) ?? [];
  const sinks = buildSinkLayers(geometry, sinkCentersMm);
  const trapCentersMm = isSupported || !geometry.sinkGroup?.fits ? [] : sinkCentersMm;
  const topShadow = { widthMm: lengthMm, bottomMm: TOP_HEIGHT_MM - thicknessMm, depthMm };

  return [
    buildRoomLayer({ wallFinishId, floorFinishId, view }),
    ...(isSupported ? [] : [buildShadowLayer('shadow-top', 0, topShadow)]),
    ...cabinets.map(cabinet =>
      buildShadowLayer(`shadow-${cabinet.id}`, cabinet.xMm, {
        widthMm: getItemWidth(project, cabinet),
        bottomMm: TOP_HEIGHT_MM + cabinet.yMm,
        depthMm: getCabinetDepth(depthMm),
      }),
    ),
    ...project.wallSides.map(side => buildSideWallLayer(project, side, view)),
    ...buildItemLayers([...listItems('mirror'), ...listItems('shelf')]),
    ...(isSupported ? [] : [buildBracketLayer(geometry)]),
    ...trapCentersMm.map((xMm, index) => buildTrapLayer(`trap-${index}`, xMm, depthMm)),
    ...buildItemLayers(cabinets),
    buildTopLayer(geometry, findProjectRecords(project, collection)),
    ...sinks.flat,
    ...buildItemLayers(listItems('faucet')),
    ...sinks.upright,
  ];
}
