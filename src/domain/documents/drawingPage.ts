import { insetBox } from '../boxes';
import type { Collection } from '../collection';
import {
  assertProjectIsUnblocked,
  buildDrawing,
  buildLegend,
  buildMainViews,
  findFittingLayout,
  movePicture,
  stackPictures,
  translatePicture,
  type Drawing,
  type DrawingStyle,
} from '../drawing';
import type { DisplayUnit } from '../length';
import type { Project } from '../project';
import { createSvgNode, type SvgPicture } from '../svg';
import { layoutDrawingDetails } from './drawingDetails';
import { getPrintableBox, POINTS_PER_MM, PRINT_COLORS, type PrintPage } from './page';
import { layoutTitleBlock, type TitleBlockOptions } from './titleBlock';

interface DrawingPageOptions extends TitleBlockOptions {
  project: Project;
  collection: Collection;
  displayUnit: DisplayUnit;
}

/** The scales of an architect's rule, from 1:5. */
const SCALE_DENOMINATORS = [5, 10, 20, 25, 50];
const TITLE_BLOCK_WIDTH_PT = 202;
const PADDING_PT = 12;
const MIN_VIEW_GAP_PT = 6;
const MAX_VIEW_GAP_PT = 40;

interface ScaledViews {
  scaleText: string;
  views: SvgPicture[];
}

function layoutMainViews(
  drawing: Drawing,
  width: number,
  height: number,
  style: DrawingStyle,
): ScaledViews {
  return findFittingLayout(
    SCALE_DENOMINATORS,
    denominator => {
      const scaleText = `1:${denominator}`;
      const unitsPerMm = POINTS_PER_MM / denominator;
      return {
        scaleText,
        views: buildMainViews(drawing, { ...style, width, scaleText, unitsPerMm }),
      };
    },
    ({ views }) => {
      const { viewBox } = stackPictures(views, MIN_VIEW_GAP_PT);
      return viewBox.x >= 0 && viewBox.height <= height;
    },
  );
}

/** Builds the drawing sheet at the largest standard scale that fits. Throws for a blocked project. */
export function buildDrawingPage(options: DrawingPageOptions): PrintPage {
  const { project, collection, displayUnit } = options;
  assertProjectIsUnblocked(project, collection);
  const drawing = buildDrawing(project, collection, displayUnit);
  const style = { palette: PRINT_COLORS, fontSize: displayUnit === 'mm' ? 8.5 : 7.5, displayUnit };
  const frame = getPrintableBox(options.paperSize);
  const dividerX = frame.x + frame.width - TITLE_BLOCK_WIDTH_PT;
  const area = insetBox({ ...frame, width: dividerX - frame.x }, PADDING_PT);

  const details = layoutDrawingDetails(drawing, area.width, style);
  const freeHeight = area.height - details.viewBox.height - MIN_VIEW_GAP_PT;
  const { scaleText, views } = layoutMainViews(drawing, area.width, freeHeight, style);
  const spareHeight = freeHeight - stackPictures(views, MIN_VIEW_GAP_PT).viewBox.height;
  const viewGap = Math.min(MAX_VIEW_GAP_PT, MIN_VIEW_GAP_PT + spareHeight / 2);
  // The legend shares the line of the top view's heading.
  const legend = buildLegend(drawing.geometry, area.width, { ...style, fontSize: 7 });
  const titleBlock = layoutTitleBlock(
    drawing,
    scaleText,
    insetBox({ ...frame, x: dividerX, width: TITLE_BLOCK_WIDTH_PT }, PADDING_PT),
    options,
  );

  const border = { fill: 'none', stroke: PRINT_COLORS.ink, strokeWidth: 0.8 };
  const dividers = `M${dividerX} ${frame.y}v${frame.height}M${dividerX} ${titleBlock.footerY}h${TITLE_BLOCK_WIDTH_PT}`;
  return [
    createSvgNode('rect', { ...frame, ...border }),
    createSvgNode('path', { d: dividers, ...border }),
    ...[
      titleBlock.picture,
      movePicture(legend, area.x + area.width - legend.viewBox.width, area.y),
      translatePicture(stackPictures(views, viewGap), area.x, area.y),
      translatePicture(details, area.x, area.y + area.height - details.viewBox.height),
    ].flatMap(picture => picture.nodes),
  ];
}
