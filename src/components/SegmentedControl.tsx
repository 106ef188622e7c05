import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from './fontScale';
import { Text } from './Text';
import { createThemedStyles, radii, shadows, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const hasEqualHalves = !useIsLargeText() && options.length === 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.target, hasEqualHalves && styles.halfTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="bodyStrong"
                tone={isSelected ? 'primary' : 'secondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: TRACK_INSET,
  },
  halfTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field - TRACK_INSET,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
  label: { fontSize: 14 },
}));
