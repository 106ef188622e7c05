import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useImageUri } from './ImageUriProvider';
import { createThemedStyles, radii } from './theme';

export interface SwatchProps {
  imageReference?: string | null;
  /** Shows while the image loads, and alone when there is none. */
  colorHex?: string;
  /** Without a size, the swatch is a square as wide as its parent. */
  size?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Swatch({
  imageReference,
  colorHex,
  size,
  radius = radii.field,
  style,
}: SwatchProps): ReactNode {
  const styles = useStyles();
  const resolveImageUri = useImageUri();
  const appearance = {
    width: size ?? '100%',
    borderRadius: radius,
    backgroundColor: colorHex,
  } as const;
  return (
    <View aria-hidden style={[styles.swatch, appearance, style]}>
      {!!imageReference && (
        <Image
          source={{ uri: resolveImageUri(imageReference) }}
          resizeMode="cover"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius: radius }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: { aspectRatio: 1, overflow: 'hidden' },
  // Translucent, so that it sets off white and black stone alike.
  outline: { borderWidth: 1, borderColor: `${colors.textPrimary}1A` },
}));
