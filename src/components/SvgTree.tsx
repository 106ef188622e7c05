import { memo, type ElementType, type ReactNode } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Image,
  Line,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
  Use,
} from 'react-native-svg';
import type { SvgAttributes, SvgNode, SvgTag } from '../domain/svg';
import { useImageUri } from './ImageUriProvider';

function ResolvedImage({ href, ...attributes }: SvgAttributes): ReactNode {
  const resolveImageUri = useImageUri();
  const uri = resolveImageUri(String(href));
  // iOS releases a view's decoded image when the view is removed, and not when its URI changes.
  return <Image key={uri} {...attributes} href={uri} />;
}

const COMPONENT_BY_TAG: Record<SvgTag, ElementType> = {
  g: G,
  defs: Defs,
  use: Use,
  path: Path,
  rect: Rect,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  text: Text,
  image: ResolvedImage,
  clipPath: ClipPath,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
};

/** iOS keeps a removed `transform` or `strokeDasharray`, so other attribute names need a new view. */
function getNodeKey({ attributes }: SvgNode, index: number): string {
  return `${index}:${Object.keys(attributes).filter(name => attributes[name] !== undefined)}`;
}

function renderNodes(nodes: readonly SvgNode[]): ReactNode[] {
  return nodes.map((node, index) =>
    // A native gradient reads the props of its direct children, so a stop cannot be wrapped.
    node.tag === 'stop' ? (
      <Stop key={index} {...node.attributes} />
    ) : (
      <SvgElement key={getNodeKey(node, index)} node={node} />
    ),
  );
}

const SvgElement = memo(function SvgNodeElement({ node }: { node: SvgNode }) {
  const Component = COMPONENT_BY_TAG[node.tag];
  // With the library's default rule, Android caches a clip path and misses a change of its outline.
  const clipRule = node.attributes.clipPath ? 'nonzero' : undefined;
  return (
    <Component clipRule={clipRule} {...node.attributes}>
      {typeof node.children === 'string' ? node.children : renderNodes(node.children)}
    </Component>
  );
});

/** Renders nodes inside an `Svg`. A node that keeps its identity is not rendered again. */
export const SvgTree = memo(function SvgNodeList({ nodes }: { nodes: readonly SvgNode[] }) {
  return <>{renderNodes(nodes)}</>;
});
