import { useEffect, useMemo, useRef, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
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
import type { TouchHandlers } from './CameraSurface';
import type { DragPositions } from './LayerMover';

const SNAP_DISTANCE = 7;

interface SceneSnapshot {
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
  touchHandlers: TouchHandlers;
  isDragging: boolean;
  /** While the sinks are dragged, the project as a drop would leave it. */
  sinkDragProject: Project | null;
}

interface DragState {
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

function createDragState(scene: SceneSnapshot, x: number, y: number): DragState | null {
  const layer = findTouchedLayer(scene, x, y);
  const track = layer && getDragTrack(scene.project, scene.collection, layer.target.itemId);
  if (!layer || !track) {
    return null;
  }
  const mmPerPoint = 1 / (scene.camera.scale * getParallaxScale(layer, layer.target.frame));
  return { itemId: layer.target.itemId, track, startX: x, mmPerPoint, valueMm: track.startMm };
}

/** Turns touches into a selection or a drag. A drag shows what the edit rules make of a drop there. */
export function useSceneGestures(
  scene: SceneSnapshot,
  dragPositions: DragPositions,
  handlers: SceneGestureHandlers,
): SceneGestures {
  const haptics = useHaptics();
  const dragState = useRef<DragState | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [sinkDragProject, setSinkDragProject] = useState<Project | null>(null);
  const [dragCount, setDragCount] = useState(0);

  // The dragged positions hold until the dropped project is committed, so nothing jumps back.
  // The layers' new positions are queued for the UI thread, so the reset has to queue behind them.
  useEffect(() => {
    scheduleOnUI(() => dragPositions.set({}));
  }, [dragCount, dragPositions]);

  const handleTap = useStableCallback(({ x, y }: { x: number; y: number }) =>
    handlers.onSelectItem(findTouchedLayer(scene, x, y)?.target.itemId ?? null),
  );

  const handleBegin = useStableCallback(({ x, y }: { x: number; y: number }) => {
    dragState.current = createDragState(scene, x, y);
  });

  const handleUpdate = useStableCallback(({ x }: { x: number }) => {
    if (!dragState.current) {
      return;
    }
    const { itemId, track, startX, mmPerPoint } = dragState.current;
    const valueMm = getDraggedValue(track, (x - startX) * mmPerPoint, SNAP_DISTANCE * mmPerPoint);
    if (valueMm === dragState.current.valueMm) {
      return;
    }
    dragState.current.valueMm = valueMm;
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
    if (!dragState.current) {
      return;
    }
    const { itemId, track, valueMm } = dragState.current;
    dragState.current = null;
    if (!canceled && valueMm !== track.startMm) {
      handlers.onDrop(itemId, valueMm);
    }
    setIsDragging(false);
    setSinkDragProject(null);
    setDragCount(count => count + 1);
  });

  const touchHandlers = useMemo(
    () => ({
      onTap: handleTap,
      onPanBegin: handleBegin,
      onPanUpdate: handleUpdate,
      onPanEnd: handleEnd,
    }),
    [handleTap, handleBegin, handleUpdate, handleEnd],
  );
  return { touchHandlers, isDragging, sinkDragProject };
}
