import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Camera } from '../../domain/scene';
import { createSlot } from '../createSlot';
import { sceneStyles } from './sceneStyles';

/** iOS starts its swipe-back within this distance of the screen's left edge. */
const SWIPE_BACK_WIDTH = 28;
const DRAG_THRESHOLD = 5;

const LayersSlot = createSlot();
const DimensionsSlot = createSlot();
const TargetsSlot = createSlot();

export interface TouchHandlers {
  onTap(event: { x: number; y: number }): void;
  onPanBegin(event: { x: number; y: number }): void;
  onPanUpdate(event: { x: number }): void;
  onPanEnd(event: { canceled: boolean }): void;
}

interface SurfaceProps {
  touchHandlers: TouchHandlers;
  camera: Camera;
  cameraStyle: ComponentProps<typeof Animated.View>['style'];
}

const Surface = memo(function GestureSurface({ touchHandlers, camera, cameraStyle }: SurfaceProps) {
  // The handlers call the domain's rules, which are not worklets.
  const pan = usePanGesture({
    testID: 'scene-pan',
    runOnJS: true,
    maxPointers: 1,
    hitSlop: { left: -SWIPE_BACK_WIDTH },
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: touchHandlers.onPanBegin,
    onUpdate: touchHandlers.onPanUpdate,
    onDeactivate: touchHandlers.onPanEnd,
  });
  const tap = useTapGesture({
    testID: 'scene-tap',
    runOnJS: true,
    onActivate: touchHandlers.onTap,
  });
  const gesture = useCompetingGestures(pan, tap);
  // Undoing the camera lets the dimensions be laid out in points and still travel with the scene.
  const transform = [
    { scale: 1 / camera.scale },
    { translateX: -camera.x },
    { translateY: -camera.y },
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View aria-hidden style={[sceneStyles.plane, cameraStyle]}>
          <LayersSlot.Outlet />
          <View style={[sceneStyles.plane, { transform }]}>
            <DimensionsSlot.Outlet />
          </View>
        </Animated.View>
        <TargetsSlot.Outlet />
      </View>
    </GestureDetector>
  );
});

interface CameraSurfaceProps extends SurfaceProps {
  /** In scene coordinates. */
  layers: ReactNode;
  /** In points, as `camera` shows them. */
  dimensions: ReactNode;
  /** In points, and not moved by the camera. */
  targets: ReactNode;
}

/** Shows the layers and the dimensions through the camera, and receives the scene's gestures. */
export function CameraSurface({
  layers,
  dimensions,
  targets,
  ...surfaceProps
}: CameraSurfaceProps): ReactNode {
  return (
    <LayersSlot.Provider value={layers}>
      <DimensionsSlot.Provider value={dimensions}>
        <TargetsSlot.Provider value={targets}>
          <Surface {...surfaceProps} />
        </TargetsSlot.Provider>
      </DimensionsSlot.Provider>
    </LayersSlot.Provider>
  );
}
