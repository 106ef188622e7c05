import { getBottom, getRight } from '../boxes';
import { createSvgNode, type SvgNode, type SvgPicture, type ViewBox } from '../svg';
import {
  arrangeLeaderLabels,
  measureSegment,
  type DimensionStop,
  type LeaderLabels,
  type Segment,
} from './dimensionSegments';
import { createPicture, layoutCenteredLines, mergePictures } from './layout';
import { getLabelStyle, getLineAttributes, type ViewOptions } from './style';

// "Along" is the axis that a chain measures, and "across" is the other one.

export interface DimensionChain {
  side: 'top' | 'bottom' | 'left' | 'right';
  /** In ascending order. */
  stops: DimensionStop[];
}

/** Where a chain is drawn. `line`, `leaderBend` and `leaderEnd` are across coordinates. */
interface ChainFrame {
  isHorizontal: boolean;
  /** The sign of the across direction that leads away from the view. */
  direction: 1 | -1;
  line: number;
  hasLeaders: boolean;
  leaderBend: number;
  leaderEnd: number;
  tickSize: number;
}

const TICK_SIZE_EM = 0.3;
const CHAIN_GAP_EM = 0.85;
const LEADER_LENGTH_EM = 0.8;
const LONE_LABEL_GAP_EM = 0.2;

function createPoint(
  { isHorizontal }: ChainFrame,
  along: number,
  across: number,
): { x: number; y: number } {
  return isHorizontal ? { x: along, y: across } : { x: across, y: along };
}

function formatPolyline(frame: ChainFrame, ...points: [along: number, across: number][]): string {
  const coordinates = points
    .map(point => createPoint(frame, ...point))
    .map(({ x, y }) => `${x} ${y}`);
  return `M${coordinates.join('L')}`;
}

function createChainFrame(
  side: DimensionChain['side'],
  segments: readonly Segment[],
  bounds: ViewBox,
  fontSize: number,
): ChainFrame {
  const direction = side === 'bottom' || side === 'right' ? 1 : -1;
  const inlineSegments = segments.filter(segment => segment.isInline);
  const inlineHeight = Math.max(0, ...inlineSegments.map(segment => segment.labelHeight));
  const boundary = {
    top: bounds.y,
    bottom: getBottom(bounds),
    left: bounds.x,
    right: getRight(bounds),
  }[side];
  // An inline label stands above its line: towards the view below it, and away from it above.
  const line = boundary + direction * CHAIN_GAP_EM * fontSize + (direction > 0 ? inlineHeight : 0);
  const leaderBend = direction > 0 ? line : line - inlineHeight;
  // The label of a lone segment cannot be mistaken for another's, and needs no leader.
  const hasLeaders = segments.length > 1;
  const leaderLengthEm = hasLeaders ? LEADER_LENGTH_EM : LONE_LABEL_GAP_EM;
  return {
    isHorizontal: side === 'top' || side === 'bottom',
    direction,
    line,
    hasLeaders,
    leaderBend,
    leaderEnd: leaderBend + direction * leaderLengthEm * fontSize,
    tickSize: TICK_SIZE_EM * fontSize,
  };
}

function layoutSegment(
  segment: Segment,
  frame: ChainFrame,
  { isParallel, centers }: LeaderLabels,
  options: ViewOptions,
): SvgPicture {
  const { isHorizontal, direction, line, hasLeaders, leaderBend, leaderEnd, tickSize } = frame;
  const middle = (segment.start + segment.end) / 2;
  const center = centers.get(segment) ?? middle;
  const isLabelParallel = segment.isInline || isParallel;
  const thickness = isLabelParallel ? segment.labelHeight : segment.labelWidth;
  const across = segment.isInline
    ? line - 0.5 - thickness / 2
    : leaderEnd + direction * (tickSize + thickness / 2);
  const label = layoutCenteredLines(segment.lines, getLabelStyle(options), {
    ...createPoint(frame, center, across),
    isRotated: isLabelParallel !== isHorizontal,
  });
  const { x: x1, y: y1 } = createPoint(frame, segment.start, line);
  const { x: x2, y: y2 } = createPoint(frame, segment.end, line);
  const nodes: SvgNode[] = [
    createSvgNode('line', { x1, y1, x2, y2, ...getLineAttributes('dimension', options) }),
    ...label.nodes,
  ];
  if (!segment.isInline && hasLeaders) {
    const d = formatPolyline(frame, [middle, line], [middle, leaderBend], [center, leaderEnd]);
    nodes.push(createSvgNode('path', { d, ...getLineAttributes('extension', options) }));
  }
  return createPicture(label.viewBox, [createSvgNode('g', {}, nodes)]);
}

/** Draws the extension line and the tick of each stop. */
function drawStops(
  stops: readonly DimensionStop[],
  frame: ChainFrame,
  options: ViewOptions,
): SvgPicture {
  const { direction, line, tickSize } = frame;
  const extensionEnd = line + direction * tickSize;
  const extensions = stops.map(({ positionMm, anchor }) => {
    const along = positionMm * options.unitsPerMm;
    return formatPolyline(frame, [along, anchor + direction * tickSize], [along, extensionEnd]);
  });
  const ticks = stops.map(({ positionMm }) => {
    const along = positionMm * options.unitsPerMm;
    return formatPolyline(
      frame,
      [along - tickSize, line + tickSize],
      [along + tickSize, line - tickSize],
    );
  });
  const start = (stops[0]?.positionMm ?? 0) * options.unitsPerMm;
  return createPicture({ ...createPoint(frame, start, extensionEnd), width: 0, height: 0 }, [
    createSvgNode('path', { d: extensions.join(''), ...getLineAttributes('extension', options) }),
    createSvgNode('path', { d: ticks.join(''), ...getLineAttributes('outline', options) }),
  ]);
}

function layoutChain(
  { side, stops }: DimensionChain,
  bounds: ViewBox,
  options: ViewOptions,
): SvgPicture {
  const segments = stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    return nextStop ? [measureSegment(stop, nextStop, options)] : [];
  });
  const frame = createChainFrame(side, segments, bounds, options.fontSize);
  const leaderLabels = arrangeLeaderLabels(segments, frame.isHorizontal, options.fontSize);
  const { viewBox, nodes } = mergePictures([
    drawStops(stops, frame, options),
    ...segments.map(segment => layoutSegment(segment, frame, leaderLabels, options)),
  ]);
  return createPicture(viewBox, [createSvgNode('g', {}, nodes)]);
}

/** Adds each chain outside everything drawn before it, so that no two labels can overlap. */
export function addDimensionChains(
  view: SvgPicture,
  chains: readonly DimensionChain[],
  options: ViewOptions,
): SvgPicture {
  return chains.reduce(
    (picture, chain) => mergePictures([picture, layoutChain(chain, picture.viewBox, options)]),
    view,
  );
}

/** A chain of one segment between two points of the same edge. */
export function createDimension(
  side: DimensionChain['side'],
  startMm: number,
  endMm: number,
  anchor: number,
): DimensionChain {
  return { side, stops: [startMm, endMm].map(positionMm => ({ positionMm, anchor })) };
}
