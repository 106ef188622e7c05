import { useEffect, useMemo, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { roundBoxOut, uniteBoxes } from '../../domain/boxes';
import { getCameraView, type Camera, type Viewport } from '../../domain/scene';
import type { ViewBox } from '../../domain/svg';
import { MOTION_DURATION_MS } from '../theme';

// `withTiming` jumps to the end when the system's Reduce Motion is on.
const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.inOut(Easing.quad) };

interface CameraMotion {
  cameraStyle: AnimatedStyle<ViewStyle>;
  /** All that the camera shows until it is at rest. */
  coveredView: ViewBox;
  /** The scale at which `coveredView` fits the viewport: the camera's own, once it is at rest. */
  rasterScale: number;
  isMoving: boolean;
}

/** Animates to `camera`, which like `viewport` must keep its identity while it is unchanged. */
export function useCameraMotion(camera: Camera, viewport: Viewport): CameraMotion {
  const targetView = useMemo(() => getCameraView(camera, viewport), [camera, viewport]);
  const [traversedView, setTraversedView] = useState(targetView);
  const lastTargetView = useRef(targetView);
  const shownCamera = useSharedValue({ ...camera });

  useEffect(() => {
    if (lastTargetView.current === targetView) {
      return;
    }
    lastTargetView.current = targetView;
    setTraversedView(view => uniteBoxes([view, targetView]));
    const handleRest = (): void => setTraversedView(targetView);
    shownCamera.set(
      withTiming({ ...camera }, TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(handleRest);
        }
      }),
    );
  }, [camera, targetView, shownCamera]);

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = shownCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return useMemo(() => {
    const view = uniteBoxes([traversedView, targetView]);
    return {
      cameraStyle,
      coveredView: roundBoxOut(view, 1),
      rasterScale: Math.min(viewport.width / view.width, viewport.height / view.height),
      isMoving: traversedView !== targetView,
    };
  }, [cameraStyle, traversedView, targetView, viewport]);
}
