import { createBox, roundUpToStep, uniteBoxes } from '../../boxes';
import type { ModelIdOf } from '../../room/interiorModels';
import { createAssetReference, createSvgNode, type SvgNode } from '../../svg';
import { COARSE_STEP_MM, createPart } from '../layer';
import { BLACK_STEEL, BRASS, paintTube, SHADOW_COLOR, WHITE, type Metal } from '../lighting';
import { DOWN, type Painter } from '../painter';
import { fillPath, formatPolygon, formatRectangle, strokePath } from '../paths';
import { getDepthScale, placeOnPlane, projectHeight, projectUprightBox } from '../projection';
import { getTileEnlargement, paintTiles } from '../tiles';
import {
  formatBarDoors,
  formatDrawers,
  formatKnobDoors,
  formatShakerDoors,
  type FrontLayout,
  type FrontPaths,
} from './cabinetFronts';
import type { ItemDrawing, ItemSize } from './types';

const OAK_TEXTURE = createAssetReference('room/wood-oak.jpg');
const WALNUT_TEXTURE = createAssetReference('room/wood-walnut.jpg');
const WOOD_TILE_MM = { width: 620, height: 900 };
/** The top overhangs the cabinet's front by this much. */
const OVERHANG_MM = 22;
const PLINTH_HEIGHT_MM = 95;
/** Doors are laid out for the width rounded down to this step, an error too small to see. */
const LAYOUT_STEP_MM = 40;
const FRONT_CLIP_NAME = 'front';

interface CabinetStyle {
  color: string;
  carcassColor: string;
  texture?: string;
  flutePitchMm?: number;
  metal: Metal;
  doorWidthMm: number;
  formatFronts(layout: FrontLayout): FrontPaths;
}

// prettier-ignore
const STYLE_BY_MODEL: Record<ModelIdOf<'cabinet'>, CabinetStyle> = {
  'cabinet-oak': { color: '#b48a5a', carcassColor: '#a37c50', texture: OAK_TEXTURE, flutePitchMm: 26, metal: BRASS, doorWidthMm: 540, formatFronts: formatBarDoors },
  'cabinet-walnut': { color: '#66432c', carcassColor: '#5a3a26', texture: WALNUT_TEXTURE, metal: BRASS, doorWidthMm: 760, formatFronts: formatDrawers },
  'cabinet-sage': { color: '#a3b19d', carcassColor: '#909e8b', flutePitchMm: 20, metal: BLACK_STEEL, doorWidthMm: 420, formatFronts: formatKnobDoors },
  'cabinet-shaker': { color: '#34475f', carcassColor: '#2b3b50', metal: BRASS, doorWidthMm: 380, formatFronts: formatShakerDoors },
};

/** The part of a cabinet that its width does not change. */
interface CabinetSection {
  modelId: ModelIdOf<'cabinet'>;
  topMm: number;
  bottomMm: number;
  frontHeightMm: number;
  zMm: number;
}

interface CabinetShape {
  section: CabinetSection;
  widthMm: number;
  xMm: number;
}

/** Draws the cabinet's top, and the side that faces the room's centre, which depend on `xMm`. */
function paintCarcass(_painter: Painter, { section, widthMm, xMm }: CabinetShape): SvgNode[] {
  const { modelId, topMm, bottomMm, frontHeightMm, zMm } = section;
  const scale = getDepthScale(zMm);
  const halfWidthMm = widthMm / 2;
  const getBackX = (sign: number): number => sign * halfWidthMm + xMm * (1 - scale);
  const lowerMm = topMm - frontHeightMm;
  const top = formatPolygon([
    [getBackX(-1), -topMm],
    [getBackX(1), -topMm],
    [halfWidthMm * scale, projectHeight(topMm, zMm) + 1],
    [-halfWidthMm * scale, projectHeight(topMm, zMm) + 1],
  ]);
  const sideSign = -Math.sign(xMm);
  const side = formatPolygon([
    [getBackX(sideSign), -topMm],
    [sideSign * halfWidthMm * scale, projectHeight(topMm, zMm)],
    [sideSign * halfWidthMm * scale, projectHeight(lowerMm, zMm)],
    [getBackX(sideSign), -lowerMm],
  ]);
  const { color, carcassColor } = STYLE_BY_MODEL[modelId];
  const plinth = formatRectangle(
    (25 - halfWidthMm) * scale,
    projectHeight(lowerMm, zMm) - 1,
    (widthMm - 50) * scale,
    projectHeight(bottomMm, zMm - 35) - projectHeight(lowerMm, zMm),
  );

  return [
    fillPath(top, color),
    ...(Math.abs(xMm) > halfWidthMm ? [fillPath(side, carcassColor)] : []),
    ...(lowerMm > bottomMm ? [fillPath(plinth, '#1a222d')] : []),
  ];
}

function defineFrontOutline(
  painter: Painter,
  { widthMm, heightMm }: { widthMm: number; heightMm: number },
): SvgNode[] {
  painter.defineClip(FRONT_CLIP_NAME, formatRectangle(-widthMm / 2, 0, widthMm, heightMm));
  return [];
}

function paintFlutes(pitchMm: number, halfWidthMm: number, heightMm: number): SvgNode[] {
  // One dashed line as thick as the front is high draws every flute.
  const paintStripes = (offsetMm: number, color: string, strokeOpacity: number): SvgNode =>
    strokePath(
      `M${offsetMm - roundUpToStep(halfWidthMm, pitchMm)} ${heightMm / 2}H${halfWidthMm}`,
      color,
      heightMm,
      {
        strokeOpacity,
        strokeDasharray: `${pitchMm * 0.25} ${pitchMm * 0.75}`,
      },
    );
  return [
    paintStripes(-pitchMm * 0.125, SHADOW_COLOR, 0.22),
    paintStripes(pitchMm * 0.2, WHITE, 0.11),
  ];
}

/** Drawn wider than the cabinet and clipped, so that a new width rarely changes it. */
function paintFinish(
  painter: Painter,
  { section, coveredWidthMm }: { section: CabinetSection; coveredWidthMm: number },
): SvgNode[] {
  const { modelId, topMm, frontHeightMm, zMm } = section;
  const { color, texture, flutePitchMm } = STYLE_BY_MODEL[modelId];
  const xRange = { min: -coveredWidthMm / 2, max: coveredWidthMm / 2 };
  const front = formatRectangle(xRange.min, 0, coveredWidthMm, frontHeightMm);
  const tileWidth = WOOD_TILE_MM.width * getTileEnlargement(painter, xRange, WOOD_TILE_MM.width);
  const rows = [{ y: 0, height: WOOD_TILE_MM.height }];
  const nodes = [
    fillPath(front, color),
    ...(texture
      ? paintTiles(painter, { name: 'wood', href: texture, xRange, tileWidth, originX: 0, rows })
      : []),
    ...painter.paintDetails(() => [
      ...(flutePitchMm ? paintFlutes(flutePitchMm, xRange.max, frontHeightMm) : []),
      fillPath(
        front,
        painter.defineLinear(
          'light',
          [1, 0.3],
          [
            [0, WHITE, 0.08],
            [1, SHADOW_COLOR, 0.2],
          ],
        ),
      ),
    ]),
    fillPath(
      formatRectangle(xRange.min, 0, coveredWidthMm, painter.isDetailed ? 80 : 26),
      painter.defineLinear('overhang', DOWN, [
        [0, SHADOW_COLOR, 0.55],
        [0.4, SHADOW_COLOR, 0.26],
        [1, SHADOW_COLOR, 0],
      ]),
    ),
  ];
  return [
    placeOnPlane(topMm, zMm, [
      createSvgNode('g', { clipPath: painter.getUrl(FRONT_CLIP_NAME) }, nodes),
    ]),
  ];
}

function paintFronts(
  painter: Painter,
  { section, layout }: { section: CabinetSection; layout: FrontLayout },
): SvgNode[] {
  const { formatFronts, metal } = STYLE_BY_MODEL[section.modelId];

  const { panels, recesses, handles, handleThicknessMm } = formatFronts(layout);
  return [
    placeOnPlane(section.topMm, section.zMm, [
      ...(panels ? [fillPath(panels, SHADOW_COLOR, 0.13)] : []),
      createSvgNode('path', {
        d: recesses,
        fill: '#140d06',
        fillOpacity: 0.55,
        clipPath: painter.getUrl(FRONT_CLIP_NAME),
      }),
      ...painter.paintDetails(() => [
        strokePath(handles, SHADOW_COLOR, handleThicknessMm, {
          strokeOpacity: 0.35,
          strokeLinecap: 'round',
          transform: 'translate(5 10)',
        }),
      ]),
      ...paintTube(painter, handles, metal, handleThicknessMm),
    ]),
  ];
}

interface CabinetFitting {
  xMm: number;
  undersideMm: number;
  topDepthMm: number;
}

export function getCabinetDepth(topDepthMm: number): number {
  return topDepthMm - OVERHANG_MM;
}

export function drawCabinet(
  modelId: ModelIdOf<'cabinet'>,
  { widthMm, bottomMm }: ItemSize,
  fitting: CabinetFitting,
): ItemDrawing {
  const { xMm, undersideMm: topMm } = fitting;
  const zMm = getCabinetDepth(fitting.topDepthMm);
  const frontHeightMm = topMm - (bottomMm === 0 ? PLINTH_HEIGHT_MM : bottomMm);
  const section: CabinetSection = { modelId, topMm, bottomMm, frontHeightMm, zMm };
  const coveredWidthMm = roundUpToStep(widthMm, COARSE_STEP_MM);
  const layoutWidthMm = widthMm - (widthMm % LAYOUT_STEP_MM);
  const doorCount = Math.max(1, Math.round(widthMm / STYLE_BY_MODEL[modelId].doorWidthMm));
  const front = projectUprightBox(coveredWidthMm, bottomMm, topMm - bottomMm, zMm);
  const backX = xMm * (1 - getDepthScale(zMm));
  const back = createBox(backX - coveredWidthMm / 2, -topMm, backX + coveredWidthMm / 2, -bottomMm);
  return {
    parts: [
      createPart(defineFrontOutline, { widthMm, heightMm: frontHeightMm }),
      // A centred cabinet's carcass is hidden under the top, so its exact width does not show.
      createPart(paintCarcass, { section, widthMm: xMm === 0 ? layoutWidthMm : widthMm, xMm }),
      createPart(paintFinish, { section, coveredWidthMm }),
      createPart(paintFronts, {
        section,
        layout: { widthMm: layoutWidthMm, heightMm: frontHeightMm, doorCount },
      }),
    ],
    frame: projectUprightBox(widthMm, bottomMm, topMm - bottomMm, zMm),
    bounds: uniteBoxes([front, back]),
    zMm,
  };
}
