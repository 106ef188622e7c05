import { SHEET_THICKNESS_MM, type CountertopGeometry, type SinkGroupGeometry } from '../geometry';
import { MOUNT_LABELS } from '../project';
import { createSvgNode, type SvgPicture } from '../svg';
import { addDimensionChains, createDimension } from './dimensionChain';
import { createPicture, mergePictures } from './layout';
import { drawRectangle, drawWalls, placeNote, type View } from './shapes';
import { getLineAttributes, type ViewOptions } from './style';

// The view's origin is the left end of the top's surface, and its y grows downwards.

const BOWL_TAPER_FRACTION = 0.22;

interface Bowl {
  outline: SvgPicture;
  label: SvgPicture | null;
}

function drawBowl(
  centerXMm: number,
  { mount, model, cutout, body }: SinkGroupGeometry,
  thicknessMm: number,
  options: ViewOptions,
): Bowl {
  const { unitsPerMm, palette } = options;
  const isVessel = mount === 'vessel';
  const width = (cutout ?? body).widthMm * unitsPerMm;
  const height = model.heightMm * unitsPerMm;
  const x = centerXMm * unitsPerMm - width / 2;
  const y = isVessel ? -height : SHEET_THICKNESS_MM * unitsPerMm;
  const taper = Math.min(height, width * BOWL_TAPER_FRACTION);
  const sides = `M${x} ${y}q0 ${height} ${taper} ${height}h${width - 2 * taper}q${taper} 0 ${taper} ${-height}`;
  const path = createSvgNode('path', {
    d: isVessel ? `${sides}Z` : sides,
    ...getLineAttributes(isVessel ? 'dimension' : 'hidden', options),
    fill: isVessel ? palette.paper : 'none',
  });
  const labelTop = isVessel ? y : thicknessMm * unitsPerMm;
  const labelBox = {
    x: x + taper / 2,
    y: labelTop,
    width: width - taper,
    height: y + height - labelTop - 1,
  };
  return {
    outline: createPicture({ x, y, width, height }, [path]),
    label: placeNote([MOUNT_LABELS[mount]], labelBox, 'none', options),
  };
}

export function buildFrontView(geometry: CountertopGeometry, options: ViewOptions): View {
  const { thicknessMm, sinkGroup } = geometry;
  const { unitsPerMm, palette, fontSize } = options;
  const width = geometry.lengthMm * unitsPerMm;
  const height = thicknessMm * unitsPerMm;
  const upstandHeightMm = geometry.upstands[0]?.heightMm ?? 0;
  const upstandHeight = upstandHeightMm * unitsPerMm;
  // A side upstand shows its front end, which covers the back upstand.
  const upstands = [...geometry.upstands]
    .sort((first, second) => second.footprint.yMm - first.footprint.yMm)
    .map(({ side, footprint }) =>
      drawRectangle(
        {
          x: footprint.xMm * unitsPerMm,
          y: -upstandHeight,
          width: footprint.widthMm * unitsPerMm,
          height: upstandHeight,
        },
        side === 'back' ? palette.stone : palette.upstand,
        options,
      ),
    );
  const bowls =
    sinkGroup?.centerXsMm.map(centerXMm => drawBowl(centerXMm, sinkGroup, thicknessMm, options)) ??
    [];
  const labels = bowls.flatMap(bowl => bowl.label ?? []);
  const picture = mergePictures([
    ...upstands,
    ...bowls.map(bowl => bowl.outline),
    drawRectangle({ x: 0, y: 0, width, height }, palette.accentMuted, options),
    ...drawWalls(geometry, -upstandHeight - fontSize / 2, height + fontSize / 2, options),
    ...labels,
  ]);
  const chains = [
    createDimension('right', 0, thicknessMm, width),
    ...(upstandHeightMm > 0 ? [createDimension('left', -upstandHeightMm, 0, 0)] : []),
  ];
  return {
    picture: addDimensionChains(picture, chains, options),
    captions: sinkGroup && labels.length === 0 ? [MOUNT_LABELS[sinkGroup.mount]] : [],
  };
}
