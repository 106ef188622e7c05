export type SvgTag =
  | 'g'
  | 'defs'
  | 'use'
  | 'path'
  | 'rect'
  | 'circle'
  | 'ellipse'
  | 'line'
  | 'text'
  | 'image'
  | 'clipPath'
  | 'linearGradient'
  | 'radialGradient'
  | 'stop';

/** Attribute names are camel-cased, as react-native-svg takes them. */
export type SvgAttributes = Record<string, string | number | undefined>;

/**
 * A picture as plain data, which `SvgTree` renders on screen and `serializeSvg` writes into a PDF.
 * The `href` of an `image` is an image reference: a record's image URL or an asset reference.
 */
export interface SvgNode {
  tag: SvgTag;
  attributes: SvgAttributes;
  /** Child nodes, or the content of a `text` element. */
  children: SvgNode[] | string;
}

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface SvgPicture {
  viewBox: ViewBox;
  nodes: SvgNode[];
}

const ASSET_PREFIX = 'asset:';

export function createSvgNode(
  tag: SvgTag,
  attributes: SvgAttributes = {},
  children: SvgNode[] | string = [],
): SvgNode {
  return { tag, attributes, children };
}

export function formatViewBox({ x, y, width, height }: ViewBox): string {
  return `${x} ${y} ${width} ${height}`;
}

/** Lists `nodes` and all their descendants in document order. */
export function flattenSvgNodes(nodes: readonly SvgNode[]): SvgNode[] {
  return nodes.flatMap(node =>
    typeof node.children === 'string' ? [node] : [node, ...flattenSvgNodes(node.children)],
  );
}

export function createAssetReference(assetPath: string): string {
  return ASSET_PREFIX + assetPath;
}

/** Returns the asset path of an asset reference, or null for a record's image URL. */
export function getAssetPath(imageReference: string): string | null {
  return imageReference.startsWith(ASSET_PREFIX) ? imageReference.slice(ASSET_PREFIX.length) : null;
}
