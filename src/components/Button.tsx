import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing, type Tone } from './theme';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'onDanger',
  text: 'accent',
  dangerText: 'danger',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONE_BY_VARIANT;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** For a label that needs its context: "Retry" becomes "Retry the send to Ann". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = TONE_BY_VARIANT[variant];
  const isPlain = variant === 'text' || variant === 'dangerText';
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      disabledStyle={loading ? null : undefined}
      onPress={() => onPress()}
      style={[styles.button, isPlain ? styles.plain : [styles[size], styles[variant]], style]}
    >
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={isPlain ? 16 : 19} />
      )}
      <Text
        variant={isPlain && size === 'compact' ? 'captionStrong' : 'bodyStrong'}
        tone={tone}
        align="center"
        style={[styles.label, !isPlain && styles.filledLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: 14, borderRadius: radii.button },
  compact: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  plain: { gap: 6 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
  filledLabel: { fontSize: 16 },
}));
