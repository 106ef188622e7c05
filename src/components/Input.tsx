import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useMaxFontScale } from './fontScale';
import { createThemedStyles, fonts, useTheme } from './theme';

export interface InputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** The themed text input inside every field. The field draws its frame and its focus ring. */
export function Input({
  value,
  onChangeText,
  onFocus,
  onBlur,
  selectTextOnFocus,
  style,
  ...inputProps
}: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = useMaxFontScale();

  // In an overlay, `value` arrives one commit after the keystroke. Rendering the stale value in
  // between would make the native input revert its text and lose the caret position.
  const [pendingText, setPendingText] = useState<string | null>(null);
  // Elsewhere it arrives with the keystroke, and clearing during the render saves a second commit.
  if (pendingText === value) {
    setPendingText(null);
  }
  useLayoutEffect(() => {
    if (pendingText !== null) {
      setPendingText(null);
    }
  }, [pendingText]);

  // While the prop is set, Android selects all at the next layout, which a typed digit can cause.
  const [isFocused, setIsFocused] = useState(false);
  const isSelectionPending = selectTextOnFocus && !isFocused;

  return (
    <TextInput
      value={pendingText ?? value}
      onChangeText={text => {
        setPendingText(text);
        onChangeText(text);
      }}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      selectTextOnFocus={isSelectionPending}
      // iOS applies `selectTextOnFocus` to a tap, and not to `autoFocus`.
      selection={
        isSelectionPending && inputProps.autoFocus ? { start: 0, end: value.length } : undefined
      }
      placeholderTextColor={colors.textSecondary}
      // Android paints the selection in this exact colour, which would hide the text if opaque.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}4D` : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));
