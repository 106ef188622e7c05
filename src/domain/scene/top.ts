import { createBox, getRight, padBox, roundUpToStep } from '../boxes';
import type { Shade } from '../collection';
import { SHEET_THICKNESS_MM, type CountertopGeometry } from '../geometry';
import type { EndSide, ProjectRecords } from '../project';
import { createSvgNode, type SvgNode, type ViewBox } from '../svg';
import { hasCrease, SQUARE_EDGE } from './edgeFacets';
import { COARSE_STEP_MM, createPart, FIXED_POSITION, type SceneLayer } from './layer';
import { SHADOW_COLOR, WHITE } from './lighting';
import { DOWN, type Painter } from './painter';
import { fillPath, formatBox, formatFace } from './paths';
import { getDepthScale, projectHeight, TOP_HEIGHT_MM } from './projection';
import { paintFinishedEnds, paintFrontEdge, paintSideUpstands } from './topEdges';
import { getTileEnlargement, listTileRows, paintTiles } from './tiles';
import { OUTLINE_CLIP_NAME, paintTopOutline, type TopSection, type TopShape } from './topOutline';

export const UNKNOWN_SHADE_COLOR = '#b4b2ae';
/** A smaller swatch is enlarged, which bounds the number of tiles. */
const MIN_TILE_SIZE_MM = 300;

interface StoneInput {
  section: TopSection;
  shade: Shade | undefined;
  /** At least the top's length. The outline clips what lies beyond that. */
  coveredLengthMm: number;
  /** Where the surface stops at each end: at a side upstand, or beyond the outline. */
  leftMm: number;
  rightMm: number;
}

export function getTopBox(
  lengthMm: number,
  section: Omit<TopSection, 'edge' | 'upstandSides'>,
): ViewBox {
  const halfWidth = (lengthMm / 2) * getDepthScale(section.depthMm);
  return createBox(
    -halfWidth,
    projectHeight(TOP_HEIGHT_MM + section.upstandHeightMm, 0),
    halfWidth,
    projectHeight(TOP_HEIGHT_MM - section.thicknessMm, section.depthMm),
  );
}

/** The pattern runs over the front edge without a break. An upstand is a separate piece. */
function paintTexture(
  painter: Painter,
  { section, coveredLengthMm }: StoneInput,
  shade: Shade,
): SvgNode[] {
  const box = getTopBox(coveredLengthMm, section);
  const xRange = { min: box.x, max: getRight(box) };
  const scale = getDepthScale(section.depthMm / 2);
  const enlargement = Math.max(
    MIN_TILE_SIZE_MM / Math.min(shade.textureWidthMm, shade.textureHeightMm),
    getTileEnlargement(painter, xRange, shade.textureWidthMm * scale),
  );
  const tileWidth = shade.textureWidthMm * enlargement * scale;
  const tileHeightMm = shade.textureHeightMm * enlargement;
  const hasUpstand = section.upstandHeightMm > 0;
  const backY = projectHeight(TOP_HEIGHT_MM, hasUpstand ? SHEET_THICKNESS_MM : 0);
  const frontY = projectHeight(TOP_HEIGHT_MM, section.depthMm);
  const surfaceRowHeight = (tileHeightMm * (frontY - backY)) / section.depthMm;
  return paintTiles(painter, {
    name: 'stone',
    href: shade.swatchUrl,
    xRange,
    tileWidth,
    originX: painter.isDetailed ? -tileWidth / 2 : 0,
    rows: [
      ...listTileRows({ min: backY, max: frontY }, surfaceRowHeight, frontY),
      { y: frontY, height: tileHeightMm * scale },
      ...(hasUpstand ? [{ y: backY - tileHeightMm, height: tileHeightMm }] : []),
    ],
  });
}

function formatLevelFace(
  { leftMm, rightMm }: StoneInput,
  heightMm: number,
  backMm: number,
  frontMm: number,
): string {
  return formatFace([
    [leftMm, heightMm, backMm],
    [rightMm, heightMm, backMm],
    [rightMm, heightMm, frontMm],
    [leftMm, heightMm, frontMm],
  ]);
}

function paintSurfaceLight(painter: Painter, input: StoneInput): SvgNode[] {
  const { depthMm, upstandSides } = input.section;
  const backMm = upstandSides.includes('back') ? SHEET_THICKNESS_MM : 0;
  return [
    fillPath(
      formatLevelFace(input, TOP_HEIGHT_MM, backMm, depthMm),
      painter.defineLinear(
        'sheen',
        [1, 0.6],
        [
          [0, WHITE, 0.17],
          [0.55, WHITE, 0.06],
          [1, SHADOW_COLOR, 0.05],
        ],
      ),
    ),
    ...painter.paintDetails(() => [
      fillPath(
        formatLevelFace(input, TOP_HEIGHT_MM, backMm, backMm + 110),
        painter.defineLinear('contact', DOWN, [
          [0, SHADOW_COLOR, 0.12],
          [1, SHADOW_COLOR, 0],
        ]),
      ),
    ]),
  ];
}

function paintBackUpstandLight(painter: Painter, input: StoneInput): SvgNode[] {
  const { section, leftMm, rightMm } = input;
  if (!section.upstandSides.includes('back')) {
    return [];
  }
  const capMm = TOP_HEIGHT_MM + section.upstandHeightMm;
  const face = formatFace([
    [leftMm, capMm, SHEET_THICKNESS_MM],
    [rightMm, capMm, SHEET_THICKNESS_MM],
    [rightMm, TOP_HEIGHT_MM, SHEET_THICKNESS_MM],
    [leftMm, TOP_HEIGHT_MM, SHEET_THICKNESS_MM],
  ]);
  const fill = painter.defineLinear('upstand', DOWN, [
    [0, SHADOW_COLOR, 0.06],
    [0.7, SHADOW_COLOR, 0.13],
    [1, SHADOW_COLOR, 0.22],
  ]);
  return [
    fillPath(face, fill),
    ...painter.paintDetails(() => [
      fillPath(formatLevelFace(input, capMm, 0, SHEET_THICKNESS_MM), WHITE, 0.35),
    ]),
  ];
}

function paintStone(painter: Painter, input: StoneInput): SvgNode[] {
  const { section, shade, coveredLengthMm } = input;
  return [
    createSvgNode('g', { clipPath: painter.getUrl(OUTLINE_CLIP_NAME) }, [
      fillPath(
        formatBox(getTopBox(coveredLengthMm, section)),
        shade?.colorHex ?? UNKNOWN_SHADE_COLOR,
      ),
      ...(shade ? paintTexture(painter, input, shade) : []),
      ...paintSurfaceLight(painter, input),
      ...paintBackUpstandLight(painter, input),
    ]),
  ];
}

/** The lit stone is drawn longer than the top and clipped, so a new length only moves the outline. */
export function buildTopLayer(
  geometry: CountertopGeometry,
  { shade, edgeProfile }: ProjectRecords,
): SceneLayer {
  const { lengthMm, depthMm, thicknessMm, edgeSides, upstands } = geometry;
  const section: TopSection = {
    depthMm,
    thicknessMm,
    edge: edgeProfile ?? SQUARE_EDGE,
    upstandSides: upstands.map(upstand => upstand.side),
    upstandHeightMm: upstands[0]?.heightMm ?? 0,
  };
  const shape: TopShape = { section, lengthMm, edgeSides };
  const coveredLengthMm = roundUpToStep(lengthMm, COARSE_STEP_MM);
  const getSurfaceExtent = (side: EndSide): number =>
    section.upstandSides.includes(side) ? lengthMm / 2 - SHEET_THICKNESS_MM : coveredLengthMm / 2;
  return {
    ...FIXED_POSITION,
    key: 'top',
    bounds: padBox(getTopBox(coveredLengthMm, section), 4),
    parts: [
      createPart(paintTopOutline, shape),
      createPart(paintStone, {
        section,
        shade,
        coveredLengthMm,
        leftMm: -getSurfaceExtent('left'),
        rightMm: getSurfaceExtent('right'),
      }),
      // Only a crease shows where the front edge meets an end.
      createPart(
        paintFrontEdge,
        hasCrease(section.edge) ? shape : { ...shape, lengthMm: coveredLengthMm + COARSE_STEP_MM },
      ),
      ...(edgeSides.length > 1 ? [createPart(paintFinishedEnds, shape)] : []),
      ...(geometry.wallSides.length > 0 ? [createPart(paintSideUpstands, shape)] : []),
    ],
  };
}
