import { listDimensionTexts } from './dimensionText';
import { layoutLines } from './layout';
import { spreadIntervals } from './spreadIntervals';
import { getLabelStyle, type ViewOptions } from './style';

export interface DimensionStop {
  positionMm: number;
  /** Where the extension line starts, on the axis that the chain does not measure. */
  anchor: number;
  /** Follows the value of the segment that ends at this stop, where it fits. */
  suffix?: string;
}

export interface Segment {
  start: number;
  end: number;
  lines: string[];
  labelWidth: number;
  labelHeight: number;
  /** False when the label is wider than the segment, and so stands apart with a leader. */
  isInline: boolean;
}

export interface LeaderLabels {
  /** True when the labels run along the chain. */
  isParallel: boolean;
  centers: Map<Segment, number>;
}

const LABEL_GAP_EM = 0.5;
/** Beside a view, a label is turned when it is this much wider than it is high. */
const MAX_UPRIGHT_ASPECT_RATIO = 1.2;

export function measureSegment(
  from: DimensionStop,
  to: DimensionStop,
  options: ViewOptions,
): Segment {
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
export function arrangeLeaderLabels(
  segments: readonly Segment[],
  isHorizontal: boolean,
  fontSize: number,
): LeaderLabels {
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
