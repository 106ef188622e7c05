export { buildSceneLayers } from './buildSceneLayers';
export {
  BUTTON_ROW_HEIGHT,
  getCameraView,
  getFocusCamera,
  isViewportShort,
  mapBoxToViewport,
} from './camera';
export type { Camera, SceneFocus, Viewport } from './camera';
export * from './dimensions';
export * from './interaction';
export {
  chooseTargetDetail,
  cropLayer,
  getParallaxScale,
  moveBoxWithLayer,
  paintParts,
} from './layer';
export type { SceneLayer, ScenePart } from './layer';
export type { SceneDetail } from './painter';
export type { Parallax } from './projection';
export { buildInteriorModelPicture, buildScenePicture } from './pictures';
export type { ScenePictureOptions } from './pictures';
