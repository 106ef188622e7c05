import { useRef, type ReactElement } from 'react';
import {
  PixelRatio,
  Pressable,
  StyleSheet,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { StepButton, type StepHandler } from './StepButton';
import { Text } from './Text';
import { fonts, sizes } from './theme';

const FONT_SIZE = 17;
const MAX_FONT_SCALE = 1.4;
const DIGIT_WIDTH_EM = 0.66;
const PUNCTUATION_WIDTH_EM = 0.36;
const CARET_WIDTH = 3;

interface StepperInputProps extends Pick<
  InputProps,
  | 'value'
  | 'onChangeText'
  | 'onFocus'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'inputMode'
  | 'accessibilityHint'
> {
  label: string;
  suffix?: string;
  isFocused: boolean;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: StepHandler;
  style?: StyleProp<ViewStyle>;
}

/** An input does not size itself to its text, and the number must stay centred with its unit. */
function estimateInputWidth(text: string): number {
  const digitCount = text.replace(/[ /.,]/g, '').length;
  const widthEm =
    Math.max(1, digitCount) * DIGIT_WIDTH_EM + (text.length - digitCount) * PUNCTUATION_WIDTH_EM;
  return widthEm * FONT_SIZE * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE) + CARET_WIDTH;
}

/** A typed number between a minus and a plus button. */
export function StepperInput({
  label,
  suffix,
  isFocused,
  canDecrease,
  canIncrease,
  onStep,
  style,
  ...inputProps
}: StepperInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <FieldFrame isFocused={isFocused} style={style}>
      <StepButton direction={-1} fieldLabel={label} disabled={!canDecrease} onStep={onStep} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.value}
      >
        <Input
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          returnKeyType="done"
          selectTextOnFocus
          maxLength={16}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { width: estimateInputWidth(inputProps.value) }]}
        />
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
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    maxWidth: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  input: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    fontFamily: fonts.semibold,
    fontSize: FONT_SIZE,
    textAlign: 'center',
  },
  suffix: { paddingTop: 3 },
});
