import type { SinkModel } from '../collection';
import {
  getSinkCenters,
  getSinkOpeningDepth,
  getSinkRightOffset,
  getSinkRim,
  getSinkSetback,
  getSinkSpacing,
  isSinkPlacementValid,
  type Project,
} from '../project';
import { DRAIN_HOLE_DIAMETER_MM } from './constants';
import { buildFaucetHoles } from './faucetHoles';
import type { Outline, SinkGroupGeometry } from './types';
import { getUpstandThickness } from './upstands';

/** A vessel's corners are never cut, so a model without a cutout is pictured with this radius. */
const PICTURED_VESSEL_RADIUS_MM = 50;

function createOutline(
  shape: Outline['shape'],
  widthMm: number,
  depthMm: number,
  radiusMm: number,
): Outline {
  const cornerRadiusMm = shape === 'oval' ? 0 : Math.min(radiusMm, widthMm / 2, depthMm / 2);
  return { shape, widthMm, depthMm, cornerRadiusMm };
}

function getCutoutOutline(model: SinkModel): Outline {
  return createOutline(model.shape, model.cutoutWidthMm, model.cutoutDepthMm, model.cutoutRadiusMm);
}

export function getBodyOutline(model: SinkModel): Outline {
  const radiusMm = model.mounts.includes('under')
    ? model.cutoutRadiusMm + getSinkRim(model, 'under')
    : PICTURED_VESSEL_RADIUS_MM;
  return createOutline(model.shape, model.widthMm, model.depthMm, radiusMm);
}

export function buildSinkGroup(project: Project, model: SinkModel): SinkGroupGeometry {
  const mount = project.sinkMount;
  const fits = isSinkPlacementValid(project, model);
  const openingDepthMm = getSinkOpeningDepth(model, mount);
  const frontSetbackMm = getSinkSetback(project, model);
  const backDistanceMm = project.depthMm - frontSetbackMm - openingDepthMm;
  const position = {
    centerXsMm: getSinkCenters(project, model),
    centerYMm: frontSetbackMm + openingDepthMm / 2,
    frontSetbackMm,
    backDistanceMm,
    rimMm: getSinkRim(model, mount),
    faucetClearanceMm: backDistanceMm - getUpstandThickness(project, 'back'),
  };
  const faucetHoles = fits ? buildFaucetHoles(project, position) : [];
  const drainXsMm = fits && mount === 'vessel' ? position.centerXsMm : [];
  return {
    ...position,
    model,
    mount,
    fits,
    leftOffsetMm: project.sinkLeftMm,
    rightOffsetMm: getSinkRightOffset(project, model),
    spacingMm: project.sinkCount > 1 ? getSinkSpacing(project, model) : null,
    body: getBodyOutline(model),
    cutout: mount === 'under' ? getCutoutOutline(model) : null,
    drainHoles: drainXsMm.map(xMm => ({
      xMm,
      yMm: position.centerYMm,
      diameterMm: DRAIN_HOLE_DIAMETER_MM,
    })),
    faucetHoles,
    needsWallFaucet: fits && project.faucetHolePattern !== 'none' && faucetHoles.length === 0,
  };
}
