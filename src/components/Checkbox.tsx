import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange?: (checked: boolean) => void;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
  'aria-label': accessibleLabel = label,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange?.(!checked)}
      style={styles.target}
    >
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon icon={Check} tone="onAccent" size={16} strokeWidth={2.6} />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
