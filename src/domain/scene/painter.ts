import { parseColorChannels } from '../color';
import { createSvgNode, type SvgAttributes, type SvgNode, type SvgTag } from '../svg';

/** Where `thumbnail` or `full` would exceed its element limit, `flat` or `compact` replaces it. */
export type SceneDetail = 'flat' | 'thumbnail' | 'compact' | 'full';
export type GradientStop = readonly [offset: number, color: string, opacity?: number];
/** A gradient runs from the top left of the shape's bounding box to this fraction of it. */
type GradientDirection = readonly [x: number, y: number];

export const DOWN: GradientDirection = [0, 1];
export const ACROSS: GradientDirection = [1, 0];

/** Collects the definitions of one part. A name is shared by all the parts of a layer. */
export interface Painter {
  /** False in a thumbnail. */
  isDetailed: boolean;
  /** True when small shapes must use fewer gradient stops and no clip path. */
  isCompact: boolean;
  getUrl(name: string): string;
  /** Returns the definition's id. */
  define(name: string, tag: SvgTag, children: SvgNode[]): string;
  /** Returns a fill. In a thumbnail that is the flat colour of the middle stop. */
  defineLinear(name: string, direction: GradientDirection, stops: readonly GradientStop[]): string;
  /** Returns a fill that stays a gradient of two stops in a thumbnail, unless that is `flat`. */
  defineKeyLinear(
    name: string,
    direction: GradientDirection,
    stops: readonly GradientStop[],
  ): string;
  defineRadial(name: string, stops: readonly GradientStop[]): string;
  /** Returns a value for the `clipPath` attribute. */
  defineClip(name: string, d: string): string;
  /** Returns no nodes in a thumbnail. */
  paintDetails(paint: () => SvgNode[]): SvgNode[];
}

function createStopNode([offset, stopColor, stopOpacity]: GradientStop): SvgNode {
  return createSvgNode('stop', { offset, stopColor, stopOpacity });
}

function getMiddleColor(stops: readonly GradientStop[]): string {
  const [, color, opacity = 1] = stops[Math.floor(stops.length / 2)]!;
  return `rgba(${parseColorChannels(color).join(',')},${opacity})`;
}

/** Returns the nodes that `paint` draws, after the definitions that it made. */
export function runPainter(
  idPrefix: string,
  detail: SceneDetail,
  paint: (painter: Painter) => SvgNode[],
): SvgNode[] {
  const definitions = new Map<string, SvgNode>();
  const isDetailed = detail === 'full' || detail === 'compact';
  const getId = (name: string): string => `${idPrefix}-${name}`;
  const getUrl = (name: string): string => `url(#${getId(name)})`;
  const addDefinition = (
    name: string,
    tag: SvgTag,
    attributes: SvgAttributes,
    children: SvgNode[],
  ): string => {
    definitions.set(name, createSvgNode(tag, { id: getId(name), ...attributes }, children));
    return getUrl(name);
  };
  const addLinear: Painter['defineLinear'] = (name, [x2, y2], stops) =>
    addDefinition(name, 'linearGradient', { x1: 0, y1: 0, x2, y2 }, stops.map(createStopNode));
  const nodes = paint({
    isDetailed,
    isCompact: detail === 'compact',
    getUrl,
    define(name, tag, children) {
      addDefinition(name, tag, {}, children);
      return getId(name);
    },
    defineLinear: (name, direction, stops) =>
      isDetailed ? addLinear(name, direction, stops) : getMiddleColor(stops),
    defineKeyLinear: (name, direction, stops) =>
      detail === 'flat'
        ? getMiddleColor(stops)
        : addLinear(name, direction, isDetailed ? stops : [stops[0]!, stops[stops.length - 1]!]),
    defineRadial: (name, stops) =>
      addDefinition(name, 'radialGradient', {}, stops.map(createStopNode)),
    defineClip: (name, d) => addDefinition(name, 'clipPath', {}, [createSvgNode('path', { d })]),
    paintDetails: paintNodes => (isDetailed ? paintNodes() : []),
  });
  return definitions.size > 0
    ? [createSvgNode('defs', {}, [...definitions.values()]), ...nodes]
    : nodes;
}
