import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { paintParts, type ScenePart } from '../../domain/scene';
import { formatViewBox, type ViewBox } from '../../domain/svg';
import { SvgTree } from '../SvgTree';
import { useDefinitionPrefix } from './useDefinitionPrefix';

interface LayerCanvasProps {
  parts: ScenePart[];
  bounds: ViewBox;
  /** Points for each scene unit. The camera enlarges the result by the same factor. */
  rasterScale: number;
}

const Part = memo(function PaintedPart({ part, idPrefix }: { part: ScenePart; idPrefix: string }) {
  return <SvgTree nodes={paintParts([part], idPrefix, 'full')} />;
});

/** Draws one layer at the size that it has on screen, since a phone makes a bitmap of an `Svg`. */
export const LayerCanvas = memo(function SceneLayerCanvas({
  parts,
  bounds,
  rasterScale,
}: LayerCanvasProps) {
  const idPrefix = useDefinitionPrefix();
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
        {parts.map((part, index) => (
          <Part key={index} part={part} idPrefix={idPrefix} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
