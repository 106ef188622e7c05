import { memo, useMemo } from 'react';
import { paintParts, type SceneDetail, type SceneLayer, type ScenePart } from '../../domain/scene';
import { SvgTree } from '../SvgTree';
import { createSlot } from '../createSlot';
import { LayerCanvas } from './LayerCanvas';
import { LayerMover, type DragPositions } from './LayerMover';
import { useDefinitionPrefix } from './useDefinitionPrefix';

const PartsSlot = createSlot();

interface PartProps {
  part: ScenePart;
  idPrefix: string;
  detail: SceneDetail;
}

const Part = memo(function PaintedPart({ part, idPrefix, detail }: PartProps) {
  return <SvgTree nodes={paintParts([part], idPrefix, detail)} />;
});

interface SceneLayerViewProps {
  layer: SceneLayer;
  detail: SceneDetail;
  rasterScale: number;
  dragPositions: DragPositions;
}

/** A layer's position, its canvas and each of its parts render only when they themselves change. */
export const SceneLayerView = memo(function PositionedLayer({
  layer,
  detail,
  rasterScale,
  dragPositions,
}: SceneLayerViewProps) {
  const { key, parts, bounds, xMm, parallax } = layer;
  const idPrefix = useDefinitionPrefix();
  const paintedParts = useMemo(
    () =>
      parts.map((part, index) => (
        <Part key={index} part={part} idPrefix={idPrefix} detail={detail} />
      )),
    [parts, idPrefix, detail],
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
