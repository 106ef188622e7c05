import { placePicture, PRINT_COLORS } from '../../documents';
import {
  createPicture,
  layoutTableRow,
  measureTextWidth,
  mergePictures,
  type TableCell,
  type TableColumn,
} from '../../drawing';
import { formatSize } from '../../length';
import { formatMoney } from '../../money';
import { describeCharge, type ChargeKind } from '../../pricing';
import { getBuiltUpstandSides, getDiscontinuedMessages } from '../../project';
import { buildScenePicture } from '../../scene';
import { createSvgNode, type SvgPicture } from '../../svg';
import type { IssuedLine, QuoteContent } from '../schema';
import type { Section } from './paginate';
import { TEXT_STYLES } from './styles';

const PICTURE_SIZE_PT = { width: 78, height: 46 };
const NUMBER_COLUMN_WIDTH_PT = 28;
const PICTURE_COLUMN_WIDTH_PT = PICTURE_SIZE_PT.width + 12;
const QUANTITY_COLUMN_WIDTH_PT = 36;
const MIN_AMOUNT_COLUMN_WIDTH_PT = 90;
const ROW_PADDING_PT = 5;

/** Wide enough for the subtotal, and so for every amount in the column. */
function measureAmountColumn({ totals, currency }: QuoteContent): number {
  const textWidth = measureTextWidth(formatMoney(totals.subtotal, currency), TEXT_STYLES.name);
  return Math.max(MIN_AMOUNT_COLUMN_WIDTH_PT, textWidth + 8);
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
  const describe = (kind: ChargeKind): string =>
    describeCharge(kind, project, collection, displayUnit);
  const sinkCountText = project.sinkCount > 1 ? `${project.sinkCount} × ` : '';
  const details = [
    `Edge ${describe('edge')}`,
    ...(getBuiltUpstandSides(project).length > 0 ? [`Upstand ${describe('upstand')}`] : []),
    project.sinkId === null ? 'No sink' : `Sink ${sinkCountText}${describe('sink')}`,
  ];
  const sizeText = formatSize(
    [project.lengthMm, project.depthMm, project.thicknessMm],
    displayUnit,
  );
  return [
    [
      { text: project.name, style: TEXT_STYLES.name },
      ...(label ? [{ text: label, style: TEXT_STYLES.body }] : []),
      { text: sizeText, style: TEXT_STYLES.detail },
      ...getDiscontinuedMessages(project, collection).map(text => ({
        text,
        style: TEXT_STYLES.warning,
      })),
    ],
    [
      { text: describe('shade'), style: TEXT_STYLES.body },
      ...details.map(text => ({ text, style: TEXT_STYLES.detail })),
    ],
  ];
}

/** Adds the picture, and a rule beneath the picture or the text, whichever is taller. */
function layoutPicturedRow(text: SvgPicture, scene: SvgPicture, id: string): SvgPicture {
  const pictureBox = { x: NUMBER_COLUMN_WIDTH_PT, y: 0, ...PICTURE_SIZE_PT };
  const { viewBox, nodes } = mergePictures([text, placePicture(scene, pictureBox, id)]);
  const ruleY = viewBox.height + ROW_PADDING_PT;
  const rule = createSvgNode('path', {
    d: `M0 ${ruleY}H${viewBox.width}`,
    stroke: PRINT_COLORS.rule,
    strokeWidth: 0.5,
  });
  return createPicture({ ...viewBox, y: -ROW_PADDING_PT, height: ruleY + ROW_PADDING_PT }, [
    ...nodes,
    rule,
  ]);
}

export function layoutSchedule(
  content: QuoteContent,
  width: number,
  includePrices: boolean,
): Section {
  const amountHeadings = includePrices ? ['EACH', 'AMOUNT'] : [];
  const amountWidth = measureAmountColumn(content);
  const fixedWidth = NUMBER_COLUMN_WIDTH_PT + PICTURE_COLUMN_WIDTH_PT + QUANTITY_COLUMN_WIDTH_PT;
  const textWidth = (width - fixedWidth - amountHeadings.length * amountWidth) / 2;
  const columns: TableColumn[] = [
    { width: NUMBER_COLUMN_WIDTH_PT },
    { width: PICTURE_COLUMN_WIDTH_PT },
    { width: textWidth },
    { width: textWidth },
    { width: QUANTITY_COLUMN_WIDTH_PT, align: 'end' },
    ...amountHeadings.map(() => ({ width: amountWidth, align: 'end' as const })),
  ];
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
      idPrefix: 'scene',
    });
    const text = layoutTableRow(cells, { columns, rowPadding: 0, ruleColor: 'none' });
    return layoutPicturedRow(text, scene, `line-${index}`);
  });
  const headings = ['LINE', '', 'TOP', 'SPECIFICATION', 'QTY', ...amountHeadings];
  return { header: layoutHeader(headings, columns), rows };
}

export function layoutServices(content: QuoteContent, width: number): Section {
  const amountWidth = measureAmountColumn(content);
  const columns: TableColumn[] = [
    { width: width - amountWidth },
    { width: amountWidth, align: 'end' },
  ];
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
