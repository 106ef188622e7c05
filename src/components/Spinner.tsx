import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useToneColor, type Tone } from './theme';

interface SpinnerProps {
  /** Without a label, the spinner is decorative and screen readers skip it. */
  label?: string;
  size?: 'small' | 'large';
  tone?: Tone;
  /** Takes all free space, with the spinner at its centre. */
  fill?: boolean;
}

export function Spinner({ label, size, tone = 'accent', fill }: SpinnerProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={color}
      style={fill && styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
