import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useToneColor, type Tone } from './theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for columns of numbers. */
  tabular?: boolean;
}

/** Display sizes are large already, and tab labels have no room to grow. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  total: 1.4,
  title: 1.5,
  tabLabel: 1.3,
};

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[styles[variant], { color, textAlign: align }, tabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
