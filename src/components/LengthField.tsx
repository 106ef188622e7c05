import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatLengthRange, replaceInchFraction } from '../domain/length';
import { useIsLargeText } from './fontScale';
import { FractionKeys } from './FractionKeys';
import { InlineMessage } from './InlineMessage';
import { StepperInput } from './StepperInput';
import { Text } from './Text';
import { spacing } from './theme';
import { useFieldFocus } from './useFieldFocus';
import { useLengthEditor, type LengthEditorOptions } from './useLengthEditor';

type LengthFieldLayout = 'row' | 'stacked';

interface LengthFieldProps extends LengthEditorOptions {
  layout?: LengthFieldLayout;
  /** Under the label in the `row` layout, where it defaults to the range. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

const FieldLabel = memo(function LengthFieldLabel({
  label,
  hint,
  layout,
}: {
  label: string;
  hint: string;
  layout: LengthFieldLayout;
}) {
  if (layout === 'stacked') {
    return (
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    );
  }
  return (
    <View style={styles.rowLabel}>
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    </View>
  );
});

export const LengthField = memo(function SteppedLengthField({
  label,
  layout = 'row',
  hint,
  style,
  ...editorOptions
}: LengthFieldProps) {
  const { valueMm, minMm, maxMm, unit } = editorOptions;
  const editor = useLengthEditor({ label, ...editorOptions });
  const { fieldRef, isFocused, setFocused } = useFieldFocus();
  const isRow = !useIsLargeText() && layout === 'row';
  const rangeText = formatLengthRange(minMm, maxMm, unit);
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      <View style={isRow ? styles.row : styles.stacked}>
        <FieldLabel label={label} hint={hint ?? rangeText} layout={layout} />
        <StepperInput
          label={label}
          accessibilityHint={rangeText}
          value={editor.text}
          suffix={unit}
          inputMode={unit === 'in' ? 'decimal' : 'numeric'}
          isFocused={isFocused}
          canDecrease={valueMm > minMm}
          canIncrease={valueMm < maxMm}
          onStep={editor.applyStep}
          onChangeText={editor.changeText}
          onSubmitEditing={editor.commitText}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            editor.commitText();
          }}
          style={isRow && styles.rowInput}
        />
      </View>
      {isFocused && unit === 'in' && (
        <FractionKeys
          onSelect={fraction => editor.changeText(replaceInchFraction(editor.text, fraction))}
        />
      )}
      {!!editor.correctionMessage && <InlineMessage message={editor.correctionMessage} />}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { gap: spacing.xs },
  rowLabel: { flexGrow: 1, flexShrink: 1 },
  rowInput: { width: 196 },
});
