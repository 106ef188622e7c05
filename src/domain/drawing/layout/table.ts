import { getBottom } from '../../boxes';
import { createSvgNode, type SvgPicture } from '../../svg';
import { createPicture, mergePictures, stackPictures } from './pictures';
import { layoutParagraph } from './text';
import type { TextStyle } from './textMetrics';

export interface TableColumn {
  width: number;
  align?: 'start' | 'end';
}

export interface TableParagraph {
  text: string;
  style: TextStyle;
  maxLineCount?: number;
}

/** The paragraphs of one cell, from top to bottom. */
export type TableCell = TableParagraph[];

interface TableFormat {
  columns: readonly TableColumn[];
  /** The space above and below the text of a row. */
  rowPadding: number;
  ruleColor: string;
}

/** Each cell's text leaves this much of its column free. */
export const COLUMN_GAP = 4;

function layoutCell(cell: TableCell, { width, align }: TableColumn, left: number): SvgPicture {
  const position = { x: align === 'end' ? left + width : left, align };
  const paragraphs = cell.map(({ text, style, maxLineCount }) =>
    layoutParagraph(text, style, { ...position, maxWidth: width - COLUMN_GAP, maxLineCount }),
  );
  return stackPictures([createPicture({ x: left, y: 0, width, height: 0 }), ...paragraphs], 0);
}

/** Pads `content`, which starts at y = 0, and draws a rule beneath it. */
export function addRowRule(
  content: SvgPicture,
  width: number,
  { rowPadding, ruleColor }: Omit<TableFormat, 'columns'>,
): SvgPicture {
  const ruleY = getBottom(content.viewBox) + rowPadding;
  const rule = createSvgNode('path', {
    d: `M0 ${ruleY}H${width}`,
    stroke: ruleColor,
    strokeWidth: 0.5,
  });
  return createPicture({ x: 0, y: -rowPadding, width, height: ruleY + rowPadding }, [
    ...content.nodes,
    rule,
  ]);
}

/** Lays out one row with a rule beneath it, from x = 0. Its height follows its wrapped text. */
export function layoutTableRow(cells: readonly TableCell[], format: TableFormat): SvgPicture {
  let width = 0;
  const content = mergePictures(
    format.columns.map((column, index) => {
      const picture = layoutCell(cells[index] ?? [], column, width);
      width += column.width;
      return picture;
    }),
  );
  return addRowRule(content, width, format);
}

export function layoutTable(rows: readonly TableCell[][], format: TableFormat): SvgPicture {
  return stackPictures(
    rows.map(cells => layoutTableRow(cells, format)),
    0,
  );
}
