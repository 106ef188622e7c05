import type Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useToneColor, type Tone } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = typeof Check;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  /** Fills the outline, as for a favourite's heart. */
  filled?: boolean;
  strokeWidth?: number;
}

export const Icon = memo(function ThemedIcon({
  icon: Glyph,
  size = 20,
  tone = 'primary',
  filled = false,
  strokeWidth = 1.9,
}: IconProps) {
  const color = useToneColor(tone);
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      strokeWidth={strokeWidth}
      style={styles.glyph}
    />
  );
});

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
