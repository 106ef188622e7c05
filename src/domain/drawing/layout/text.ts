import { createSvgNode, type SvgAttributes, type SvgPicture } from '../../svg';
import { LINE_HEIGHT_EM, measureTextWidth, wrapText, type TextStyle } from './textMetrics';

type TextAlign = 'start' | 'middle' | 'end';

const BASELINE_EM = 0.96;
const FRACTION_LEFT_OF_ANCHOR: Record<TextAlign, number> = { start: 0, middle: 0.5, end: 1 };
const FONT_ATTRIBUTES: Record<NonNullable<TextStyle['font']>, SvgAttributes> = {
  regular: {},
  bold: { fontWeight: 600 },
  display: { fontFamily: 'Georgia, serif' },
};

interface TextPosition {
  /** The left edge, the centre or the right edge of the lines, as `align` says. */
  x?: number;
  /** The top of the first line. */
  y?: number;
  align?: TextAlign;
}

export function layoutLines(
  lines: readonly string[],
  style: TextStyle,
  { x = 0, y = 0, align = 'start' }: TextPosition = {},
): SvgPicture {
  const lineHeight = style.size * LINE_HEIGHT_EM;
  const width = Math.max(0, ...lines.map(line => measureTextWidth(line, style)));
  const attributes = {
    fontSize: style.size,
    fill: style.color,
    textAnchor: align,
    ...FONT_ATTRIBUTES[style.font ?? 'regular'],
  };
  return {
    viewBox: {
      x: x - width * FRACTION_LEFT_OF_ANCHOR[align],
      y,
      width,
      height: lines.length * lineHeight,
    },
    nodes: lines.map((line, index) =>
      createSvgNode(
        'text',
        { x, y: y + index * lineHeight + style.size * BASELINE_EM, ...attributes },
        line,
      ),
    ),
  };
}

export function layoutParagraph(
  text: string,
  style: TextStyle,
  options: TextPosition & { maxWidth: number; maxLineCount?: number },
): SvgPicture {
  return layoutLines(wrapText(text, style, options.maxWidth, options.maxLineCount), style, options);
}

/** Centres `lines` on (`x`, `y`). Rotated lines read from the bottom to the top. */
export function layoutCenteredLines(
  lines: readonly string[],
  style: TextStyle,
  { x, y, isRotated = false }: { x: number; y: number; isRotated?: boolean },
): SvgPicture {
  const top = y - (lines.length * style.size * LINE_HEIGHT_EM) / 2;
  const picture = layoutLines(lines, style, { x, y: top, align: 'middle' });
  if (!isRotated) {
    return picture;
  }
  const { width, height } = picture.viewBox;
  return {
    viewBox: { x: x - height / 2, y: y - width / 2, width: height, height: width },
    nodes: [createSvgNode('g', { transform: `rotate(-90 ${x} ${y})` }, picture.nodes)],
  };
}
