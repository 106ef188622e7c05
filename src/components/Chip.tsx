import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice among several. Without it, the chip is an action. */
  selected?: boolean;
  icon?: IconComponent;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  disabled,
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'inverse' : 'primary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={accessibleLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="bodyMedium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flexShrink: 1, fontSize: 14 },
}));
