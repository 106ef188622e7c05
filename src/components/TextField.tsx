import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { InlineMessage } from './InlineMessage';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { useFieldFocus } from './useFieldFocus';

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Chooses the keyboard, capitalization and autofill. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  error?: string;
  hint?: string;
  /** Shows "42 / 500". Longer text is not cut off: the form's schema reports it. */
  counterLimit?: number;
  prefix?: string;
  suffix?: string;
  /** Shown under the input while it is focused. */
  focusAccessory?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  kind = 'text',
  error,
  hint,
  counterLimit,
  prefix,
  suffix,
  focusAccessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { fieldRef, isFocused, setFocused } = useFieldFocus();
  const characterCount = [...inputProps.value].length;
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="captionStrong" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {counterLimit !== undefined && (
          <Text variant="caption" tone={characterCount > counterLimit ? 'danger' : 'secondary'}>
            {characterCount} / {counterLimit}
          </Text>
        )}
      </View>
      <FieldFrame isFocused={isFocused} isInvalid={!!error} style={styles.frame}>
        {!!prefix && <Text tone="secondary">{prefix}</Text>}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {!!suffix && <Text tone="secondary">{suffix}</Text>}
      </FieldFrame>
      {isFocused && focusAccessory}
      <InlineMessage message={error} tone="danger" />
      {!error && !!hint && (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  frame: { gap: spacing.sm, paddingHorizontal: 14 },
  input: { flex: 1, minHeight: sizes.field },
  multilineInput: {
    minHeight: 96,
    maxHeight: 160,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  hint: { paddingHorizontal: spacing.xs },
});
