import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampToRange } from '../domain/range';
import { InlineMessage } from './InlineMessage';
import type { StepHandler } from './StepButton';
import { StepperInput } from './StepperInput';
import { spacing } from './theme';
import { useFieldFocus } from './useFieldFocus';
import { useStableCallback } from './useStableCallback';

interface QuantityStepperProps {
  /** Read by screen readers; the surrounding row shows the visible label. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

interface TypingRun {
  text: string;
  initialValue: number;
  appliedValue: number;
}

function parseInteger(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

/** A whole number, typed or stepped, by the same rules as `LengthField`. */
export function QuantityStepper({
  label,
  value,
  min,
  max,
  onChange,
}: QuantityStepperProps): ReactNode {
  const { fieldRef, isFocused, setFocused } = useFieldFocus();
  const [typingRun, setTypingRun] = useState<TypingRun | null>(null);
  const [message, setMessage] = useState<string | null>(null);

  function clampQuantity(quantity: number): number {
    return clampToRange(quantity, { min, max });
  }

  function applyQuantity(quantity: number): void {
    if (quantity !== value) {
      onChange(quantity);
    }
  }

  function changeText(text: string): void {
    const quantity = parseInteger(text);
    const appliedValue =
      quantity !== null && quantity === clampQuantity(quantity) ? quantity : value;
    setTypingRun({ text, initialValue: typingRun?.initialValue ?? value, appliedValue });
    setMessage(null);
    applyQuantity(appliedValue);
  }

  // A change from elsewhere, such as a preset, replaces the typed text.
  useEffect(() => setTypingRun(run => (run?.appliedValue === value ? run : null)), [value]);

  const commitText = useStableCallback(() => {
    if (!typingRun) {
      return;
    }
    setTypingRun(null);
    const quantity = parseInteger(typingRun.text);
    const correctedQuantity = clampQuantity(quantity ?? typingRun.initialValue);
    if (correctedQuantity !== quantity) {
      setMessage(`Enter a whole number from ${min} to ${max}.`);
      applyQuantity(correctedQuantity);
    }
  });
  useEffect(() => commitText, [commitText]);

  const applyStep = useStableCallback<Parameters<StepHandler>, void>(({ direction, stepCount }) => {
    setTypingRun(null);
    setMessage(null);
    applyQuantity(clampQuantity(value + direction * stepCount));
  });

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <StepperInput
        label={label}
        value={typingRun?.text ?? String(value)}
        inputMode="numeric"
        isFocused={isFocused}
        canDecrease={value > min}
        canIncrease={value < max}
        onStep={applyStep}
        onChangeText={changeText}
        onSubmitEditing={commitText}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          commitText();
        }}
      />
      <InlineMessage message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { width: 140, gap: spacing.xs } });
