import { useEffect, useMemo, useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { CollectionRecords } from '../../domain/collection';
import type { Project } from '../../domain/project';
import {
  buildSceneLayers,
  findLayerAt,
  getDraggedValue,
  getDragTrack,
  getParallaxScale,
  previewDrop,
  type Camera,
  type DragTrack,
  type SceneLayer,
  type TargetLayer,
} from '../../domain/scene';
import type { ViewBox } from '../../domain/svg';
import { useHaptics } from '../HapticsProvider';
import { sizes } from '../theme';
import { useStableCallback } from '../useStableCallback';
import type { DragPositions } from './SceneLayerView';

/** iOS starts its swipe-back within this distance of the screen's left edge. */
const SWIPE_BACK_WIDTH = 28;
const DRAG_THRESHOLD = 5;
const SNAP_DISTANCE = 7;

export interface SceneSnapshot {
  project: Project;
  collection: CollectionRecords;
  layers: SceneLayer[];
  camera: Camera;
  view: ViewBox;
}

interface SceneGestureHandlers {
  onSelectItem(itemId: string | null): void;

  /** `itemId` is null for the sinks. */
  onDrop(itemId: string | null, valueMm: number): void;
}

interface SceneGestures {
  gesture: ComposedGesture;
  isDragging: boolean;
  /** While the sinks are dragged, the project as a drop would leave it. */
  sinkDragProject: Project | null;
}

interface Grip {
  itemId: string | null;
  track: DragTrack;
  startX: number;
  mmPerPoint: number;
  valueMm: number;
}

function findTouchedLayer(
  { layers, camera }: SceneSnapshot,
  x: number,
  y: number,
): TargetLayer | undefined {
  const { scale } = camera;
  return findLayerAt(
    layers,
    [(x - camera.x) / scale, (y - camera.y) / scale],
    sizes.touchTarget / scale,
  );
}

function createGrip(scene: SceneSnapshot, x: number, y: number): Grip | null {
  const layer = findTouchedLayer(scene, x, y);
  const track = layer && getDragTrack(scene.project, scene.collection, layer.target.itemId);
  if (!layer || !track) {
    return null;
  }
  const mmPerPoint = 1 / (scene.camera.scale * getParallaxScale(layer, layer.target.frame));
  return { itemId: layer.target.itemId, track, startX: x, mmPerPoint, valueMm: track.startMm };
}

/**
 * One tap and one pan serve the whole scene. They run on the JavaScript thread, because a drag shows
 * what the edit rules would make of the drop, and they move layers through `dragPositions` alone.
 */
export function useSceneGestures(
  scene: SceneSnapshot,
  dragPositions: DragPositions,
  handlers: SceneGestureHandlers,
): SceneGestures {
  const haptics = useHaptics();
  const grip = useRef<Grip | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [sinkDragProject, setSinkDragProject] = useState<Project | null>(null);
  const [dragCount, setDragCount] = useState(0);

  // The dragged positions hold until the dropped project is committed, so nothing jumps back.
  useEffect(() => dragPositions.set({}), [dragCount, dragPositions]);

  const handleTap = useStableCallback(({ x, y }: { x: number; y: number }) =>
    handlers.onSelectItem(findTouchedLayer(scene, x, y)?.target.itemId ?? null),
  );

  const handleBegin = useStableCallback(({ x, y }: { x: number; y: number }) => {
    grip.current = createGrip(scene, x, y);
  });

  const handleUpdate = useStableCallback(({ x }: { x: number }) => {
    if (!grip.current) {
      return;
    }
    const { itemId, track, startX, mmPerPoint } = grip.current;
    const valueMm = getDraggedValue(track, (x - startX) * mmPerPoint, SNAP_DISTANCE * mmPerPoint);
    if (valueMm === grip.current.valueMm) {
      return;
    }
    grip.current.valueMm = valueMm;
    if ([...track.snapsMm, track.range.min, track.range.max].includes(valueMm)) {
      haptics.triggerLightImpact();
    }
    const project = previewDrop(scene.project, scene.collection, itemId, valueMm);
    const layers = buildSceneLayers(project, scene.collection, scene.view);
    dragPositions.set(Object.fromEntries(layers.map(layer => [layer.key, layer.xMm])));
    setIsDragging(true);
    setSinkDragProject(itemId === null ? project : null);
  });

  const handleEnd = useStableCallback(({ canceled }: { canceled: boolean }) => {
    if (!grip.current) {
      return;
    }
    const { itemId, track, valueMm } = grip.current;
    grip.current = null;
    if (!canceled && valueMm !== track.startMm) {
      handlers.onDrop(itemId, valueMm);
    }
    setIsDragging(false);
    setSinkDragProject(null);
    setDragCount(count => count + 1);
  });

  const panConfig = useMemo<PanGestureConfig>(
    () => ({
      testID: 'scene-pan',
      runOnJS: true,
      maxPointers: 1,
      hitSlop: { left: -SWIPE_BACK_WIDTH },
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onBegin: handleBegin,
      onUpdate: handleUpdate,
      onDeactivate: handleEnd,
    }),
    [handleBegin, handleUpdate, handleEnd],
  );
  const tapConfig = useMemo<TapGestureConfig>(
    () => ({ testID: 'scene-tap', runOnJS: true, onActivate: handleTap }),
    [handleTap],
  );
  const gesture = useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));
  return { gesture, isDragging, sinkDragProject };
}
