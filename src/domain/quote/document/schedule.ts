import { formatMultiple } from '../../count';
import { placePicture, PRINT_COLORS } from '../../documents';
import {
  addRowRule,
  COLUMN_GAP,
  layoutTableRow,
  measureTextWidth,
  mergePictures,
  type TableCell,
  type TableColumn,
} from '../../drawing';
import { formatMoney, type DecimalValue } from '../../money';
import { describeCharge, type ChargeKind } from '../../pricing';
import { formatTopSize, getBuiltUpstandSides, getDiscontinuedMessages } from '../../project';
import { buildScenePicture } from '../../scene';
import type { SvgPicture } from '../../svg';
import type { IssuedLine, QuoteContent } from '../schema';
import { listServiceAmounts } from '../totals';
import type { Section } from './paginate';
import { TEXT_STYLES } from './styles';

const PICTURE_SIZE_PT = { width: 78, height: 46 };
const NUMBER_COLUMN_WIDTH_PT = 28;
const PICTURE_COLUMN_WIDTH_PT = PICTURE_SIZE_PT.width + 12;
const QUANTITY_COLUMN_WIDTH_PT = 36;
const MIN_AMOUNT_TEXT_WIDTH_PT = 80;
const ROW_PADDING_PT = 5;

/** Wide enough for the largest of `amounts`, so that no amount wraps. */
function createAmountColumn(amounts: readonly DecimalValue[], currency: string): TableColumn {
  const textWidths = amounts.map(amount =>
    measureTextWidth(formatMoney(amount, currency), TEXT_STYLES.name),
  );
  return { width: Math.max(MIN_AMOUNT_TEXT_WIDTH_PT, ...textWidths) + COLUMN_GAP, align: 'end' };
}

function layoutHeader(headings: readonly string[], columns: readonly TableColumn[]): SvgPicture {
  return layoutTableRow(
    headings.map(text => [{ text, style: TEXT_STYLES.heading }]),
    { columns, rowPadding: 4, ruleColor: PRINT_COLORS.ink },
  );
}

function createDescriptionCells(
  { project, label }: IssuedLine,
  content: QuoteContent,
): TableCell[] {
  const { collection, displayUnit } = content;
  const describeKind = (kind: ChargeKind): string =>
    describeCharge(kind, project, collection, displayUnit);

  const details = [
    `Edge · ${describeKind('edge')}`,
    ...(getBuiltUpstandSides(project).length > 0 ? [`Upstand · ${describeKind('upstand')}`] : []),
    project.sinkId === null
      ? 'No sink'
      : `Sink · ${formatMultiple(project.sinkCount, describeKind('sink'))}`,
  ];

  return [
    [
      { text: project.name, style: TEXT_STYLES.name },
      ...(label ? [{ text: label, style: TEXT_STYLES.body }] : []),
      { text: formatTopSize(project, displayUnit), style: TEXT_STYLES.detail },
      ...getDiscontinuedMessages(project, collection).map(text => ({
        text,
        style: TEXT_STYLES.warning,
      })),
    ],
    [
      { text: describeKind('shade'), style: TEXT_STYLES.body },
      ...details.map(text => ({ text, style: TEXT_STYLES.detail })),
    ],
  ];
}

/** Adds the picture, and a rule beneath the picture or the text, whichever is taller. */
function layoutPicturedRow(text: SvgPicture, scene: SvgPicture, id: string): SvgPicture {
  const pictureBox = { x: NUMBER_COLUMN_WIDTH_PT, y: 0, ...PICTURE_SIZE_PT };
  const content = mergePictures([text, placePicture(scene, pictureBox, id)]);
  return addRowRule(content, content.viewBox.width, {
    rowPadding: ROW_PADDING_PT,
    ruleColor: PRINT_COLORS.rule,
  });
}

function listScheduleColumns(
  content: QuoteContent,
  width: number,
  includePrices: boolean,
): TableColumn[] {
  const { lines, currency } = content;
  const amountKeys = includePrices ? (['unitTotal', 'total'] as const) : [];
  const leftColumns = [{ width: NUMBER_COLUMN_WIDTH_PT }, { width: PICTURE_COLUMN_WIDTH_PT }];
  const rightColumns: TableColumn[] = [
    { width: QUANTITY_COLUMN_WIDTH_PT, align: 'end' },
    ...amountKeys.map(key =>
      createAmountColumn(
        lines.map(line => line[key]),
        currency,
      ),
    ),
  ];
  const fixedWidth = [...leftColumns, ...rightColumns].reduce(
    (sum, column) => sum + column.width,
    0,
  );
  const textColumn = { width: (width - fixedWidth) / 2 };
  return [...leftColumns, textColumn, textColumn, ...rightColumns];
}

export function layoutSchedule(
  content: QuoteContent,
  width: number,
  includePrices: boolean,
): Section {
  const columns = listScheduleColumns(content, width, includePrices);
  const rows = content.lines.map((line, index) => {
    const amountCells = [
      [{ text: formatMoney(line.unitTotal, content.currency), style: TEXT_STYLES.body }],
      [{ text: formatMoney(line.total, content.currency), style: TEXT_STYLES.name }],
    ];
    const cells = [
      [{ text: String(index + 1), style: TEXT_STYLES.body }],
      [],
      ...createDescriptionCells(line, content),
      [{ text: String(line.quantity), style: includePrices ? TEXT_STYLES.body : TEXT_STYLES.name }],
      ...(includePrices ? amountCells : []),
    ];
    const scene = buildScenePicture(line.project, content.collection, {
      aspectRatio: PICTURE_SIZE_PT.width / PICTURE_SIZE_PT.height,
      detail: 'thumbnail',
      focus: 'shade',
      idPrefix: 'scene',
    });
    const text = layoutTableRow(cells, { columns, rowPadding: 0, ruleColor: 'none' });
    return layoutPicturedRow(text, scene, `line-${index}`);
  });
  const headings = [
    'LINE',
    '',
    'TOP',
    'SPECIFICATION',
    'QTY',
    ...(includePrices ? ['EACH', 'AMOUNT'] : []),
  ];
  return { header: layoutHeader(headings, columns), rows };
}

export function layoutServices(content: QuoteContent, width: number): Section {
  const amountColumn = createAmountColumn(listServiceAmounts(content), content.currency);
  const columns = [{ width: width - amountColumn.width }, amountColumn];
  return {
    header: layoutHeader(['SERVICES', 'AMOUNT'], columns),
    rows: content.serviceLines.map(({ label, amount }) =>
      layoutTableRow(
        [
          [{ text: label, style: TEXT_STYLES.body }],
          [{ text: formatMoney(amount, content.currency), style: TEXT_STYLES.name }],
        ],
        { columns, rowPadding: 4, ruleColor: PRINT_COLORS.rule },
      ),
    ),
  };
}
