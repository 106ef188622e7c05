import { memo, useMemo } from 'react';
import { paintParts, type SceneLayer, type ScenePart } from '../../domain/scene';
import { SvgTree } from '../SvgTree';
import { createSlot } from '../createSlot';
import { LayerCanvas } from './LayerCanvas';
import { LayerMover, type DragPositions } from './LayerMover';
import { useDefinitionPrefix } from './useDefinitionPrefix';

const PartsSlot = createSlot();

const Part = memo(function PaintedPart({ part, idPrefix }: { part: ScenePart; idPrefix: string }) {
  return <SvgTree nodes={paintParts([part], idPrefix, 'full')} />;
});

interface SceneLayerViewProps {
  layer: SceneLayer;
  rasterScale: number;
  dragPositions: DragPositions;
}

/** A layer's position, its canvas and each of its parts render only when they themselves change. */
export const SceneLayerView = memo(function PositionedLayer({
  layer,
  rasterScale,
  dragPositions,
}: SceneLayerViewProps) {
  const { key, parts, bounds, xMm, parallax } = layer;
  const idPrefix = useDefinitionPrefix();
  const paintedParts = useMemo(
    () => parts.map((part, index) => <Part key={index} part={part} idPrefix={idPrefix} />),
    [parts, idPrefix],
  );
  const canvas = useMemo(
    () => (
      <LayerCanvas bounds={bounds} rasterScale={rasterScale}>
        <PartsSlot.Outlet />
      </LayerCanvas>
    ),
    [bounds, rasterScale],
  );
  const positionedCanvas = useMemo(
    () =>
      parallax ? (
        <LayerMover layerKey={key} xMm={xMm} parallax={parallax} dragPositions={dragPositions}>
          {canvas}
        </LayerMover>
      ) : (
        canvas
      ),
    [key, xMm, parallax, dragPositions, canvas],
  );
  return <PartsSlot.Provider value={paintedParts}>{positionedCanvas}</PartsSlot.Provider>;
});
