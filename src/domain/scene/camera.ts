import { createBox, getBottom, getRight, roundUpToStep } from '../boxes';
import { LENGTH_RANGE_MM, type EndSide, type Project } from '../project';
import { findInteriorModel } from '../room/interiorModels';
import { getItemWidth, getRoomBounds } from '../room/placement';
import type { ViewBox } from '../svg';
import { getDepthScale, projectHeight, TOP_HEIGHT_MM } from './projection';

export type SceneFocus =
  'size' | 'edge' | 'upstand' | 'shade' | 'sink' | 'room' | 'items' | 'overview';

/** A scene point is shown at `point * scale + (x, y)`, in points. */
export interface Camera {
  scale: number;
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  /** The heights that other views cover. */
  topInset: number;
  bottomInset: number;
}

/** The camera frames the next of these lengths, so most length edits do not move it. */
const FRAMED_LENGTHS_MM = [650, 950, 1300, 1700, 2100, 2550, LENGTH_RANGE_MM.max];
const DEPTH_STEP_MM = 100;
/** With less height than this, as above an open keyboard, only the top is framed. */
const MIN_ROOM_VIEW_HEIGHT = 150;
/** Only the corners of the top inset hold buttons, so a mirror may rise into this much of it. */
const USABLE_INSET_FRACTION = 0.5;
/** The height of the buttons that float over the bottom of the scene. */
export const BUTTON_ROW_HEIGHT = 52;

function getFramedLength(lengthMm: number): number {
  return FRAMED_LENGTHS_MM.find(framedMm => framedMm >= lengthMm) ?? lengthMm;
}

function getFramedDepth(project: Project): number {
  return roundUpToStep(project.depthMm, DEPTH_STEP_MM);
}

/** The top with what stands on it, and space below it for a dimension line. */
function getTopRegion(project: Project, lengthMm: number): ViewBox {
  const depthMm = getFramedDepth(project);
  const halfWidth = (lengthMm / 2) * getDepthScale(depthMm) * 1.07;
  return createBox(
    -halfWidth,
    -TOP_HEIGHT_MM - 330,
    halfWidth,
    projectHeight(TOP_HEIGHT_MM - 170, depthMm),
  );
}

/** The top with every item's full height, down to `floorDepth` of floor. */
function getVanityRegion(project: Project, lengthMm: number, floorDepth: number): ViewBox {
  const top = getTopRegion(project, lengthMm);
  const highestMm = Math.max(
    340,
    ...project.placedItems.map(item => item.yMm + (findInteriorModel(item.modelId)?.heightMm ?? 0)),
  );
  const lowestMm = Math.min(0, ...project.placedItems.map(item => item.yMm));
  const lowestY = projectHeight(TOP_HEIGHT_MM + lowestMm, getFramedDepth(project));
  return createBox(
    top.x * 1.04,
    -TOP_HEIGHT_MM - highestMm - 50,
    getRight(top) * 1.04,
    Math.max(floorDepth, lowestY + 110),
  );
}

function widenRegion(region: ViewBox, left: number, right: number): ViewBox {
  return createBox(
    Math.min(region.x, left),
    region.y,
    Math.max(getRight(region), right),
    getBottom(region),
  );
}

/** Frames the whole design closely, for a picture that does not change. */
export function getPictureRegion(project: Project, floorDepth: number): ViewBox {
  const reach = Math.max(
    0,
    ...project.placedItems.map(item => {
      const scale = getDepthScale(item.kind === 'cabinet' ? project.depthMm : 0);
      return (Math.abs(item.xMm) + getItemWidth(project, item) / 2) * scale + 70;
    }),
  );
  return widenRegion(getVanityRegion(project, project.lengthMm, floorDepth), -reach, reach);
}

/** Prefers a finished end, then a free one. */
function chooseShownEnd({ edgeSides, wallSides }: Project): EndSide {
  const isLeftBetter =
    edgeSides.includes('left') || (wallSides.includes('right') && !wallSides.includes('left'));
  return isLeftBetter && !edgeSides.includes('right') ? 'left' : 'right';
}

function getCornerRegion(project: Project): ViewBox {
  const cornerX = (project.lengthMm / 2) * getDepthScale(project.depthMm);
  const cornerY = projectHeight(TOP_HEIGHT_MM, project.depthMm);
  const [left, right] =
    chooseShownEnd(project) === 'right'
      ? [cornerX - 440, cornerX + 110]
      : [-cornerX - 110, 440 - cornerX];
  return createBox(left, cornerY - 190, right, cornerY + 130);
}

export function getFocusRegion(project: Project, focus: SceneFocus): ViewBox {
  const framedLengthMm = getFramedLength(project.lengthMm);
  switch (focus) {
    case 'edge':
      return getCornerRegion(project);
    case 'upstand':
    case 'shade':
    case 'sink':
      return getTopRegion(project, Math.max(project.lengthMm, FRAMED_LENGTHS_MM[0]!));
    case 'size':
      return getVanityRegion(project, framedLengthMm, 190);
    case 'overview':
      return getPictureRegion(project, 220);
    case 'room':
    case 'items': {
      const { min, max } = getRoomBounds({ ...project, lengthMm: framedLengthMm });
      return widenRegion(
        getVanityRegion(project, framedLengthMm, focus === 'room' ? 420 : 190),
        min,
        max,
      );
    }
  }
}

/** Centres `region` in the uncovered part of `viewport`, as large as it fits. */
export function fitCamera(
  region: ViewBox,
  { width, height, topInset, bottomInset }: Viewport,
): Camera {
  const freeHeight = Math.max(height - topInset - bottomInset, height / 3);
  const scale = Math.min(width / region.width, freeHeight / region.height);
  return {
    scale,
    x: width / 2 - (region.x + region.width / 2) * scale,
    y: height - bottomInset - freeHeight / 2 - (region.y + region.height / 2) * scale,
  };
}

export function isViewportShort({ height, topInset, bottomInset }: Viewport): boolean {
  return height - topInset - bottomInset < MIN_ROOM_VIEW_HEIGHT;
}

export function getFocusCamera(project: Project, focus: SceneFocus, viewport: Viewport): Camera {
  const region =
    isViewportShort(viewport) && focus === 'size'
      ? getTopRegion(project, getFramedLength(project.lengthMm))
      : getFocusRegion(project, focus);
  // The offsets are labelled at the top's ends, where the buttons would cover them.
  const buttonInset = focus === 'sink' && !isViewportShort(viewport) ? BUTTON_ROW_HEIGHT : 0;
  return fitCamera(region, {
    ...viewport,
    topInset: viewport.topInset * (1 - USABLE_INSET_FRACTION),
    bottomInset: viewport.bottomInset + buttonInset,
  });
}

/** Returns the part of the scene that `camera` shows. */
export function getCameraView(
  { scale, x, y }: Camera,
  size: { width: number; height: number },
): ViewBox {
  return { x: -x / scale, y: -y / scale, width: size.width / scale, height: size.height / scale };
}

/** Returns where `camera` shows a box of the scene, in points. */
export function mapBoxToViewport(box: ViewBox, { scale, x, y }: Camera): ViewBox {
  return {
    x: box.x * scale + x,
    y: box.y * scale + y,
    width: box.width * scale,
    height: box.height * scale,
  };
}
