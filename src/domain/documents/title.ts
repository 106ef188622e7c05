import { findFittingLayout, layoutParagraph, stackPictures } from '../drawing';
import type { SvgPicture } from '../svg';
import { PRINT_COLORS } from './page';

const TITLE_FONT_SIZES = [22, 18, 15, 12, 10];
const MAX_TITLE_HEIGHT_PT = 48;

/** Lays out the whole of `title`, smaller when it is long, above each of `subtitles`. */
export function layoutTitle(
  title: string,
  subtitles: readonly string[],
  maxWidth: number,
): SvgPicture {
  const titlePicture = findFittingLayout(
    TITLE_FONT_SIZES,
    size =>
      layoutParagraph(title, { size, color: PRINT_COLORS.ink, font: 'display' }, { maxWidth }),
    ({ viewBox }) => viewBox.height <= MAX_TITLE_HEIGHT_PT,
  );
  const subtitleStyle = { size: 8.5, color: PRINT_COLORS.secondaryInk };
  const subtitlePictures = subtitles.map(subtitle =>
    layoutParagraph(subtitle, subtitleStyle, { maxWidth, maxLineCount: 4 }),
  );
  return stackPictures([titlePicture, ...subtitlePictures], 2);
}
