import { layoutTotal, TOTAL_WIDTH_PT } from '../../documents';
import {
  createPicture,
  layoutLines,
  layoutTable,
  mergePictures,
  stackPictures,
  translatePicture,
  wrapText,
} from '../../drawing';
import { formatMoney } from '../../money';
import type { SvgPicture } from '../../svg';
import { listTotalsRows } from '../quoteText';
import type { QuoteContent } from '../schema';
import type { Section } from './paginate';
import { TEXT_STYLES } from './styles';

const COLUMN_GAP_PT = 24;
const HEADING_GAP_PT = 3;

function layoutTotals(content: QuoteContent, right: number): SvgPicture {
  const { totals, currency } = content;
  const table = layoutTable(
    listTotalsRows(totals, content, currency).map(({ label, value }) => [
      [{ text: label, style: TEXT_STYLES.body }],
      [{ text: value, style: TEXT_STYLES.body }],
    ]),
    {
      columns: [{ width: TOTAL_WIDTH_PT / 2 }, { width: TOTAL_WIDTH_PT / 2, align: 'end' }],
      rowPadding: 1.5,
      ruleColor: 'none',
    },
  );
  const picture = stackPictures([table, layoutTotal(formatMoney(totals.total, currency))], 4);
  return translatePicture(picture, right - TOTAL_WIDTH_PT, 0);
}

function layoutTermsLines(terms: string, maxWidth: number): SvgPicture[] {
  return wrapText(terms, TEXT_STYLES.detail, maxWidth).map(line =>
    layoutLines([line], TEXT_STYLES.detail),
  );
}

/** The totals are one row. Short terms share it; longer ones follow and may span pages. */
export function layoutSummary(content: QuoteContent, width: number): Section[] {
  const totals = layoutTotals(content, width);
  const terms = content.terms.trim();
  if (terms === '') {
    return [{ rows: [totals] }];
  }
  const { viewBox, nodes } = layoutLines(['TERMS'], TEXT_STYLES.heading);
  const header = createPicture({ ...viewBox, height: viewBox.height + HEADING_GAP_PT }, nodes);
  const sideTerms = stackPictures(
    [header, ...layoutTermsLines(terms, width - TOTAL_WIDTH_PT - COLUMN_GAP_PT)],
    0,
  );
  return sideTerms.viewBox.height <= totals.viewBox.height
    ? [{ rows: [mergePictures([sideTerms, totals])] }]
    : [{ rows: [totals] }, { header, rows: layoutTermsLines(terms, width) }];
}
