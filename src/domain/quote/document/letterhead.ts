import { formatDate } from '../../dates';
import { PRINT_COLORS } from '../../documents';
import {
  createPicture,
  layoutLines,
  layoutParagraph,
  layoutTableRow,
  mergePictures,
  stackPictures,
  type TableCell,
} from '../../drawing';
import { createSvgNode, type SvgPicture } from '../../svg';
import { formatQuoteNumber, formatTopCount } from '../quoteText';
import type { QuoteContent, QuoteRevision } from '../schema';
import { TEXT_STYLES } from './styles';

const { ink, accent } = PRINT_COLORS;
const TITLE_WIDTH_PT = 260;
const DATE_COLUMN_WIDTH_PT = 90;

/** A landscape page has little height, so an address takes one paragraph. */
function joinLines(text: string): string {
  return text
    .split('\n')
    .map(line => line.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}

function joinDetails(details: readonly string[]): string {
  return details.filter(Boolean).join(' · ');
}

function layoutCompany({ company }: QuoteContent, maxWidth: number): SvgPicture[] {
  const { name, address, phone, email, taxId } = company;
  const paragraphs = [
    { text: name, style: { size: 20, color: accent, font: 'display' as const } },
    { text: joinLines(address), style: TEXT_STYLES.detail },
    { text: joinDetails([phone, email, taxId && `Tax ID ${taxId}`]), style: TEXT_STYLES.detail },
  ].flatMap(({ text, style }) => (text ? [layoutParagraph(text, style, { maxWidth })] : []));
  return paragraphs.length > 0 ? [stackPictures(paragraphs, 2)] : [];
}

function layoutDocumentTitle(title: string, revision: QuoteRevision, right: number): SvgPicture {
  const position = { x: right, align: 'end' } as const;
  const numberText = `${formatQuoteNumber(revision.content.number)} · Revision ${revision.revisionNumber}`;
  return stackPictures(
    [
      layoutLines([title], { size: 20, color: ink, font: 'display' }, position),
      layoutLines([numberText], TEXT_STYLES.name, position),
    ],
    2,
  );
}

function createCell(heading: string, value: string, details: string[] = []): TableCell {
  const paragraphs = [
    { text: value, style: TEXT_STYLES.name },
    ...details.map(text => ({ text, style: TEXT_STYLES.detail })),
  ].filter(paragraph => paragraph.text !== '');
  return paragraphs.length > 0
    ? [{ text: heading, style: TEXT_STYLES.heading }, ...paragraphs]
    : [];
}

function layoutDetails(revision: QuoteRevision, width: number, includePrices: boolean): SvgPicture {
  const { client, jobName, lines, expiryDate } = revision.content;
  // The workshop delivers to the client, but deals only with the dealer.
  const contactText = includePrices ? joinDetails([client.phone, client.email]) : '';
  const textCells = [
    createCell('PREPARED FOR', client.name, [joinLines(client.address), contactText]),
    createCell('JOB', jobName || 'Vanity countertops', [formatTopCount(lines)]),
  ].filter(cell => cell.length > 0);
  const dateCells = [
    createCell('DATE', formatDate(revision.issueDate)),
    ...(includePrices ? [createCell('VALID UNTIL', formatDate(expiryDate))] : []),
  ];
  const textWidth = (width - dateCells.length * DATE_COLUMN_WIDTH_PT) / textCells.length;
  return layoutTableRow([...textCells, ...dateCells], {
    columns: [
      ...textCells.map(() => ({ width: textWidth })),
      ...dateCells.map(() => ({ width: DATE_COLUMN_WIDTH_PT, align: 'end' as const })),
    ],
    rowPadding: 0,
    ruleColor: 'none',
  });
}

/** The top of the first page: the company, the number, the client, the job and the dates. */
export function layoutLetterhead(
  revision: QuoteRevision,
  width: number,
  includePrices: boolean,
): SvgPicture {
  const ruleBox = { x: 0, y: 0, width, height: 1.2 };
  return stackPictures(
    [
      mergePictures([
        ...layoutCompany(revision.content, width - TITLE_WIDTH_PT),
        layoutDocumentTitle(includePrices ? 'Quote' : 'Workshop schedule', revision, width),
      ]),
      createPicture(ruleBox, [createSvgNode('rect', { ...ruleBox, fill: accent })]),
      layoutDetails(revision, width, includePrices),
    ],
    10,
  );
}
