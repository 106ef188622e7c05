import {
  createPicture,
  findFittingLayout,
  layoutLines,
  mergePictures,
  movePicture,
} from '../drawing';
import { createSvgNode, type SvgPicture } from '../svg';
import { PRINT_COLORS } from './page';

export const TOTAL_WIDTH_PT = 300;

const { ink, accentMuted } = PRINT_COLORS;
const TOTAL_HEIGHT_PT = 44;
const TOTAL_FONT_SIZES = [20, 16, 12];
const GAP_PT = 24;

/** The tinted band that ends a table of prices. */
export function layoutTotal(totalText: string): SvgPicture {
  const box = { x: 0, y: 0, width: TOTAL_WIDTH_PT, height: TOTAL_HEIGHT_PT };
  const label = layoutLines(['Total'], { size: 11, color: ink, font: 'bold' });
  const amount = findFittingLayout(
    TOTAL_FONT_SIZES,
    size =>
      layoutLines(
        [totalText],
        { size, color: ink, font: 'display' },
        { x: box.width - 12, align: 'end' },
      ),
    ({ viewBox }) => viewBox.x > label.viewBox.width + GAP_PT,
  );
  const centerVertically = (picture: SvgPicture, x: number): SvgPicture =>
    movePicture(picture, x, (box.height - picture.viewBox.height) / 2);
  return mergePictures([
    createPicture(box, [createSvgNode('rect', { ...box, rx: 3, fill: accentMuted })]),
    centerVertically(label, 12),
    centerVertically(amount, amount.viewBox.x),
  ]);
}
