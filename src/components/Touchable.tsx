import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while disabled. */
  disabledStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
