import type { SvgNode } from '../svg';

/** Replaces every node of the tree, children first. */
export function mapSvgNodes(
  nodes: readonly SvgNode[],
  replaceNode: (node: SvgNode) => SvgNode,
): SvgNode[] {
  return nodes.map(node =>
    replaceNode(
      typeof node.children === 'string'
        ? node
        : { ...node, children: mapSvgNodes(node.children, replaceNode) },
    ),
  );
}

/** Ids are global in an HTML document, so each picture in it needs ids of its own. */
export function prefixSvgIds(nodes: readonly SvgNode[], prefix: string): SvgNode[] {
  return mapSvgNodes(nodes, node => {
    const entries = Object.entries(node.attributes).map(([name, value]) => {
      if (typeof value !== 'string') {
        return [name, value];
      }
      if (name === 'id') {
        return [name, `${prefix}-${value}`];
      }
      return [name, value.replace(name === 'href' ? /^#/ : /^url\(#/, `$&${prefix}-`)];
    });
    return { ...node, attributes: Object.fromEntries(entries) };
  });
}
