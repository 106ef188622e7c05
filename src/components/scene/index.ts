export { SceneThumbnail } from './SceneThumbnail';
export { SceneView } from './SceneView';
