import { getBottom } from '../boxes';
import type { Shade } from '../collection';
import { formatDate, type DateInput } from '../dates';
import {
  COLUMN_GAP,
  createPicture,
  findFittingLayout,
  layoutLines,
  layoutParagraph,
  layoutTableRow,
  measureTextWidth,
  mergePictures,
  movePicture,
  stackPictures,
  UNIT_NOTES,
  type Drawing,
  type SpecificationRow,
  type TableCell,
} from '../drawing';
import { clampToRange } from '../range';
import type { PaperSize } from '../settings';
import { createSvgNode, type SvgPicture, type ViewBox } from '../svg';
import { formatPageNumber, PAPERS, placePicture, POINTS_PER_MM, PRINT_COLORS } from './page';
import { layoutTitle } from './title';

export interface TitleBlockOptions {
  paperSize: PaperSize;
  date: DateInput;
  pageNumber: number;
  pageCount: number;
  quantity: number;
  /** A line under the project's name, such as a quote line's label. */
  label?: string;
}

const { ink, secondaryInk, accent, warning, rule, paper } = PRINT_COLORS;
const GAP_PT = 8;
const SWATCH_HEIGHT_RANGE_PT = { min: 18, max: 60 };
const SCALE_BAR_LENGTH_MM = 50;
const SCALE_BAR_DIVISION_COUNT = 5;
/** From the largest to the smallest. */
const TABLE_DENSITIES = [
  { size: 8.5, rowPadding: 6 },
  { size: 8.5, rowPadding: 4 },
  { size: 8, rowPadding: 3 },
  { size: 7.5, rowPadding: 2 },
  { size: 7, rowPadding: 1.25 },
  { size: 6, rowPadding: 1 },
];

function layoutSpecification(
  rows: readonly SpecificationRow[],
  width: number,
  { size, rowPadding }: { size: number; rowPadding: number },
): SvgPicture {
  const labelStyle = { size, color: secondaryInk };
  const rowPictures = rows.map(({ label, value, metricValue }) => {
    const labelWidth = measureTextWidth(label, labelStyle) + COLUMN_GAP + 1;
    const valueCell: TableCell = [
      { text: value, style: { size, color: ink, font: 'bold' }, maxLineCount: 6 },
      ...(metricValue ? [{ text: `[${metricValue}]`, style: { size, color: ink } }] : []),
    ];
    return layoutTableRow([[{ text: label, style: labelStyle }], valueCell], {
      columns: [{ width: labelWidth }, { width: width - labelWidth, align: 'end' }],
      rowPadding,
      ruleColor: rule,
    });
  });
  return stackPictures(rowPictures, 0);
}

function drawSwatch(shade: Shade, width: number, height: number): SvgPicture {
  const texture = { x: 0, y: 0, width: shade.textureWidthMm, height: shade.textureHeightMm };
  const picture = createPicture(texture, [
    createSvgNode('rect', { ...texture, fill: shade.colorHex }),
    createSvgNode('image', { ...texture, href: shade.swatchUrl, preserveAspectRatio: 'none' }),
  ]);
  const box = { x: 0, y: 0, width, height };
  const border = createSvgNode('rect', {
    ...box,
    rx: 3,
    fill: 'none',
    stroke: rule,
    strokeWidth: 0.5,
  });
  return createPicture(box, [...placePicture(picture, box, 'swatch').nodes, border]);
}

/** A bar of a known length on paper, which shows whether the page was printed at 100%. */
function drawScaleBar(): SvgPicture {
  const width = SCALE_BAR_LENGTH_MM * POINTS_PER_MM;
  const divisionWidth = width / SCALE_BAR_DIVISION_COUNT;
  const height = 3;
  const divisions = Array.from({ length: SCALE_BAR_DIVISION_COUNT }, (_, index) =>
    createSvgNode('rect', {
      x: index * divisionWidth,
      width: divisionWidth,
      height,
      fill: index % 2 === 0 ? ink : paper,
      stroke: ink,
      strokeWidth: 0.3,
    }),
  );
  return createPicture({ x: 0, y: 0, width, height }, divisions);
}

function layoutFooter(
  drawing: Drawing,
  scaleText: string,
  width: number,
  options: TitleBlockOptions,
): SvgPicture {
  const { paperSize, pageNumber, pageCount } = options;
  const smallStyle = { size: 7, color: secondaryInk };
  const maxWidth = width;
  const sheetText = `Scale ${scaleText} · ${PAPERS[paperSize].label} · ${formatPageNumber(pageNumber, pageCount)}`;
  return stackPictures(
    [
      mergePictures([
        layoutLines(['PRELIMINARY'], { size: 8.5, color: warning, font: 'bold' }, { y: 4 }),
        layoutLines(
          ['Vanitone'],
          { size: 13, color: accent, font: 'display' },
          { x: width, align: 'end' },
        ),
      ]),
      layoutParagraph(
        `Check all dimensions on site.\n${UNIT_NOTES[drawing.displayUnit]}`,
        { size: 8, color: ink },
        { maxWidth },
      ),
      drawScaleBar(),
      layoutParagraph(
        `This bar is ${SCALE_BAR_LENGTH_MM} mm long when printed at 100%.\n${sheetText}`,
        smallStyle,
        { maxWidth },
      ),
    ],
    3,
  );
}

/** Fills `box`, and returns the y at which its footer starts. */
export function layoutTitleBlock(
  drawing: Drawing,
  scaleText: string,
  box: ViewBox,
  options: TitleBlockOptions,
): { picture: SvgPicture; footerY: number } {
  const { width } = box;
  const subtitles = [
    ...(options.label ? [options.label] : []),
    `Vanity countertop · ${formatDate(options.date)}`,
  ];
  const title = layoutTitle(drawing.projectName, subtitles, width);
  const footer = layoutFooter(drawing, scaleText, width, options);
  const footerY = box.y + box.height - footer.viewBox.height - GAP_PT;
  const rows = [
    ...drawing.specification,
    { label: 'Quantity', value: String(options.quantity), metricValue: null },
  ];
  const sharedHeight = footerY - box.y - getBottom(title.viewBox) - 3 * GAP_PT;
  const table = findFittingLayout(
    TABLE_DENSITIES,
    density => layoutSpecification(rows, width, density),
    ({ viewBox }) => viewBox.height <= sharedHeight - 2 * SWATCH_HEIGHT_RANGE_PT.min,
  );
  const swatchHeight = clampToRange(sharedHeight - table.viewBox.height, SWATCH_HEIGHT_RANGE_PT);
  const swatches = drawing.shade ? [drawSwatch(drawing.shade, width, swatchHeight)] : [];
  return {
    picture: mergePictures([
      movePicture(stackPictures([title, ...swatches, table], GAP_PT), box.x, box.y),
      movePicture(footer, box.x, footerY + GAP_PT),
    ]),
    footerY,
  };
}
