import { spacing } from '../../components/theme';
import { clampToRange } from '../../domain/range';

export const CARD_GAP = spacing.md;

const MIN_CARD_WIDTH = 140;
/** A card's texts and buttons at the default text size. */
const CARD_BODY_HEIGHT = 162;
/** The height of the scene and the stone together, as multiples of the card's width. */
const MEDIA_HEIGHT_RATIO = { min: 0.7, max: 1.85 };
const SCENE_HEIGHT_FRACTION = 0.76;

export interface CardLayout {
  width: number;
  sceneHeight: number;
  stoneHeight: number;
}

/**
 * Uses one row where all cards fit, and otherwise rows of two, or of one for very large text.
 * The pictures take the height that is left, so that the cards are seen without scrolling.
 */
export function getCardLayout(
  area: { width: number; height: number },
  cardCount: number,
  fontScale: number,
): CardLayout {
  const calculateCardSize = (length: number, count: number): number =>
    Math.floor((length - CARD_GAP * (count - 1)) / count);
  const columnCount =
    [cardCount, 2].find(
      count => calculateCardSize(area.width, count) >= MIN_CARD_WIDTH * fontScale,
    ) ?? 1;
  const width = calculateCardSize(area.width, columnCount);
  const freeHeight =
    calculateCardSize(area.height, Math.ceil(cardCount / columnCount)) - CARD_BODY_HEIGHT;
  const mediaHeight = width * clampToRange(freeHeight / width, MEDIA_HEIGHT_RATIO);
  const sceneHeight = Math.round(mediaHeight * SCENE_HEIGHT_FRACTION);
  return { width, sceneHeight, stoneHeight: Math.round(mediaHeight) - sceneHeight };
}
