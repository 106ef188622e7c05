import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, sizes } from './theme';

interface FieldFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The filled box around an input, with its focus and error ring. */
export function FieldFrame({
  isFocused,
  isInvalid,
  style,
  ...viewProps
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { backgroundColor: colors.surface, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  invalid: { boxShadow: `inset 0 0 0 2px ${colors.danger}` },
}));
