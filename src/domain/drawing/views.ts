import type { SvgPicture } from '../svg';
import type { Drawing } from './buildDrawing';
import { formatDimension } from './dimensionText';
import { buildEdgeSection } from './edgeSection';
import { buildFrontView } from './frontView';
import {
  findFittingLayout,
  layoutLines,
  layoutParagraph,
  mergePictures,
  stackPictures,
  translatePicture,
} from './layout';
import { buildLegend } from './legend';
import type { View } from './shapes';
import { describeEdgeSize } from './specification';
import { getHeadingStyle, getLabelStyle, type DrawingStyle, type ViewOptions } from './style';
import { buildTopView } from './topView';

/** `width` is that of the column in which a heading, its view and its captions are stacked. */
interface ColumnOptions extends ViewOptions {
  width: number;
  /** Follows each heading, such as `1:10`. */
  scaleText?: string;
}

const SCREEN_SCALE_STEP = 0.97;
const SCREEN_SCALE_COUNT = 40;
/** Keeps a short, deep top from filling more than a screen. */
const MAX_SCREEN_DEPTH_FRACTION = 0.7;
const SCREEN_SECTION_UNITS_PER_MM = 2.2;

function stackView(title: string, { picture, captions }: View, options: ColumnOptions): SvgPicture {
  const { width, scaleText, fontSize } = options;
  const heading = layoutLines(
    [scaleText ? `${title} · ${scaleText}` : title],
    getHeadingStyle(options),
  );
  const captionPictures = captions.map(caption =>
    layoutParagraph(caption, getLabelStyle(options), {
      x: width / 2,
      align: 'middle',
      maxWidth: width,
      maxLineCount: 3,
    }),
  );
  const body = stackPictures([picture, ...captionPictures], fontSize * 0.4);
  return stackPictures([heading, body], fontSize * 0.9);
}

function centerViews(views: readonly View[], width: number): View[] {
  const { viewBox } = mergePictures(views.map(view => view.picture));
  const deltaX = (width - viewBox.width) / 2 - viewBox.x;
  return views.map(view => ({ ...view, picture: translatePicture(view.picture, deltaX, 0) }));
}

/** Returns the top view and the front view, each under its heading, with their ends aligned. */
export function buildMainViews({ geometry }: Drawing, options: ColumnOptions): SvgPicture[] {
  const views = [buildTopView(geometry, options), buildFrontView(geometry, options)];
  return centerViews(views, options.width).map((view, index) =>
    stackView(index === 0 ? 'TOP VIEW' : 'FRONT VIEW', view, options),
  );
}

/** Returns no picture when the collection lacks the edge profile. */
export function buildSectionViews(drawing: Drawing, options: ColumnOptions): SvgPicture[] {
  const { edgeProfile, geometry, displayUnit } = drawing;
  if (!edgeProfile) {
    return [];
  }
  const size = describeEdgeSize(edgeProfile, geometry.thicknessMm, lengthMm =>
    formatDimension(lengthMm, displayUnit),
  );
  const view = {
    picture: buildEdgeSection(edgeProfile, geometry.thicknessMm, options),
    captions: [`${edgeProfile.name} ${size}`.trim()],
  };
  return centerViews([view], options.width).map(centeredView =>
    stackView('EDGE SECTION', centeredView, options),
  );
}

/** Stacks all views at the largest scale that fits `width`, so that text keeps its size. */
export function buildScreenDrawing(
  drawing: Drawing,
  width: number,
  screenStyle: Omit<DrawingStyle, 'displayUnit'>,
): SvgPicture {
  const { geometry, displayUnit } = drawing;
  const options = { ...screenStyle, displayUnit, width };
  const gap = options.fontSize * 1.4;
  const maxUnitsPerMm = Math.min(
    width / geometry.lengthMm,
    (width * MAX_SCREEN_DEPTH_FRACTION) / geometry.depthMm,
  );
  const mainViews = findFittingLayout(
    Array.from({ length: SCREEN_SCALE_COUNT }, (_, index) => SCREEN_SCALE_STEP ** (index + 1)),
    factor =>
      stackPictures(
        buildMainViews(drawing, { ...options, unitsPerMm: maxUnitsPerMm * factor }),
        gap,
      ),
    ({ viewBox }) => viewBox.x >= 0,
  );
  const { viewBox, nodes } = stackPictures(
    [
      mainViews,
      ...buildSectionViews(drawing, { ...options, unitsPerMm: SCREEN_SECTION_UNITS_PER_MM }),
      buildLegend(geometry, width, options),
    ],
    gap,
  );
  return { viewBox: { ...viewBox, width: width - 2 * viewBox.x }, nodes };
}
