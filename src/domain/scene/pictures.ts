import { growBox, intersectBoxes, padBox, roundBoxOut } from '../boxes';
import type { CollectionRecords } from '../collection';
import type { Project } from '../project';
import type { InteriorModel } from '../room/interiorModels';
import {
  createSvgNode,
  flattenSvgNodes,
  type SvgNode,
  type SvgPicture,
  type ViewBox,
} from '../svg';
import { buildSceneLayers } from './buildSceneLayers';
import {
  fitCamera,
  getCameraView,
  getFocusRegion,
  getPictureRegion,
  type SceneFocus,
} from './camera';
import { drawItem } from './items/drawItem';
import { DEFAULT_FAUCET_FITTING } from './items/faucets';
import { paintParts, type SceneLayer } from './layer';
import type { SceneDetail } from './painter';
import type { Parallax } from './projection';

const MAX_THUMBNAIL_ELEMENT_COUNT = 60;
const FLOOR_DEPTH_BY_DETAIL = { thumbnail: 90, full: 200 };
/** A thumbnail is the first of these that keeps to the limit. */
const THUMBNAIL_ATTEMPTS: { detail: SceneDetail; omittedKinds: string[] }[] = [
  { detail: 'thumbnail', omittedKinds: [] },
  { detail: 'thumbnail', omittedKinds: ['trap', 'shadow'] },
  { detail: 'flat', omittedKinds: ['trap', 'shadow'] },
  { detail: 'flat', omittedKinds: ['trap', 'shadow', 'shelf'] },
  { detail: 'flat', omittedKinds: ['trap', 'shadow', 'shelf', 'faucet'] },
  { detail: 'flat', omittedKinds: ['trap', 'shadow', 'shelf', 'faucet', 'mirror'] },
  { detail: 'flat', omittedKinds: ['trap', 'shadow', 'shelf', 'faucet', 'mirror', 'cabinet'] },
];

export interface ScenePictureOptions {
  /** Width divided by height. */
  aspectRatio: number;
  detail: 'thumbnail' | 'full';
  /** Frames the picture as that tab does. By default it shows the whole design. */
  focus?: SceneFocus;
  /** Starts each definition's id. By default it is a hash, so only equal pictures share ids. */
  idPrefix?: string;
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 131 + text.charCodeAt(index)) % 68_719_476_731;
  }
  return hash.toString(36);
}

/** A key starts with its layer's kind: `mirror-2`. */
function getLayerKind({ key }: SceneLayer): string {
  return key.split('-')[0]!;
}

function formatMoveTransform(distanceMm: number, { scale, shear }: Parallax): string {
  return `matrix(1 0 ${(distanceMm * shear).toFixed(4)} 1 ${(distanceMm * scale).toFixed(1)} 0)`;
}

/** A layer that looks like an earlier one, as a second sink does, is a `use` of that one. */
function paintLayers(layers: SceneLayer[], idPrefix: string, detail: SceneDetail): SvgNode[] {
  const signatures = layers.map(layer => JSON.stringify([getLayerKind(layer), layer.parts]));
  return layers.flatMap(({ parts, xMm, parallax }, index) => {
    const firstIndex = signatures.indexOf(signatures[index]!);
    const id = `${idPrefix}-${firstIndex}`;
    if (parallax && firstIndex < index) {
      const transform = formatMoveTransform(xMm - layers[firstIndex]!.xMm, parallax);
      return [createSvgNode('use', { href: `#${id}`, transform })];
    }
    const nodes = paintParts(parts, id, detail);
    const isRepeated = signatures.lastIndexOf(signatures[index]!) > index;
    return parallax && (xMm !== 0 || isRepeated)
      ? [createSvgNode('g', { id, transform: formatMoveTransform(xMm, parallax) }, nodes)]
      : nodes;
  });
}

function paintThumbnail(layers: SceneLayer[], idPrefix: string): SvgNode[] {
  let nodes: SvgNode[] = [];
  for (const { detail, omittedKinds } of THUMBNAIL_ATTEMPTS) {
    const shownLayers = layers.filter(layer => !omittedKinds.includes(getLayerKind(layer)));
    nodes = paintLayers(shownLayers, idPrefix, detail);
    if (flattenSvgNodes(nodes).length <= MAX_THUMBNAIL_ELEMENT_COUNT) {
      break;
    }
  }
  return nodes;
}

function isInView(layer: SceneLayer, view: ViewBox): boolean {
  return intersectBoxes(layer.bounds, view).height > 0;
}

/** Draws the whole design as one picture, for a card or a PDF. */
export function buildScenePicture(
  project: Project,
  collection: CollectionRecords,
  options: ScenePictureOptions,
): SvgPicture {
  const { aspectRatio, detail, focus } = options;
  const viewport = { width: aspectRatio, height: 1, topInset: 0, bottomInset: 0 };
  const region = focus
    ? getFocusRegion(project, focus)
    : getPictureRegion(project, FLOOR_DEPTH_BY_DETAIL[detail]);
  const camera = fitCamera(region, viewport);
  const viewBox = roundBoxOut(getCameraView(camera, viewport), 1);
  const layers = buildSceneLayers(project, collection, viewBox).filter(layer =>
    isInView(layer, viewBox),
  );
  const idPrefix = options.idPrefix ?? `scene-${hashText(JSON.stringify([detail, layers]))}`;
  const nodes =
    detail === 'thumbnail'
      ? paintThumbnail(layers, idPrefix)
      : paintLayers(layers, idPrefix, detail);
  return { viewBox, nodes };
}

/** Draws one model alone, on a transparent square. */
export function buildInteriorModelPicture(model: InteriorModel): SvgPicture {
  const isCabinet = model.kind === 'cabinet';
  const { parts, frame, bounds } = drawItem(
    model,
    { xMm: 0, yMm: model.bottomMm, widthMm: isCabinet ? 900 : model.widthMm },
    { topDepthMm: 240, topThicknessMm: 0, faucetFitting: DEFAULT_FAUCET_FITTING },
  );
  const box = isCabinet ? bounds : frame;
  const size = Math.max(box.width, box.height);
  return {
    viewBox: roundBoxOut(padBox(growBox(box, size), size * 0.1), 1),
    nodes: paintParts(parts, model.id, 'full'),
  };
}
