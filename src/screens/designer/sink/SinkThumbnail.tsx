import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Swatch } from '../../../components/Swatch';
import { lightColors } from '../../../components/theme/tokens';
import type { SinkModel } from '../../../domain/collection';
import { getBodyOutline } from '../../../domain/geometry';

const SIZE = 52;
const HEIGHT = 44;
const RIM_WIDTH = 4;
/** Sinks up to this width are drawn at one scale, so that their sizes can be compared. */
const FULL_WIDTH_MM = 520;
/** A sink is white in both themes. */
const colors = lightColors;

/** The maker's image, or else the sink from above. */
export function SinkThumbnail({ model }: { model: SinkModel }): ReactNode {
  if (model.imageUrl) {
    return <Swatch imageReference={model.imageUrl} size={SIZE} />;
  }
  const body = getBodyOutline(model);
  const scale = Math.min(
    (SIZE - 2) / Math.max(FULL_WIDTH_MM, body.widthMm),
    (HEIGHT - 2) / body.depthMm,
  );

  function renderOutline(inset: number, fill: string, stroke: string): ReactNode {
    const width = body.widthMm * scale - 2 * inset;
    const height = Math.max(1, body.depthMm * scale - 2 * inset);
    const radius = Math.max(1, body.cornerRadiusMm * scale - inset);
    const isOval = body.shape === 'oval';
    return (
      <Rect
        x={(SIZE - width) / 2}
        y={(HEIGHT - height) / 2}
        width={width}
        height={height}
        rx={isOval ? width / 2 : radius}
        ry={isOval ? height / 2 : radius}
        fill={fill}
        stroke={stroke}
      />
    );
  }

  return (
    <Svg width={SIZE} height={HEIGHT}>
      {renderOutline(0, colors.surfaceRaised, colors.borderStrong)}
      {renderOutline(RIM_WIDTH, colors.surfaceMuted, colors.border)}
      <Circle cx={SIZE / 2} cy={HEIGHT / 2} r={2} fill={colors.borderStrong} />
    </Svg>
  );
}
