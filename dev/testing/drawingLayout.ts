import { LINE_HEIGHT_EM, measureTextWidth } from '../../src/domain/drawing';
import { flattenSvgNodes, type SvgNode, type ViewBox } from '../../src/domain/svg';

export interface TextBox extends ViewBox {
  text: string;
}

interface DrawnDimension {
  /** The millimetres that the label states. */
  labelMm: number;
  lineLength: number;
  isHorizontal: boolean;
}

/** Boxes that only touch may intersect by this much through floating-point error. */
const TOLERANCE = 0.01;
const ASCENT_EM = 0.96;

export function listTexts(nodes: readonly SvgNode[]): string[] {
  return flattenSvgNodes(nodes).flatMap(({ children }) =>
    typeof children === 'string' ? [children] : [],
  );
}

function measureTextNode({ attributes }: SvgNode, text: string): TextBox {
  const size = Number(attributes.fontSize);
  const font = attributes.fontWeight || attributes.fontFamily ? 'bold' : 'regular';
  const width = measureTextWidth(text, { size, font, color: '' });
  const anchorIndex = ['start', 'middle', 'end'].indexOf(String(attributes.textAnchor));
  const x = Number(attributes.x) - (width * anchorIndex) / 2;
  const y = Number(attributes.y) - size * ASCENT_EM;
  return { text, x, y, width, height: size * LINE_HEIGHT_EM };
}

function transformBox(box: TextBox, transform: string): TextBox {
  const values = (transform.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);
  if (transform.startsWith('rotate(-90')) {
    const [, centerX = 0, centerY = 0] = values;
    const x = centerX + box.y - centerY;
    const y = centerY + centerX - box.x - box.width;
    return { ...box, x, y, width: box.height, height: box.width };
  }
  const [deltaX = 0, deltaY = 0] = values;
  return { ...box, x: box.x + deltaX, y: box.y + deltaY };
}

/** Reads the box of each line of text back from the nodes, through their transforms. */
export function listTextBoxes(nodes: readonly SvgNode[]): TextBox[] {
  return nodes.flatMap(node =>
    typeof node.children === 'string'
      ? [measureTextNode(node, node.children)]
      : listTextBoxes(node.children).map(box =>
          transformBox(box, String(node.attributes.transform ?? '')),
        ),
  );
}

function doBoxesOverlap(first: ViewBox, second: ViewBox): boolean {
  return (
    first.x + TOLERANCE < second.x + second.width &&
    second.x + TOLERANCE < first.x + first.width &&
    first.y + TOLERANCE < second.y + second.height &&
    second.y + TOLERANCE < first.y + first.height
  );
}

function containsBox(outer: ViewBox, inner: ViewBox): boolean {
  return (
    outer.x - TOLERANCE <= inner.x &&
    outer.y - TOLERANCE <= inner.y &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

/** Describes each pair of `boxes` that overlap, and each box that leaves `bounds`. */
export function listLayoutFaults(boxes: readonly TextBox[], bounds: ViewBox): string[] {
  return boxes.flatMap((box, index) => [
    ...(containsBox(bounds, box) ? [] : [`"${box.text}" is out of bounds`]),
    ...boxes
      .slice(index + 1)
      .filter(other => doBoxesOverlap(box, other))
      .map(other => `"${box.text}" overlaps "${other.text}"`),
  ]);
}

/** A dimension is a group that starts with its line. */
function readDimension({ children }: SvgNode): DrawnDimension[] {
  if (typeof children === 'string' || children[0]?.tag !== 'line') {
    return [];
  }
  const { x1, y1, x2, y2 } = children[0].attributes;
  const label = listTexts(children).join(' ');
  return [
    {
      labelMm: parseFloat(label.slice(label.indexOf('[') + 1)),
      lineLength: Math.hypot(Number(x2) - Number(x1), Number(y2) - Number(y1)),
      isHorizontal: y1 === y2,
    },
  ];
}

/** Returns the dimension chains under each heading, such as `TOP VIEW · 1:10`. */
export function readDimensionChains(nodes: readonly SvgNode[]): Map<string, DrawnDimension[][]> {
  const chainsByHeading = new Map<string, DrawnDimension[][]>();
  let chains: DrawnDimension[][] = [];
  for (const { children } of flattenSvgNodes(nodes)) {
    if (typeof children !== 'string') {
      const chain = children.flatMap(readDimension);
      chains.push(...(chain.length > 0 ? [chain] : []));
    } else if (/^\w+ (VIEW|SECTION)/.test(children)) {
      chains = [];
      chainsByHeading.set(children, chains);
    }
  }
  return chainsByHeading;
}
