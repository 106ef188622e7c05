import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { createThemedStyles, radii, shadows, sizes, type Tone } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted' | 'floating';
  tone?: Tone;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  iconSize = 22,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.surfaceFloating, boxShadow: shadows.floating },
}));
