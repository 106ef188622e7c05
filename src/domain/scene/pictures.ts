import type { CollectionRecords } from '../collection';
import type { Project } from '../project';
import type { InteriorModel } from '../room/interiorModels';
import { createSvgNode, flattenSvgNodes, type SvgNode, type SvgPicture } from '../svg';
import { growBox, padBox, roundBoxOut } from './boxes';
import { buildSceneLayers } from './buildSceneLayers';
import { fitCamera, getCameraView, getPictureRegion } from './camera';
import { drawItem } from './items/drawItem';
import { DEFAULT_FAUCET_FITTING } from './items/faucets';
import { paintParts, type SceneLayer } from './layer';
import type { SceneDetail } from './painter';

export const MAX_THUMBNAIL_ELEMENT_COUNT = 60;
const FLOOR_DEPTH_BY_DETAIL: Record<SceneDetail, number> = { thumbnail: 90, full: 200 };
/** A thumbnail over its limit loses layers whose keys start with these, in this order. */
const OPTIONAL_KEY_PREFIXES = ['trap-', 'shadow-', 'top-shadow', 'item-'];

export interface ScenePictureOptions {
  /** Width divided by height. */
  aspectRatio: number;
  detail: SceneDetail;
  /** Starts each definition's id. By default it is a hash, so only equal pictures share ids. */
  idPrefix?: string;
}

interface PaintedLayer {
  key: string;
  nodes: SvgNode[];
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 131 + text.charCodeAt(index)) % 68_719_476_731;
  }
  return hash.toString(36);
}

function moveNodes(nodes: SvgNode[], { xMm, parallax }: SceneLayer): SvgNode[] {
  if (parallax === null || xMm === 0 || nodes.length === 0) {
    return nodes;
  }
  const transform = `matrix(1 0 ${(xMm * parallax.shear).toFixed(4)} 1 ${(xMm * parallax.scale).toFixed(1)} 0)`;
  return [createSvgNode('g', { transform }, nodes)];
}

function limitElementCount(layers: PaintedLayer[]): PaintedLayer[] {
  const countElements = (layer: PaintedLayer): number => flattenSvgNodes(layer.nodes).length;
  let excessCount = layers.reduce(
    (sum, layer) => sum + countElements(layer),
    -MAX_THUMBNAIL_ELEMENT_COUNT,
  );
  const omittedLayers = new Set<PaintedLayer>();
  for (const prefix of OPTIONAL_KEY_PREFIXES) {
    const candidates = layers.filter(layer => layer.key.startsWith(prefix));
    for (const layer of candidates) {
      if (excessCount > 0) {
        omittedLayers.add(layer);
        excessCount -= countElements(layer);
      }
    }
  }
  return layers.filter(layer => !omittedLayers.has(layer));
}

/** Draws the whole design as one picture, for a card or a PDF. */
export function buildScenePicture(
  project: Project,
  collection: CollectionRecords,
  options: ScenePictureOptions,
): SvgPicture {
  const { aspectRatio, detail } = options;
  const viewport = { width: aspectRatio, height: 1, topInset: 0, bottomInset: 0 };
  const camera = fitCamera(getPictureRegion(project, FLOOR_DEPTH_BY_DETAIL[detail]), viewport);
  const viewBox = roundBoxOut(getCameraView(camera, viewport), 1);
  const layers = buildSceneLayers(project, collection, viewBox);
  const idPrefix = options.idPrefix ?? `scene-${hashText(JSON.stringify([detail, layers]))}`;
  const paintedLayers = layers.map((layer, index) => ({
    key: layer.key,
    nodes: moveNodes(paintParts(layer.parts, `${idPrefix}-${index}`, detail), layer),
  }));
  const shownLayers = detail === 'thumbnail' ? limitElementCount(paintedLayers) : paintedLayers;
  return { viewBox, nodes: shownLayers.flatMap(layer => layer.nodes) };
}

/** Draws one model alone, on a transparent square. */
export function buildInteriorModelPicture(model: InteriorModel): SvgPicture {
  const isCabinet = model.kind === 'cabinet';
  const { parts, frame, bounds } = drawItem(
    model,
    { xMm: 0, yMm: model.bottomMm, widthMm: isCabinet ? 800 : model.widthMm },
    { topDepthMm: 240, topThicknessMm: 0, faucetFitting: DEFAULT_FAUCET_FITTING },
  );
  const box = isCabinet ? bounds : frame;
  const size = Math.max(box.width, box.height);
  return {
    viewBox: roundBoxOut(padBox(growBox(box, size), size * 0.1), 1),
    nodes: paintParts(parts, model.id, 'full'),
  };
}
