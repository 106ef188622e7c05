import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getBottom, getRight, padBox } from '../../domain/boxes';
import { clampToRange } from '../../domain/range';
import {
  getParallaxScale,
  mapBoxToViewport,
  moveBoxWithLayer,
  type Camera,
  type TargetLayer,
  type Viewport,
} from '../../domain/scene';
import { IconButton } from '../IconButton';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import type { DragPositions } from './LayerMover';

const OUTLINE_GAP = 5;
/** The screen's own button is in the bottom right corner. */
const CORNER_BUTTON_SPACE = 64;

interface SelectionFrameProps {
  layer: TargetLayer;
  name: string;
  camera: Camera;
  viewport: Viewport;
  dragPositions: DragPositions;
  isDragging: boolean;
  onRemove(): void;
}

export function SelectionFrame({
  layer,
  name,
  camera,
  viewport,
  dragPositions,
  isDragging,
  onRemove,
}: SelectionFrameProps): ReactNode {
  const styles = useStyles();
  const { key, xMm, target } = layer;
  const frame = padBox(
    mapBoxToViewport(moveBoxWithLayer(target.frame, layer), camera),
    OUTLINE_GAP,
  );
  const pointsPerMm = camera.scale * getParallaxScale(layer, target.frame);
  // The whole position is animated, so that a drop changes no layout and cannot show a stale frame.
  const outlineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dragPositions.get()[key] ?? xMm) * pointsPerMm }],
  }));
  const outline = {
    left: frame.x - xMm * pointsPerMm,
    top: frame.y,
    width: frame.width,
    height: frame.height,
  };
  const size = sizes.touchTarget;
  const isInView =
    getRight(frame) > 0 &&
    frame.x < viewport.width &&
    getBottom(frame) > 0 &&
    frame.y < viewport.height;
  const buttonPosition = {
    left: clampToRange(getRight(frame) - size / 4, {
      min: spacing.sm,
      max: viewport.width - size - spacing.sm,
    }),
    top: clampToRange(frame.y - size * 0.6, {
      min: viewport.topInset + spacing.sm,
      max: viewport.height - viewport.bottomInset - CORNER_BUTTON_SPACE - size,
    }),
  };
  return (
    <>
      <Animated.View style={[styles.outline, outline, outlineStyle]} />
      {isInView && !isDragging && (
        <View style={[styles.button, buttonPosition]}>
          <IconButton
            icon={Trash}
            label={`Remove ${name}`}
            variant="floating"
            tone="danger"
            iconSize={20}
            onPress={onRemove}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.field,
    boxShadow: `0 0 0 1.5px ${colors.onAccent}`,
  },
  button: { position: 'absolute' },
}));
