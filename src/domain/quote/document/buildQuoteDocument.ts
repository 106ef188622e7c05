import { insetBox } from '../../boxes';
import {
  buildDrawingPage,
  formatPageNumber,
  getPrintableBox,
  type PrintDocument,
  type PrintPage,
} from '../../documents';
import { layoutLines, layoutParagraph } from '../../drawing';
import type { SvgPicture } from '../../svg';
import { formatRevisionName } from '../quoteText';
import type { IssuedLine, QuoteRevision } from '../schema';
import { layoutLetterhead } from './letterhead';
import { paginateSections } from './paginate';
import { layoutSchedule, layoutServices } from './schedule';
import { TEXT_STYLES } from './styles';
import { layoutSummary } from './summary';

export interface QuoteDocumentOptions {
  /** False gives the workshop's version, which has no prices, services or terms. */
  includePrices: boolean;
}

const MARGIN_INSET_PT = 14;
const FOOTER_HEIGHT_PT = 20;

function formatReference({ content, revisionNumber }: QuoteRevision): string {
  return formatRevisionName(content.number, revisionNumber);
}

/** `Quote Q-0007 revision 2` */
function getQuoteDocumentTitle(
  revision: QuoteRevision,
  { includePrices }: QuoteDocumentOptions,
): string {
  return `${includePrices ? 'Quote' : 'Workshop schedule'} ${formatReference(revision)}`;
}

function layoutSchedulePages(
  revision: QuoteRevision,
  { includePrices }: QuoteDocumentOptions,
): SvgPicture[][] {
  const { content } = revision;
  const area = insetBox(getPrintableBox(content.paperSize), MARGIN_INSET_PT);
  const { width } = area;
  return paginateSections(
    [
      { rows: [layoutLetterhead(revision, width, includePrices)] },
      layoutSchedule(content, width, includePrices),
      ...(includePrices ? [layoutServices(content, width), ...layoutSummary(content, width)] : []),
    ],
    { ...area, height: area.height - FOOTER_HEIGHT_PT },
  );
}

function layoutFooter(
  revision: QuoteRevision,
  options: QuoteDocumentOptions,
  pageText: string,
): SvgPicture[] {
  const { company, currency, collection, paperSize } = revision.content;
  const { x, y, width, height } = insetBox(getPrintableBox(paperSize), MARGIN_INSET_PT);
  const textY = y + height - TEXT_STYLES.detail.size;
  const hasSamplePrices = options.includePrices && collection.isSample;
  const sourceText = [getQuoteDocumentTitle(revision, options), company.name].filter(Boolean);
  const rightText = [...(options.includePrices ? [`Prices in ${currency}`] : []), pageText];
  return [
    layoutParagraph(sourceText.join(' · '), TEXT_STYLES.detail, {
      x,
      y: textY,
      maxWidth: width * 0.45,
      maxLineCount: 1,
    }),
    layoutLines(hasSamplePrices ? ['Sample prices'] : [], TEXT_STYLES.warning, {
      x: x + width / 2,
      y: textY,
      align: 'middle',
    }),
    layoutLines([rightText.join(' · ')], TEXT_STYLES.detail, {
      x: x + width,
      y: textY,
      align: 'end',
    }),
  ];
}

export function buildLineDrawingPage(
  revision: QuoteRevision,
  { project, label, quantity }: IssuedLine,
  { lineNumber, ...pageNumbers }: { lineNumber: number; pageNumber: number; pageCount: number },
): PrintPage {
  const { collection, displayUnit, paperSize } = revision.content;
  return buildDrawingPage({
    project,
    collection,
    displayUnit,
    paperSize,
    date: revision.issueDate,
    quantity,
    label: [label, `${formatReference(revision)} · Line ${lineNumber}`].filter(Boolean).join('\n'),
    ...pageNumbers,
  });
}

/** The schedule of tops, then one drawing for each line. It reads nothing but `revision`. */
export function buildQuoteDocument(
  revision: QuoteRevision,
  options: QuoteDocumentOptions,
): PrintDocument {
  const { lines, paperSize } = revision.content;
  const schedulePictures = layoutSchedulePages(revision, options);
  const pageCount = schedulePictures.length + lines.length;
  const schedulePages = schedulePictures.map((pictures, index): PrintPage => {
    const footer = layoutFooter(revision, options, formatPageNumber(index + 1, pageCount));
    return [...pictures, ...footer].flatMap(picture => picture.nodes);
  });
  const drawingPages = lines.map((line, index) =>
    buildLineDrawingPage(revision, line, {
      lineNumber: index + 1,
      pageNumber: schedulePages.length + index + 1,
      pageCount,
    }),
  );
  return {
    title: getQuoteDocumentTitle(revision, options),
    paperSize,
    pages: [...schedulePages, ...drawingPages],
  };
}
