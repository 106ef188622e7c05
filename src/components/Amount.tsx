import type { ReactNode } from 'react';
import { clampToRange } from '../domain/range';
import { Text, type TextProps } from './Text';
import { typography } from './theme';

const FONT_SCALE_RANGE = { min: 1, max: 1.4 };

interface AmountProps extends Pick<TextProps, 'align' | 'style'> {
  children: string;
  variant: 'total' | 'title';
  /** The number of characters that fit at the variant's size. */
  fittingLength: number;
}

/** A prominent sum of money. It shrinks, because a wrapped or truncated sum is easily misread. */
export function Amount({ fittingLength, style, ...textProps }: AmountProps): ReactNode {
  const fittingScale = fittingLength / textProps.children.length;
  const fontSize = Math.floor(typography[textProps.variant].fontSize * Math.min(1, fittingScale));
  return (
    <Text
      {...textProps}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={clampToRange(fittingScale, FONT_SCALE_RANGE)}
      // With a fixed line height, iOS falls to 4 pt when rounding leaves the frame slightly too low.
      style={[{ fontSize, lineHeight: undefined }, style]}
    />
  );
}
