import type { ViewBox } from '../../svg';
import type { ScenePart } from '../layer';

export interface ItemSize {
  widthMm: number;
  heightMm: number;
  /** The height of the item's lower edge above the floor. */
  bottomMm: number;
}

export interface ItemDrawing {
  parts: ScenePart[];
  /** The item itself. */
  frame: ViewBox;
  /** The item with its glow or shadow. */
  bounds: ViewBox;
  /** The distance from the wall at which the item moves. */
  zMm: number;
}
