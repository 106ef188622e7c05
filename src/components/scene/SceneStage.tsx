import { useMemo, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { CollectionRecords } from '../../domain/collection';
import type { DisplayUnit } from '../../domain/length';
import type { Project } from '../../domain/project';
import {
  buildSceneLayers,
  chooseTargetDetail,
  cropLayer,
  describeItem,
  getDraggedValue,
  getDragTrack,
  getFocusCamera,
  hasTarget,
  type SceneFocus,
  type Viewport,
} from '../../domain/scene';
import { useStableCallback } from '../useStableCallback';
import { AdjustableTargets } from './AdjustableTargets';
import { CameraSurface } from './CameraSurface';
import { SceneDimensions } from './SceneDimensions';
import { SceneLayerView } from './SceneLayerView';
import { SelectionFrame } from './SelectionFrame';
import { useCameraMotion } from './useCameraMotion';
import { useSceneGestures } from './useSceneGestures';
import { useStableValue } from './useStableValue';

const SCREEN_READER_STEP_MM = 25;

export interface SceneContentProps {
  project: Project;
  collection: CollectionRecords;
  displayUnit: DisplayUnit;
  focus: SceneFocus;
  /** Whether a wide button floats over the bottom of the scene, where the length is labelled. */
  isBottomCovered?: boolean;
  selectedItemId: string | null;
  onSelectItem(itemId: string | null): void;
  onMoveItem(itemId: string, xMm: number): void;
  onRemoveItem(itemId: string): void;
  onMoveSinks(leftOffsetMm: number): void;
}

export function SceneStage(props: SceneContentProps & { viewport: Viewport }): ReactNode {
  const { project, collection, displayUnit, focus, selectedItemId, viewport } = props;
  const camera = useStableValue(getFocusCamera(project, focus, viewport));
  const {
    cameraStyle,
    coveredView: view,
    rasterScale,
    isMoving,
  } = useCameraMotion(camera, viewport);
  const layers = useStableValue(
    useMemo(
      () => buildSceneLayers(project, collection, view).map(layer => cropLayer(layer, view)),
      [project, collection, view],
    ),
  );
  const targetDetail = chooseTargetDetail(layers);
  const dragPositions = useSharedValue<Record<string, number>>({});

  const moveTarget = (itemId: string | null, valueMm: number): void =>
    itemId === null ? props.onMoveSinks(valueMm) : props.onMoveItem(itemId, valueMm);

  const { touchHandlers, isDragging, sinkDragProject } = useSceneGestures(
    { project, collection, layers, camera, view },
    dragPositions,
    {
      onSelectItem: props.onSelectItem,

      onDrop: moveTarget,
    },
  );

  const handleAction = useStableCallback((itemId: string | null, actionName: string) => {
    const track = getDragTrack(project, collection, itemId);
    if (actionName === 'activate') {
      props.onSelectItem(itemId);
    } else if (actionName === 'remove' && itemId !== null) {
      props.onRemoveItem(itemId);
    } else if (track) {
      const distanceMm =
        actionName === 'increment' ? SCREEN_READER_STEP_MM : -SCREEN_READER_STEP_MM;
      moveTarget(itemId, getDraggedValue(track, distanceMm, SCREEN_READER_STEP_MM / 2));
    }
  });

  const selectedItem = project.placedItems.find(item => item.id === selectedItemId);
  const selectedLayer =
    selectedItem && layers.filter(hasTarget).find(layer => layer.target.itemId === selectedItem.id);

  return (
    <>
      <CameraSurface
        touchHandlers={touchHandlers}
        camera={camera}
        cameraStyle={cameraStyle}
        layers={layers.map(layer => (
          <SceneLayerView
            key={layer.key}
            layer={layer}
            detail={hasTarget(layer) ? targetDetail : 'full'}
            rasterScale={rasterScale}
            dragPositions={dragPositions}
          />
        ))}
        targets={
          <AdjustableTargets
            project={project}
            layers={layers}
            camera={camera}
            displayUnit={displayUnit}
            onAction={handleAction}
          />
        }
        dimensions={
          <SceneDimensions
            project={sinkDragProject ?? project}
            collection={collection}
            displayUnit={displayUnit}
            focus={sinkDragProject && focus !== 'overview' ? 'sink' : focus}
            isBottomCovered={props.isBottomCovered}
            camera={camera}
            viewport={viewport}
          />
        }
      />
      {selectedLayer && !isMoving && (
        <SelectionFrame
          key={selectedLayer.key}
          layer={selectedLayer}
          name={describeItem(selectedItem)}
          camera={camera}
          viewport={viewport}
          dragPositions={dragPositions}
          isDragging={isDragging}
          onRemove={() => props.onRemoveItem(selectedItem.id)}
        />
      )}
    </>
  );
}
