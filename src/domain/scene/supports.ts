import { createBox, padBox, roundUpToStep } from '../boxes';
import type { CountertopGeometry } from '../geometry';
import type { SvgNode } from '../svg';
import { COARSE_STEP_MM, createPart, FIXED_POSITION, type SceneLayer } from './layer';
import { BLACK_STEEL, CHROME, getMetalStops, paintSoftShadow, SHADOW_COLOR } from './lighting';
import { ACROSS, type Painter } from './painter';
import {
  fillPath,
  formatEllipse,
  formatFace,
  formatRectangle,
  formatRoundedRectangle,
} from './paths';
import {
  getDepthScale,
  getUprightParallax,
  placeOnPlane,
  projectHeight,
  projectUprightBox,
  TOP_HEIGHT_MM,
  type RoomPoint,
} from './projection';

const MAX_BRACKET_INSET_MM = 110;
const BRACKET_HALF_WIDTH_MM = 11;
const MAX_BRACKET_SPAN_MM = 1500;
const TRAP_Z_MM = 150;
const TRAP_TOP_MM = 840;

interface ShadowInput {
  widthMm: number;
  /** The height of the underside of what casts the shadow. */
  bottomMm: number;
  depthMm: number;
}

function paintCastShadow(painter: Painter, { widthMm, bottomMm, depthMm }: ShadowInput): SvgNode[] {
  const undersideY = projectHeight(bottomMm, depthMm);
  const radiusX = widthMm * 0.66 + 110;
  if (bottomMm === 0) {
    return [paintSoftShadow(painter, [50, undersideY - 130], radiusX, 270, 0.6)];
  }
  return [
    paintSoftShadow(painter, [45, undersideY - 40], radiusX, 330, 0.46),
    paintSoftShadow(painter, [60, 110], radiusX, 240, bottomMm < TOP_HEIGHT_MM / 1.5 ? 0.36 : 0.2),
  ];
}

/** The shadow that the top or a cabinet casts on the wall and the floor. */
export function buildShadowLayer(key: string, xMm: number, body: ShadowInput): SceneLayer {
  const widthMm = roundUpToStep(body.widthMm, COARSE_STEP_MM);
  const undersideY = projectHeight(body.bottomMm, body.depthMm);
  const halfWidth = widthMm * 0.66 + 180;
  return {
    key,
    xMm,
    parallax: getUprightParallax(body.depthMm / 2),
    bounds: createBox(
      -halfWidth,
      Math.min(undersideY - 400, -130),
      halfWidth,
      Math.max(undersideY + 290, 350),
    ),
    parts: [createPart(paintCastShadow, { ...body, widthMm })],
  };
}

interface BracketInput {
  lengthMm: number;
  depthMm: number;
}

function getBracketFoot(depthMm: number): number {
  return TOP_HEIGHT_MM - 190 - depthMm * 0.52;
}

function paintBrackets(_painter: Painter, { lengthMm, depthMm }: BracketInput): SvgNode[] {
  const spanMm = lengthMm - 2 * Math.min(MAX_BRACKET_INSET_MM, lengthMm / 8);
  const gapCount = Math.ceil(spanMm / MAX_BRACKET_SPAN_MM);
  const xsMm = Array.from(
    { length: gapCount + 1 },
    (_, index) => spanMm * (index / gapCount - 0.5),
  );
  const footMm = getBracketFoot(depthMm);
  const formatBars = (halfWidthMm: number, from: RoomPoint, to: RoomPoint): string =>
    xsMm
      .map(xMm =>
        formatFace([
          [xMm + from[0] - halfWidthMm, from[1], from[2]],
          [xMm + from[0] + halfWidthMm, from[1], from[2]],
          [xMm + to[0] + halfWidthMm, to[1], to[2]],
          [xMm + to[0] - halfWidthMm, to[1], to[2]],
        ]),
      )
      .join('');
  const undersideMm = TOP_HEIGHT_MM - 45;
  return [
    fillPath(formatBars(18, [22, undersideMm, 0], [6, footMm - 8, 0]), SHADOW_COLOR, 0.2),
    fillPath(formatBars(17, [0, undersideMm, 0], [0, footMm, 0]), BLACK_STEEL.shade),
    fillPath(
      formatBars(BRACKET_HALF_WIDTH_MM, [0, undersideMm, depthMm - 70], [0, footMm + 35, 8]),
      '#3b3d40',
    ),
  ];
}

/** The steel brackets that support a top without a cabinet. */
export function buildBracketLayer({ lengthMm, depthMm }: CountertopGeometry): SceneLayer {
  const halfWidth = (roundUpToStep(lengthMm, COARSE_STEP_MM) / 2) * getDepthScale(depthMm);
  return {
    ...FIXED_POSITION,
    key: 'brackets',
    bounds: createBox(-halfWidth, -TOP_HEIGHT_MM, halfWidth, 20 - getBracketFoot(depthMm)),
    parts: [createPart(paintBrackets, { lengthMm, depthMm })],
  };
}

function paintTrap(painter: Painter, pipeLengthMm: number): SvgNode[] {
  const chrome = painter.defineLinear('chrome', ACROSS, getMetalStops(CHROME));
  return [
    placeOnPlane(TRAP_TOP_MM, TRAP_Z_MM, [
      fillPath(formatEllipse(0, pipeLengthMm - 30, 38), CHROME.shade),
      fillPath(formatRectangle(-16, 0, 32, pipeLengthMm), chrome),
      fillPath(formatRoundedRectangle(-31, pipeLengthMm - 12, 62, 104, 9, 20), chrome),
    ]),
  ];
}

/** The bottle trap that shows under a sink where no cabinet hides it. */
export function buildTrapLayer(key: string, xMm: number, depthMm: number): SceneLayer {
  const pipeLengthMm = 120 + depthMm * 0.42;
  const heightMm = pipeLengthMm + 95;
  return {
    key,
    xMm,
    parallax: getUprightParallax(TRAP_Z_MM),
    bounds: padBox(projectUprightBox(80, TRAP_TOP_MM - heightMm, heightMm, TRAP_Z_MM), 4),
    parts: [createPart(paintTrap, pipeLengthMm)],
  };
}
