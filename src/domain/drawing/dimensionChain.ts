import { getBottom, getRight } from '../boxes';
import { createSvgNode, type SvgNode, type SvgPicture, type ViewBox } from '../svg';
import { listDimensionTexts } from './dimensionText';
import { createPicture, layoutCenteredLines, layoutLines, mergePictures } from './layout';
import { spreadIntervals } from './spreadIntervals';
import { getLabelStyle, getLineAttributes, type ViewOptions } from './style';

// "Along" is the axis that a chain measures, and "across" is the other one.

export interface DimensionStop {
  positionMm: number;
  /** The across coordinate of the measured feature, where the extension line starts. */
  anchor: number;
  /** Follows the value of the segment that ends at this stop, where it fits. */
  suffix?: string;
}

export interface DimensionChain {
  side: 'top' | 'bottom' | 'left' | 'right';
  /** In ascending order. */
  stops: DimensionStop[];
}

interface Segment {
  start: number;
  end: number;
  lines: string[];
  labelWidth: number;
  labelHeight: number;
  /** False when the label is wider than the segment, and so stands apart with a leader. */
  isInline: boolean;
}

const TICK_SIZE_EM = 0.3;
const CHAIN_GAP_EM = 0.85;
const LABEL_GAP_EM = 0.5;
const LEADER_LENGTH_EM = 0.8;
const LONE_LABEL_GAP_EM = 0.2;
/** Beside a view, a label is turned when it is this much wider than it is high. */
const MAX_UPRIGHT_ASPECT_RATIO = 1.2;

function measureSegment(from: DimensionStop, to: DimensionStop, options: ViewOptions): Segment {
  const [value = '', ...metricLines] = listDimensionTexts(
    [to.positionMm - from.positionMm],
    options.displayUnit,
  );
  const suffixes = to.suffix ? [to.suffix] : [];
  const start = from.positionMm * options.unitsPerMm;
  const end = to.positionMm * options.unitsPerMm;
  const createSegment = (lines: string[]): Segment => {
    const { width, height } = layoutLines(lines, getLabelStyle(options)).viewBox;
    const isInline = width + 2 <= end - start;
    return { start, end, lines, labelWidth: width, labelHeight: height, isInline };
  };
  const longerForms = [
    [[value, ...metricLines, ...suffixes].join(' ')],
    [[value, ...suffixes].join(' '), ...metricLines],
  ];
  return (
    longerForms.map(createSegment).find(segment => segment.isInline) ??
    createSegment([value, ...metricLines])
  );
}

/** Orients the labels that stand apart, and spreads them along the chain. */
function arrangeLeaderLabels(
  segments: readonly Segment[],
  isHorizontal: boolean,
  fontSize: number,
): { isParallel: boolean; centers: Map<Segment, number> } {
  const leaderSegments = segments.filter(segment => !segment.isInline);
  const range = { min: segments[0]?.start ?? 0, max: segments[segments.length - 1]?.end ?? 0 };
  const gap = LABEL_GAP_EM * fontSize;
  const isParallel = isHorizontal
    ? leaderSegments.reduce((sum, { labelWidth }) => sum + labelWidth + gap, 0) <=
      range.max - range.min
    : leaderSegments.some(label => label.labelWidth > MAX_UPRIGHT_ASPECT_RATIO * label.labelHeight);
  const centers = spreadIntervals(
    leaderSegments.map(({ start, end, labelWidth, labelHeight }) => ({
      center: (start + end) / 2,
      size: (isParallel ? labelWidth : labelHeight) + gap,
    })),
    range,
  );
  return {
    isParallel,
    centers: new Map(leaderSegments.map((segment, index) => [segment, centers[index] ?? 0])),
  };
}

function layoutChain(chain: DimensionChain, bounds: ViewBox, options: ViewOptions): SvgPicture {
  const { side, stops } = chain;
  const { fontSize, unitsPerMm } = options;
  const isHorizontal = side === 'top' || side === 'bottom';
  const direction = side === 'bottom' || side === 'right' ? 1 : -1;
  const createPoint = (along: number, across: number): { x: number; y: number } =>
    isHorizontal ? { x: along, y: across } : { x: across, y: along };
  const formatPolyline = (...points: [number, number][]): string =>
    `M${points
      .map(point => createPoint(...point))
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;

  const segments = stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    return nextStop ? [measureSegment(stop, nextStop, options)] : [];
  });
  const inlineHeight = Math.max(
    0,
    ...segments.map(segment => (segment.isInline ? segment.labelHeight : 0)),
  );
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
  const leaderEnd =
    leaderBend + direction * (hasLeaders ? LEADER_LENGTH_EM : LONE_LABEL_GAP_EM) * fontSize;
  const tick = TICK_SIZE_EM * fontSize;
  const { isParallel, centers } = arrangeLeaderLabels(segments, isHorizontal, fontSize);

  const layoutSegment = (segment: Segment): SvgPicture => {
    const middle = (segment.start + segment.end) / 2;
    const center = centers.get(segment) ?? middle;
    const thickness = segment.isInline || isParallel ? segment.labelHeight : segment.labelWidth;
    const across = segment.isInline
      ? line - 0.5 - thickness / 2
      : leaderEnd + direction * (tick + thickness / 2);
    const label = layoutCenteredLines(segment.lines, getLabelStyle(options), {
      ...createPoint(center, across),
      isRotated: (segment.isInline || isParallel) !== isHorizontal,
    });
    const { x: x1, y: y1 } = createPoint(segment.start, line);
    const { x: x2, y: y2 } = createPoint(segment.end, line);
    const nodes: SvgNode[] = [
      createSvgNode('line', { x1, y1, x2, y2, ...getLineAttributes('dimension', options) }),
      ...label.nodes,
    ];
    if (!segment.isInline && hasLeaders) {
      const d = formatPolyline([middle, line], [middle, leaderBend], [center, leaderEnd]);
      nodes.push(createSvgNode('path', { d, ...getLineAttributes('extension', options) }));
    }
    return createPicture(label.viewBox, [createSvgNode('g', {}, nodes)]);
  };

  const extensions = stops.map(({ positionMm, anchor }) => {
    const along = positionMm * unitsPerMm;
    return formatPolyline([along, anchor + direction * tick], [along, line + direction * tick]);
  });
  const ticks = stops.map(({ positionMm }) => {
    const along = positionMm * unitsPerMm;
    return formatPolyline([along - tick, line + tick], [along + tick, line - tick]);
  });
  const { viewBox, nodes } = mergePictures([
    createPicture(
      { ...createPoint(segments[0]?.start ?? 0, line + direction * tick), width: 0, height: 0 },
      [
        createSvgNode('path', {
          d: extensions.join(''),
          ...getLineAttributes('extension', options),
        }),
        createSvgNode('path', { d: ticks.join(''), ...getLineAttributes('outline', options) }),
      ],
    ),
    ...segments.map(layoutSegment),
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
