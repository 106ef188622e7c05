import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Svg } from 'react-native-svg';
import { formatViewBox, type SvgPicture } from '../domain/svg';
import { SvgTree } from './SvgTree';

interface SvgPictureViewProps {
  picture: SvgPicture;
  width?: DimensionValue;
  /** Without a height, the view keeps the picture's aspect ratio. */
  height?: DimensionValue;
  fit?: 'contain' | 'cover';
  /** Without a label, the picture is decorative and screen readers skip it. */
  label?: string;
}

export function SvgPictureView({
  picture: { viewBox, nodes },
  width = '100%',
  height,
  fit = 'contain',
  label,
}: SvgPictureViewProps): ReactNode {
  const size = height ? { width, height } : { width, aspectRatio: viewBox.width / viewBox.height };
  return (
    <View role="img" accessible={!!label} aria-label={label} aria-hidden={!label} style={size}>
      <Svg
        width="100%"
        height="100%"
        viewBox={formatViewBox(viewBox)}
        preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        <SvgTree nodes={nodes} />
      </Svg>
    </View>
  );
}
