import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SvgPicture } from '../../domain/svg';
import { IconButton } from '../IconButton';
import { SvgPictureView } from '../SvgPictureView';
import { spacing } from '../theme';
import { applyPan, applyScale, getVisibleBox, INITIAL_ZOOM, SCALE_RANGE } from './zoom';

interface ZoomablePictureProps {
  picture: SvgPicture;
  label: string;
  width: number;
  height: number;
  /** Inside a scroll view, a drag scrolls and the buttons are hidden until the user zooms in. */
  isInScrollView?: boolean;
}

const BUTTON_SCALE_FACTOR = 1.6;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Zooms by changing the view box on the JavaScript thread. A transform on the UI thread would
 * enlarge the bitmap into which Android draws an `Svg`, and blur the numbers.
 */
export function ZoomablePicture({
  picture,
  label,
  width,
  height,
  isInScrollView = false,
}: ZoomablePictureProps): ReactNode {
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const frame = { picture: picture.viewBox, viewport: { width, height } };
  const isZoomed = zoom.scale > SCALE_RANGE.min;
  const hasControls = isZoomed || !isInScrollView;
  const scalePicture = (factor: number, focus = { x: width / 2, y: height / 2 }): void =>
    setZoom(current => applyScale(current, frame, factor, focus));

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      scalePicture(scaleChange, { x: focalX, y: focalY }),
  });
  const pan = usePanGesture({
    runOnJS: true,
    enabled: hasControls,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setZoom(current => applyPan(current, frame, changeX, changeY)),
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: spacing.screen,
    // A factor of 0 is clamped to the smallest scale.
    onActivate: ({ x, y }) => scalePicture(isZoomed ? 0 : DOUBLE_TAP_SCALE, { x, y }),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <View style={{ width, height }}>
      <GestureDetector gesture={gesture} touchAction={hasControls ? 'none' : 'pan-y'}>
        <View collapsable={false}>
          <SvgPictureView
            picture={{ viewBox: getVisibleBox(zoom, frame), nodes: picture.nodes }}
            width={width}
            height={height}
            label={label}
          />
        </View>
      </GestureDetector>
      {hasControls && (
        <View style={styles.buttons}>
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            variant="floating"
            disabled={!isZoomed}
            onPress={() => scalePicture(1 / BUTTON_SCALE_FACTOR)}
          />
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            variant="floating"
            disabled={zoom.scale >= SCALE_RANGE.max}
            onPress={() => scalePicture(BUTTON_SCALE_FACTOR)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
