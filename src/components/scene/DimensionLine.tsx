import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Camera, SceneDimension } from '../../domain/scene';
import { Text } from '../Text';
import { createThemedStyles, radii, spacing } from '../theme';

const HEIGHT = 24;
const DOT_SIZE = 6;
const LABEL_AREA_WIDTH = 160;
/** The line lies on the picture, which is the same in both themes. */
const LINE_COLOR = '#FFFFFF';
const LINE_OUTLINE = '0 0 0 0.5px rgba(29, 27, 24, 0.3)';

interface DimensionLineProps {
  dimension: SceneDimension;
  camera: Camera;
  label: string;
  /** Keeps the label of a short line inside the scene. */
  labelShift?: number;
}

const LineWithDots = memo(function DimensionLineWithDots() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.line} />
      <View style={[styles.dot, styles.startDot]} />
      <View style={[styles.dot, styles.endDot]} />
    </>
  );
});

export function DimensionLine({
  dimension,
  camera,
  label,
  labelShift = 0,
}: DimensionLineProps): ReactNode {
  const styles = useStyles();
  const frame = {
    left: dimension.left * camera.scale + camera.x,
    top: dimension.y * camera.scale + camera.y + spacing.xs,
    width: (dimension.right - dimension.left) * camera.scale,
  };
  return (
    <View style={[styles.dimension, frame]}>
      <LineWithDots />
      <View style={[styles.labelArea, { left: labelShift }]}>
        <Text
          variant="captionStrong"
          tone="onAccent"
          tabular
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimension: {
    position: 'absolute',
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: HEIGHT / 2 - 0.75,
    height: 1.5,
    backgroundColor: LINE_COLOR,
    boxShadow: LINE_OUTLINE,
  },
  dot: {
    position: 'absolute',
    top: (HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: LINE_COLOR,
    boxShadow: LINE_OUTLINE,
  },
  startDot: { left: -DOT_SIZE / 2 },
  endDot: { right: -DOT_SIZE / 2 },
  labelArea: { width: LABEL_AREA_WIDTH, alignItems: 'center' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
}));
