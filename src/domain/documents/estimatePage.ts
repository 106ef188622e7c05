import { getBottom, insetBox } from '../boxes';
import type { Collection } from '../collection';
import { formatDate, type DateInput } from '../dates';
import {
  COLUMN_GAP,
  layoutLines,
  layoutParagraph,
  layoutTable,
  measureTextWidth,
  movePicture,
  stackPictures,
  type TableCell,
} from '../drawing';
import type { DisplayUnit } from '../length';
import { formatMoney } from '../money';
import {
  calculateClientEstimate,
  CHARGE_LABELS,
  describeCharge,
  formatQuantity,
  type PricingSettings,
} from '../pricing';
import { formatTopSize, type Project } from '../project';
import { buildScenePicture } from '../scene';
import type { PaperSize } from '../settings';
import type { SvgPicture } from '../svg';
import {
  formatPageNumber,
  getPrintableBox,
  placePicture,
  PRINT_COLORS,
  type PrintPage,
} from './page';
import { layoutTitle } from './title';
import { layoutTotal, TOTAL_WIDTH_PT } from './total';

export interface EstimatePageOptions {
  project: Project;
  collection: Collection;
  pricing: PricingSettings;
  displayUnit: DisplayUnit;
  paperSize: PaperSize;
  date: DateInput;
  pageNumber: number;
  pageCount: number;
}

const { ink, secondaryInk, accent, warning, rule } = PRINT_COLORS;
const PRICE_COLUMN_WIDTH_PT = TOTAL_WIDTH_PT;
const MIN_AMOUNT_COLUMN_WIDTH_PT = 120;
const GAP_PT = 24;

function layoutPrices(options: EstimatePageOptions): SvgPicture {
  const { project, collection, pricing, displayUnit } = options;
  const { lines, total } = calculateClientEstimate(project, collection, pricing);
  const amountStyle = { size: 10.5, color: ink };
  const detailStyle = { size: 8.5, color: secondaryInk };
  const amountColumnWidth = Math.max(
    MIN_AMOUNT_COLUMN_WIDTH_PT,
    // No line's amount is longer than the total.
    Math.ceil(measureTextWidth(formatMoney(total, pricing.currency), amountStyle)) + COLUMN_GAP,
  );
  const rows = lines.map(({ kind, quantity, amount }): TableCell[] => [
    [
      { text: CHARGE_LABELS[kind], style: amountStyle },
      {
        text: describeCharge(kind, project, collection, displayUnit),
        style: detailStyle,
        maxLineCount: 3,
      },
    ],
    [
      { text: formatMoney(amount, pricing.currency), style: amountStyle },
      { text: `Quantity ${formatQuantity(kind, quantity)}`, style: detailStyle },
    ],
  ]);
  const table = layoutTable(rows, {
    columns: [
      { width: PRICE_COLUMN_WIDTH_PT - amountColumnWidth },
      { width: amountColumnWidth, align: 'end' },
    ],
    rowPadding: 8,
    ruleColor: rule,
  });
  const maxWidth = PRICE_COLUMN_WIDTH_PT;
  const sampleNote = layoutLines(['Sample prices'], { size: 10, color: warning, font: 'bold' });
  return stackPictures(
    [
      layoutLines([`ESTIMATE · ${pricing.currency}`], { size: 8.5, color: ink, font: 'bold' }),
      table,
      layoutTotal(formatMoney(total, pricing.currency)),
      ...(collection.isSample ? [sampleNote] : []),
      layoutParagraph(
        'This is a preliminary estimate.\nThe final price follows a site measurement.',
        detailStyle,
        { maxWidth },
      ),
    ],
    8,
  );
}

/** A picture of the design beside the client's prices, which have the coefficient folded in. */
export function buildEstimatePage(options: EstimatePageOptions): PrintPage {
  const { project, collection, displayUnit, date, pageNumber, pageCount } = options;
  const area = insetBox(getPrintableBox(options.paperSize), 16);
  const right = area.x + area.width;
  const size = formatTopSize(project, displayUnit);
  const title = movePicture(
    layoutTitle(project.name, [`Vanity countertop · ${size} · ${formatDate(date)}`], area.width),
    area.x,
    area.y,
  );
  const footerY = area.y + area.height - 14;
  const pictureY = getBottom(title.viewBox) + 16;
  const pictureBox = {
    x: area.x,
    y: pictureY,
    width: area.width - PRICE_COLUMN_WIDTH_PT - GAP_PT,
    height: footerY - pictureY - 16,
  };
  const scene = buildScenePicture(project, collection, {
    aspectRatio: pictureBox.width / pictureBox.height,
    detail: 'full',
  });
  return [
    title,
    placePicture(scene, pictureBox, 'scene'),
    movePicture(layoutPrices(options), right - PRICE_COLUMN_WIDTH_PT, pictureY),
    layoutLines(
      ['Vanitone'],
      { size: 13, color: accent, font: 'display' },
      { x: area.x, y: footerY },
    ),
    layoutLines(
      [formatPageNumber(pageNumber, pageCount)],
      { size: 8, color: secondaryInk },
      { x: right, y: footerY + 5, align: 'end' },
    ),
  ].flatMap(picture => picture.nodes);
}
