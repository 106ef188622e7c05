import { createBox, getBottom, getRight, intersectBoxes } from '../boxes';
import type { EndSide, Project } from '../project';
import { getFinish, type Finish } from '../room/finishes';
import { getRoomBounds } from '../room/placement';
import { createSvgNode, type SvgNode, type ViewBox } from '../svg';
import { createPart, FIXED_POSITION, type SceneLayer } from './layer';
import { createLightStop, SHADOW_COLOR, WHITE } from './lighting';
import { ACROSS, DOWN, type Painter } from './painter';
import { fillPath, formatBox, formatPolygon, formatRectangle, strokePath } from './paths';
import { getDepthScale, projectHeight } from './projection';
import { paintFinish } from './room';
import { createImageNode, listCellStarts } from './tiles';

/** A side wall ends this far in front of the top, and there turns to face the viewer. */
const WALL_PROJECTION_MM = 110;
const BAND_HEIGHT_MM = 300;

interface SideWallInput {
  xMm: number;
  depthMm: number;
  wallFinishId: string;
  view: ViewBox;
}

/** SVG has no perspective transform, so each band of the wall takes the slope of its upper edge. */
function paintRecedingTexture(finish: Finish, { xMm, depthMm, view }: SideWallInput): SvgNode[] {
  const { textureUrl, textureSizeMm } = finish;
  if (textureUrl === null) {
    return [];
  }
  const scaleX = (xMm * (getDepthScale(depthMm) - 1)) / depthMm;
  const yRange = { min: view.y - BAND_HEIGHT_MM, max: Math.min(0, getBottom(view)) };
  return listCellStarts(yRange, BAND_HEIGHT_MM, 0).map(y => {
    const slope = (projectHeight(-y, depthMm) - y) / depthMm;
    const image = createImageNode(textureUrl, 0, textureSizeMm, { y: 0, height: textureSizeMm });
    const transform = `matrix(${scaleX.toFixed(4)} ${slope.toFixed(4)} 0 1 ${xMm} ${y})`;
    return { ...image, attributes: { ...image.attributes, transform } };
  });
}

function paintInnerFace(painter: Painter, input: SideWallInput): SvgNode[] {
  const { xMm, depthMm, wallFinishId, view } = input;
  const finish = getFinish('wall', wallFinishId);
  const cornerX = xMm * getDepthScale(depthMm);
  const face = formatPolygon([
    [xMm, view.y],
    [xMm, 0],
    [cornerX, projectHeight(0, depthMm)],
    [cornerX, view.y],
  ]);
  // The left wall faces away from the light. Both are darkest in the corner of the room.
  const [leftLight, rightLight] = xMm < 0 ? [-0.2, -0.36] : [-0.24, -0.08];
  return [
    fillPath(face, finish.colorHex),
    ...painter.paintDetails(() => [
      createSvgNode(
        'g',
        { clipPath: painter.defineClip('inner', face) },
        paintRecedingTexture(finish, input),
      ),
    ]),
    fillPath(
      face,
      painter.defineLinear('corner', ACROSS, [
        createLightStop(0, leftLight),
        createLightStop(1, rightLight),
      ]),
    ),
  ];
}

function paintFrontFace(painter: Painter, input: SideWallInput): SvgNode[] {
  const { xMm, depthMm, wallFinishId, view } = input;
  const finish = getFinish('wall', wallFinishId);
  const scale = getDepthScale(depthMm);
  const cornerX = xMm * scale;
  const floorY = projectHeight(0, depthMm);
  const [left, right] = xMm < 0 ? [view.x, cornerX] : [cornerX, getRight(view)];
  const box = intersectBoxes(createBox(left, view.y, right, floorY), view);
  if (box.width === 0) {
    return [];
  }
  if (!painter.isDetailed) {
    return [fillPath(formatBox(box), finish.colorHex)];
  }
  return [
    createSvgNode(
      'g',
      { clipPath: painter.defineClip('front', formatBox(box)) },
      paintFinish(painter, finish, { box, originY: floorY, scaleX: scale, scaleY: scale }),
    ),
    fillPath(
      formatBox(box),
      painter.defineLinear('light', DOWN, [
        [0, WHITE, 0.12],
        [1, SHADOW_COLOR, 0.1],
      ]),
    ),
    fillPath(formatRectangle(box.x, floorY, box.width, 10), SHADOW_COLOR, 0.25),
    strokePath(`M${cornerX} ${view.y}V${floorY}`, WHITE, 4, { strokeOpacity: 0.35 }),
  ];
}

export function buildSideWallLayer(project: Project, side: EndSide, view: ViewBox): SceneLayer {
  const { min, max } = getRoomBounds(project);
  const input: SideWallInput = {
    xMm: side === 'left' ? min : max,
    depthMm: project.depthMm + WALL_PROJECTION_MM,
    wallFinishId: project.wallFinishId,
    view,
  };
  const [left, right] = side === 'left' ? [view.x, 0] : [0, getRight(view)];
  return {
    ...FIXED_POSITION,
    key: `${side}-wall`,
    bounds: intersectBoxes(createBox(left, view.y, right, getBottom(view)), view),
    parts: [createPart(paintInnerFace, input), createPart(paintFrontFace, input)],
  };
}
