import type { CountertopGeometry } from '../../geometry';
import type { InteriorModel } from '../../room/interiorModels';
import { TOP_HEIGHT_MM } from '../projection';
import { getHoleRow } from '../sinks';
import { drawCabinet } from './cabinets';
import { DEFAULT_FAUCET_FITTING, drawFaucet, type FaucetFitting } from './faucets';
import { drawMirror } from './mirrors';
import { drawShelf } from './shelves';
import type { ItemDrawing } from './types';

/** A faucet of the standard height clears a vessel this high. */
const CLEARED_VESSEL_HEIGHT_MM = 45;
const MIN_WALL_FAUCET_RISE_MM = 170;
const WALL_FAUCET_CLEARANCE_MM = { upstand: 60, vessel: 95 };

interface ItemPlacement {
  xMm: number;
  yMm: number;
  widthMm: number;
}

export interface ItemSurroundings {
  topDepthMm: number;
  topThicknessMm: number;
  faucetFitting: FaucetFitting;
}

export function getFaucetFitting(geometry: CountertopGeometry): FaucetFitting {
  const group = geometry.sinkGroup;
  if (!group?.fits) {
    return DEFAULT_FAUCET_FITTING;
  }
  const vesselHeightMm = group.mount === 'vessel' ? group.model.heightMm : 0;
  const holeRow = getHoleRow(geometry);
  // Without holes, by choice or because they do not fit, a faucet can only come from the wall.
  if (!holeRow) {
    const upstandHeightMm = geometry.upstands.find(({ side }) => side === 'back')?.heightMm ?? 0;
    const riseMm = Math.max(
      MIN_WALL_FAUCET_RISE_MM,
      upstandHeightMm + WALL_FAUCET_CLEARANCE_MM.upstand,
      vesselHeightMm + WALL_FAUCET_CLEARANCE_MM.vessel,
    );
    return { isOnWall: true, zMm: 0, riseMm, handleOffsetsMm: [] };
  }
  return {
    isOnWall: false,
    zMm: holeRow.zMm,
    riseMm: Math.max(0, vesselHeightMm - CLEARED_VESSEL_HEIGHT_MM),
    handleOffsetsMm: holeRow.offsetsMm.filter(offsetMm => offsetMm !== 0),
  };
}

export function drawItem(
  model: InteriorModel,
  { xMm, yMm, widthMm }: ItemPlacement,
  surroundings: ItemSurroundings,
): ItemDrawing {
  const size = { widthMm, heightMm: model.heightMm, bottomMm: TOP_HEIGHT_MM + yMm };
  switch (model.kind) {
    case 'mirror':
      return drawMirror(model.id, size);
    case 'shelf':
      return drawShelf(model.id, size);
    case 'faucet':
      return drawFaucet(model.id, model.heightMm, surroundings.faucetFitting);
    case 'cabinet':
      return drawCabinet(model.id, size, {
        xMm,
        undersideMm: TOP_HEIGHT_MM - surroundings.topThicknessMm,
        topDepthMm: surroundings.topDepthMm,
      });
  }
}
