import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { formatViewBox, type ViewBox } from '../../domain/svg';

interface LayerCanvasProps {
  bounds: ViewBox;
  /** Points for each scene unit. The camera enlarges the result by the same factor. */
  rasterScale: number;
  children: ReactElement;
}

/** An `Svg` of the size that its layer has on screen, since a phone makes a bitmap of it. */
export function LayerCanvas({ bounds, rasterScale, children }: LayerCanvasProps): ReactNode {
  const width = Math.ceil(bounds.width * rasterScale);
  const height = Math.ceil(bounds.height * rasterScale);
  if (width === 0 || height === 0) {
    return null;
  }
  const viewBox = formatViewBox({
    ...bounds,
    width: width / rasterScale,
    height: height / rasterScale,
  });
  const transform = [
    { translateX: bounds.x },
    { translateY: bounds.y },
    { scale: 1 / rasterScale },
  ];
  return (
    <View style={[styles.canvas, { width, height, transform }]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
