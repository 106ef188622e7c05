import { intersectBoxes, padBox } from '../boxes';
import type { SvgNode, ViewBox } from '../svg';
import { runPainter, type Painter, type SceneDetail } from './painter';
import type { Parallax } from './projection';

/** A pure drawing function with all that it reads, so equal inputs need no second drawing. */
export interface ScenePart<Input = unknown> {
  paint(painter: Painter, input: Input): SvgNode[];
  input: Input;
}

export interface SceneTarget {
  /** Null for a sink. */
  itemId: string | null;
  /** The area that can be tapped or dragged, before the layer is moved. */
  frame: ViewBox;
}

/** Parts that move together. They are drawn at x = 0, and `xMm` only transforms the result. */
export interface SceneLayer {
  key: string;
  parts: ScenePart[];
  /** Contains all that the parts draw. */
  bounds: ViewBox;
  xMm: number;
  /** Null for a layer that never moves. */
  parallax: Parallax | null;
  target?: SceneTarget;
}

export const FIXED_POSITION = { xMm: 0, parallax: null };

/** What depends on a length only roughly takes it in these steps, so most edits leave it alone. */
export const COARSE_STEP_MM = 200;

/** A layer averages 25 elements at full detail, and a scene may have 300. */
const MAX_FULL_DETAIL_LAYER_COUNT = 11;

export function createPart<Input>(
  paint: (painter: Painter, input: Input) => SvgNode[],
  input: Input,
): ScenePart<Input> {
  return { paint, input };
}

export function paintParts(
  parts: readonly ScenePart[],
  idPrefix: string,
  detail: SceneDetail,
): SvgNode[] {
  return runPainter(idPrefix, detail, painter =>
    parts.flatMap(part => part.paint(painter, part.input)),
  );
}

/** Returns how far `box` moves in the scene when its layer moves by 1 mm. */
export function getParallaxScale({ parallax }: SceneLayer, box: ViewBox): number {
  return parallax ? parallax.scale + parallax.shear * (box.y + box.height / 2) : 0;
}

/** Returns where a box of the layer's drawing is in the scene. */
export function moveBoxWithLayer(box: ViewBox, layer: SceneLayer): ViewBox {
  return { ...box, x: box.x + layer.xMm * getParallaxScale(layer, box) };
}

/** Limits the layer's bounds to what `view` shows, or what a drag across `view` can bring into it. */
export function cropLayer(layer: SceneLayer, view: ViewBox): SceneLayer {
  const draggableArea = layer.parallax
    ? padBox({ ...view, x: view.x - layer.xMm }, view.width, 0)
    : view;
  return { ...layer, bounds: intersectBoxes(layer.bounds, draggableArea) };
}

/** Returns the detail of the sinks and items among `croppedLayers`. An empty layer is not drawn. */
export function chooseTargetDetail(croppedLayers: readonly SceneLayer[]): SceneDetail {
  const drawnLayers = croppedLayers.filter(({ bounds }) => bounds.width > 0 && bounds.height > 0);
  return drawnLayers.length > MAX_FULL_DETAIL_LAYER_COUNT ? 'compact' : 'full';
}
