import type { ReactNode } from 'react';
import type { Shade } from '../domain/collection';
import { Swatch, type SwatchProps } from './Swatch';

interface ShadeSwatchProps extends Pick<SwatchProps, 'size' | 'radius' | 'style'> {
  shade: Shade;
}

export function ShadeSwatch({ shade, ...swatchProps }: ShadeSwatchProps): ReactNode {
  return <Swatch {...swatchProps} imageReference={shade.swatchUrl} colorHex={shade.colorHex} />;
}
