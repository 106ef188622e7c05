import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MOTION_DURATION_MS, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Drops the padding that the row has inside a `ListSection`. */
  flush?: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const THUMB_INSET = 2;

/** A setting whose whole row toggles it. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  flush,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, !flush && styles.paddedRow]}
    >
      {icon && <Icon icon={icon} tone="accent" />}
      <View style={styles.texts}>
        <Text variant={flush ? 'bodyStrong' : 'body'}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  paddedRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
