import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { preventBreaksInLengths } from '../domain/length';
import { useMaxFontScale } from './fontScale';
import { typography, useToneColor, type Tone } from './theme';

type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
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
  children,
  ...textProps
}: TextProps): ReactNode {
  const color = useToneColor(tone);
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE[variant] ?? Infinity, maxFontScale)}
      style={[styles[variant], { color, textAlign: align }, tabular && styles.tabular, style]}
      {...textProps}
    >
      {typeof children === 'string' ? preventBreaksInLengths(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
