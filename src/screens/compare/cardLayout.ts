import { spacing } from '../../components/theme';

export const CARD_GAP = spacing.md;

const MIN_CARD_WIDTH = 140;
const PICTURE_ASPECT_RATIO = 4 / 3;

/** One row where all cards fit, and otherwise rows of two, or of one for very large text. */
export function getCardLayout(
  availableWidth: number,
  cardCount: number,
  fontScale: number,
): { width: number; pictureHeight: number } {
  const getWidth = (columnCount: number): number =>
    Math.floor((availableWidth - CARD_GAP * (columnCount - 1)) / columnCount);
  const columnCount = [cardCount, 2].find(count => getWidth(count) >= MIN_CARD_WIDTH * fontScale);
  const width = getWidth(columnCount ?? 1);
  return { width, pictureHeight: Math.round(width / PICTURE_ASPECT_RATIO) };
}
