import { memo, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import {
  Keyboard,
  PixelRatio,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { createSlot } from './createSlot';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { StepButton, type StepHandler } from './StepButton';
import { Text } from './Text';
import { fonts, sizes } from './theme';

const FONT_SIZE = 17;
const LONG_TEXT_FONT_SIZE = 15;
const LONG_TEXT_LENGTH = 7;
const MAX_FONT_SCALE = 1.4;
const WIDE_CHARACTER_WIDTH_EM = 0.66;
const NARROW_CHARACTER_WIDTH_EM = 0.4;
const CARET_WIDTH = 4;

type NumberInputProps = Pick<
  InputProps,
  | 'value'
  | 'onChangeText'
  | 'onFocus'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'inputMode'
  | 'accessibilityHint'
>;

interface StepperFrameProps {
  label: string;
  suffix?: string;
  isFocused: boolean;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: StepHandler;
  style?: StyleProp<ViewStyle>;
}

/** An input does not size itself to its text, and the number must stay centred with its unit. */
function calculateInputSize(text: string): { width: number; fontSize: number } {
  const fontSize = text.length < LONG_TEXT_LENGTH ? FONT_SIZE : LONG_TEXT_FONT_SIZE;
  const wideCharacterCount = text.replace(/[1 /.,]/g, '').length;
  const widthEm =
    wideCharacterCount * WIDE_CHARACTER_WIDTH_EM +
    (text.length - wideCharacterCount) * NARROW_CHARACTER_WIDTH_EM;
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return { fontSize, width: widthEm * fontSize * fontScale + CARET_WIDTH };
}

const InputSlot = createSlot();

const StepperFrame = memo(function StepperInputFrame({
  label,
  suffix,
  isFocused,
  canDecrease,
  canIncrease,
  onStep,
  style,
  inputRef,
}: StepperFrameProps & { inputRef: RefObject<TextInput | null> }) {
  return (
    <FieldFrame isFocused={isFocused} style={style}>
      <StepButton direction={-1} fieldLabel={label} disabled={!canDecrease} onStep={onStep} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.value}
      >
        <InputSlot.Outlet />
        {!!suffix && (
          <Text
            aria-hidden
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.suffix}
          >
            {suffix}
          </Text>
        )}
      </Pressable>
      <StepButton direction={1} fieldLabel={label} disabled={!canIncrease} onStep={onStep} />
    </FieldFrame>
  );
});

/** A typed number between a minus and a plus button. A new number renders only the input. */
export function StepperInput({
  label,
  suffix,
  isFocused,
  canDecrease,
  canIncrease,
  onStep,
  style,
  ...inputProps
}: StepperFrameProps & NumberInputProps): ReactNode {
  const frameProps = { label, suffix, isFocused, canDecrease, canIncrease, onStep, style };
  const inputRef = useRef<TextInput>(null);

  // Android's back button hides the keyboard without a blur, which is what commits the typed text.
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isFocused]);

  const input = (
    <Input
      {...inputProps}
      ref={inputRef}
      aria-label={label}
      returnKeyType="done"
      selectTextOnFocus
      maxLength={16}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, calculateInputSize(inputProps.value)]}
    />
  );
  return (
    <InputSlot.Provider value={input}>
      <StepperFrame {...frameProps} inputRef={inputRef} />
    </InputSlot.Provider>
  );
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  input: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    fontFamily: fonts.semibold,
    textAlign: 'center',
  },
  suffix: { paddingTop: 3 },
});
