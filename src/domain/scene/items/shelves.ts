import { padBox } from '../../boxes';
import type { ModelIdOf } from '../../room/interiorModels';
import type { SvgNode } from '../../svg';
import { createPart } from '../layer';
import { BLACK_STEEL, BRASS, paintSoftShadow } from '../lighting';
import type { Painter } from '../painter';
import { fillPath, formatEllipse, formatRectangle, strokePath } from '../paths';
import { placeOnPlane, projectUprightBox } from '../projection';
import {
  paintJar,
  paintPottedPlant,
  paintPumpBottle,
  paintReedDiffuser,
  paintTowels,
  paintVase,
} from './shelfDecor';
import type { ItemDrawing, ItemSize } from './types';

// A shelf is drawn in mm, with x from its centre and y down from its lower edge.

const SHELF_Z_MM = 60;
const BOARD_VISIBLE_DEPTH_MM = 30;

/** The upper face of a board whose front edge is at `y`. */
function formatBoardFace(widthMm: number, y: number): string {
  return `M${-widthMm / 2} ${y}l9 ${-BOARD_VISIBLE_DEPTH_MM}h${widthMm - 18}l9 ${BOARD_VISIBLE_DEPTH_MM}z`;
}

function paintOakLedge(painter: Painter, { widthMm }: ItemSize): SvgNode[] {
  const left = -widthMm / 2;
  return [
    fillPath(formatBoardFace(widthMm, -28), '#d6b383'),
    fillPath(formatRectangle(left, -28, widthMm, 28), '#b0834f'),
    ...painter.paintDetails(() => [
      strokePath(
        `M${left} -19q120 -5 ${widthMm} 1M${left} -9q220 4 ${widthMm} -1`,
        '#7d5630',
        1.6,
        { strokeOpacity: 0.45 },
      ),
    ]),
    ...paintVase(painter, -105, -38),
    ...paintPumpBottle(painter, 30, -38, '#7a431b'),
    ...paintJar(painter, 112, -38, '#e9e2d4', '#2a2927'),
  ];
}

function paintGlassShelf(painter: Painter, { widthMm }: ItemSize): SvgNode[] {
  const postX = widthMm / 2 - 12;
  return [
    fillPath(formatBoardFace(widthMm, -22), '#dcefea', 0.7),
    fillPath(formatRectangle(-widthMm / 2, -22, widthMm, 9), '#7fb3a5'),
    ...paintReedDiffuser(painter, -100, -30),
    ...paintJar(painter, 0, -30, '#e7c3ba', BRASS.base),
    ...paintPumpBottle(painter, 95, -30, '#35584e'),
    strokePath(`M${-postX} -12v-42q0 -12 12 -12h${2 * postX - 24}q12 0 12 12v42`, BRASS.base, 8),
    fillPath(formatEllipse(-postX, -12, 12) + formatEllipse(postX, -12, 12), BRASS.shade),
  ];
}

function paintLadderShelf(painter: Painter, { widthMm, heightMm }: ItemSize): SvgNode[] {
  const tierYs = [-14, -heightMm * 0.5];
  const postX = widthMm / 2 - 5;
  return [
    strokePath(
      `M${-postX} 0V${35 - heightMm}q0 -30 30 -30h${2 * postX - 60}q30 0 30 30V0`,
      BLACK_STEEL.base,
      10,
    ),
    fillPath(tierYs.map(y => formatBoardFace(widthMm, y)).join(''), '#4a4c4f'),
    fillPath(
      tierYs.map(y => formatRectangle(-widthMm / 2, y, widthMm, 14)).join(''),
      BLACK_STEEL.shade,
    ),
    ...paintTowels(painter, -46, -22),
    ...paintPumpBottle(painter, 92, -22, '#d8d2c6'),
    ...paintPottedPlant(painter, 44, -heightMm * 0.5 - 9),
    ...paintJar(painter, -78, -heightMm * 0.5 - 9, '#f1ece2', '#b0834f'),
  ];
}

const PAINT_BY_MODEL = {
  'shelf-oak': paintOakLedge,
  'shelf-glass': paintGlassShelf,
  'shelf-ladder': paintLadderShelf,
};

function paintShelf(
  painter: Painter,
  { modelId, size }: { modelId: ModelIdOf<'shelf'>; size: ItemSize },
): SvgNode[] {
  return [
    placeOnPlane(size.bottomMm, SHELF_Z_MM, [
      ...painter.paintDetails(() => [
        paintSoftShadow(painter, [16, 4], size.widthMm * 0.6, 52, 0.3),
      ]),
      ...PAINT_BY_MODEL[modelId](painter, size),
    ]),
  ];
}

export function drawShelf(modelId: ModelIdOf<'shelf'>, size: ItemSize): ItemDrawing {
  const frame = projectUprightBox(size.widthMm, size.bottomMm, size.heightMm, SHELF_Z_MM);
  return {
    parts: [createPart(paintShelf, { modelId, size })],
    frame,
    bounds: padBox(frame, 60),
    zMm: SHELF_Z_MM,
  };
}
