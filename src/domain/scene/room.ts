import { createBox, getBottom, getRight } from '../boxes';
import { getFinish, type Finish } from '../room/finishes';
import type { SvgNode, ViewBox } from '../svg';
import { createPart, FIXED_POSITION, type SceneLayer } from './layer';
import { SHADOW_COLOR } from './lighting';
import { DOWN, type Painter } from './painter';
import {
  fillPath,
  formatBox,
  formatEllipse,
  formatPolyline,
  formatRectangle,
  strokePath,
} from './paths';
import { getFloorDepthAt, projectPoint, type RoomPoint } from './projection';
import { getTileEnlargement, listCellStarts, listTileRows, paintTiles } from './tiles';

const FLOOR_FORESHORTENING = 0.8;
const WALL_SHADE_HEIGHT_MM = 950;
/** Darker than a light floor, and lighter than a dark one. */
const JOINT_COLOR = '#7a6f61';
const LIGHT_COLOR = '#fff8ea';

interface RoomInput {
  wallFinishId: string;
  floorFinishId: string;
  view: ViewBox;
}

interface FinishArea {
  box: ViewBox;
  /** The scene y of the line where the wall meets the floor. */
  originY: number;
  scaleX: number;
  scaleY: number;
}

/** Tiles start at `originY`, and may overflow the other three sides of `box`. */
export function paintFinish(painter: Painter, finish: Finish, area: FinishArea): SvgNode[] {
  const { box, originY, scaleX, scaleY } = area;
  const base = fillPath(formatBox(box), finish.colorHex);
  if (finish.textureUrl === null) {
    return [base];
  }
  const xRange = { min: box.x, max: getRight(box) };
  const sizeMm =
    finish.textureSizeMm * getTileEnlargement(painter, xRange, finish.textureSizeMm * scaleX);
  const tiles = paintTiles(painter, {
    name: finish.kind,
    href: finish.textureUrl,
    xRange,
    tileWidth: sizeMm * scaleX,
    originX: 0,
    rows: listTileRows({ min: box.y, max: getBottom(box) }, sizeMm * scaleY, originY),
  });
  return [base, ...tiles];
}

/** Square tiles lie in a grid, and oblong ones in a running bond. */
function paintFloorJoints(finish: Finish, floor: ViewBox): SvgNode[] {
  if (finish.jointSpacingMm === null) {
    return [];
  }
  const { across, along } = finish.jointSpacingMm;
  const xRange = { min: Math.min(0, floor.x), max: Math.max(0, getRight(floor)) };
  const zRange = { min: 0, max: getFloorDepthAt(getBottom(floor)) };
  const joints = listCellStarts(zRange, along, -along / 2).flatMap((zMm, rowIndex) => {
    const frontZMm = Math.min(zMm + along, zRange.max + 1);
    const originXMm = across !== along && rowIndex % 2 === 1 ? 0 : across / 2;
    const rowJoint: RoomPoint[] = [
      [xRange.min, 0, frontZMm],
      [xRange.max, 0, frontZMm],
    ];
    const tileJoints = listCellStarts(xRange, across, originXMm).map((xMm): RoomPoint[] => [
      [xMm, 0, Math.max(0, zMm)],
      [xMm, 0, frontZMm],
    ]);
    return [rowJoint, ...tileJoints];
  });
  const d = joints.map(joint => formatPolyline(joint.map(projectPoint))).join('');
  return [strokePath(d, JOINT_COLOR, 4, { strokeOpacity: 0.5 })];
}

function paintWall(painter: Painter, { wallFinishId, view }: RoomInput): SvgNode[] {
  const box = createBox(view.x, view.y, getRight(view), Math.min(0, getBottom(view)));
  const finish = getFinish('wall', wallFinishId);
  return [
    ...paintFinish(painter, finish, { box, originY: 0, scaleX: 1, scaleY: 1 }),
    ...painter.paintDetails(() => [
      fillPath(
        formatEllipse(-520, -1650, 1600, 1350),
        painter.defineRadial('light', [
          [0, LIGHT_COLOR, 0.24],
          [1, LIGHT_COLOR, 0],
        ]),
      ),
      fillPath(
        formatRectangle(view.x, -WALL_SHADE_HEIGHT_MM, view.width, WALL_SHADE_HEIGHT_MM),
        painter.defineLinear('shade', DOWN, [
          [0, SHADOW_COLOR, 0],
          [1, SHADOW_COLOR, 0.18],
        ]),
      ),
    ]),
  ];
}

function paintFloor(painter: Painter, { floorFinishId, view }: RoomInput): SvgNode[] {
  if (getBottom(view) <= 0) {
    return [];
  }
  const box = createBox(view.x, 0, getRight(view), getBottom(view));
  const finish = getFinish('floor', floorFinishId);
  return [
    ...paintFinish(painter, finish, { box, originY: 0, scaleX: 1.1, scaleY: FLOOR_FORESHORTENING }),
    ...paintFloorJoints(finish, box),
    ...painter.paintDetails(() => [
      fillPath(
        formatRectangle(view.x, 0, view.width, 130),
        painter.defineLinear('contact', DOWN, [
          [0, SHADOW_COLOR, 0.36],
          [0.12, SHADOW_COLOR, 0.2],
          [1, SHADOW_COLOR, 0],
        ]),
      ),
    ]),
  ];
}

/** The wall and the floor, as far as `view` shows them. */
export function buildRoomLayer(input: RoomInput): SceneLayer {
  return {
    ...FIXED_POSITION,
    key: 'room',
    bounds: input.view,
    parts: [createPart(paintWall, input), createPart(paintFloor, input)],
  };
}
