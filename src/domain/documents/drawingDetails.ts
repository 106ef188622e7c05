import {
  buildSectionViews,
  formatDimension,
  getHeadingStyle,
  getLabelStyle,
  layoutTable,
  listDimensionTexts,
  measureTextWidth,
  mergePictures,
  movePicture,
  stackPictures,
  type Drawing,
  type DrawingStyle,
  type TableColumn,
} from '../drawing';
import type { SvgPicture } from '../svg';
import { POINTS_PER_MM, PRINT_COLORS } from './page';

const SECTION_COLUMN_WIDTH_PT = 176;
const MAX_FULL_SIZE_THICKNESS_MM = 20;
const GAP_PT = 8;
const NAME_COLUMN_WIDTH_PT = 68;
const FRONT_COLUMN_WIDTH_PT = 76;

function layoutTextTable(
  [headings = [], ...rows]: string[][],
  columns: TableColumn[],
  style: DrawingStyle,
): SvgPicture {
  const titleStyle = getHeadingStyle(style);
  const columnHeadingStyle = { size: style.fontSize, color: PRINT_COLORS.secondaryInk };
  return layoutTable(
    [
      headings.map((text, index) => [
        { text, style: index === 0 ? titleStyle : columnHeadingStyle },
      ]),
      ...rows.map(row => row.map(text => [{ text, style: getLabelStyle(style) }])),
    ],
    { columns, rowPadding: 1.25, ruleColor: PRINT_COLORS.rule },
  );
}

function layoutParts(
  { parts, displayUnit }: Drawing,
  width: number,
  style: DrawingStyle,
): SvgPicture {
  const rows = parts.map(({ name, lengthMm, widthMm, thicknessMm }) => [
    name,
    listDimensionTexts([lengthMm, widthMm, thicknessMm], displayUnit).join(' '),
  ]);
  return layoutTextTable(
    [['PARTS', 'Finished size: length × width × thickness'], ...rows],
    [{ width: NAME_COLUMN_WIDTH_PT }, { width: width - NAME_COLUMN_WIDTH_PT }],
    style,
  );
}

function layoutCenters(drawing: Drawing, width: number, style: DrawingStyle): SvgPicture[] {
  const formatMm = (lengthMm: number): string => formatDimension(lengthMm, drawing.displayUnit);
  const rows = drawing.centers.map(({ label, xsMm, yMm }) => [
    label,
    xsMm.map(formatMm).join(', '),
    formatMm(yMm),
  ]);
  const columns: TableColumn[] = [
    { width: NAME_COLUMN_WIDTH_PT },
    { width: width - NAME_COLUMN_WIDTH_PT - FRONT_COLUMN_WIDTH_PT },
    { width: FRONT_COLUMN_WIDTH_PT, align: 'end' },
  ];
  const headings = ['CENTRES', 'From left end', 'From front edge'];
  return rows.length > 0 ? [layoutTextTable([headings, ...rows], columns, style)] : [];
}

function layoutWarnings({ warnings }: Drawing, width: number, style: DrawingStyle): SvgPicture[] {
  const titleStyle = { ...getHeadingStyle(style), color: PRINT_COLORS.warning };
  const rows = warnings.map(({ title, detail }) => [
    [{ text: `! ${title}`, style: titleStyle }],
    detail ? [{ text: detail, style: getLabelStyle(style) }] : [],
  ]);
  const titleWidth =
    GAP_PT + Math.max(...warnings.map(({ title }) => measureTextWidth(`! ${title}`, titleStyle)));
  const columns = [{ width: titleWidth }, { width: width - titleWidth }];
  return rows.length > 0
    ? [layoutTable(rows, { columns, rowPadding: 0.5, ruleColor: 'none' })]
    : [];
}

/** The band beneath the main views: the edge section, the parts, the centres and the warnings. */
export function layoutDrawingDetails(
  drawing: Drawing,
  width: number,
  style: DrawingStyle,
): SvgPicture {
  const isFullSize =
    drawing.displayUnit === 'mm' && drawing.geometry.thicknessMm <= MAX_FULL_SIZE_THICKNESS_MM;
  const denominator = isFullSize ? 1 : 2;
  const sections = buildSectionViews(drawing, {
    ...style,
    width: SECTION_COLUMN_WIDTH_PT,
    unitsPerMm: POINTS_PER_MM / denominator,
    scaleText: `1:${denominator}`,
  });
  const tableX = SECTION_COLUMN_WIDTH_PT + GAP_PT;
  const tableStyle = { ...style, fontSize: 7.5 };
  const tables = stackPictures(
    [
      layoutParts(drawing, width - tableX, tableStyle),
      ...layoutCenters(drawing, width - tableX, tableStyle),
    ],
    GAP_PT,
  );
  return stackPictures(
    [
      mergePictures([...sections, movePicture(tables, tableX, 0)]),
      ...layoutWarnings(drawing, width, tableStyle),
    ],
    GAP_PT,
  );
}
