import type { CountertopGeometry, Outline, SinkGroupGeometry } from '../geometry';
import { createSvgNode, type SvgAttributes, type SvgNode, type SvgPicture } from '../svg';
import { addDimensionChains, createDimension, type DimensionChain } from './dimensionChain';
import { createPicture, mergePictures } from './layout';
import { drawRectangle, drawWalls, type View } from './shapes';
import { getLineAttributes, type ViewOptions } from './style';
import { listSinkNotes } from './topViewNotes';

// The view's origin is the back left corner of the top, and its y grows towards the front.

function drawOutline(
  outline: Outline,
  center: { cx: number; cy: number },
  unitsPerMm: number,
  attributes: SvgAttributes,
): SvgNode {
  const width = outline.widthMm * unitsPerMm;
  const height = outline.depthMm * unitsPerMm;
  if (outline.shape === 'oval') {
    return createSvgNode('ellipse', { ...center, rx: width / 2, ry: height / 2, ...attributes });
  }
  const box = { x: center.cx - width / 2, y: center.cy - height / 2, width, height };
  return createSvgNode('rect', { ...box, rx: outline.cornerRadiusMm * unitsPerMm, ...attributes });
}

function drawSinks(depthMm: number, sinks: SinkGroupGeometry, options: ViewOptions): SvgNode[] {
  const { unitsPerMm, palette } = options;
  const opening = { ...getLineAttributes('outline', options), fill: palette.paper };
  const cy = (depthMm - sinks.centerYMm) * unitsPerMm;
  const centerXs = sinks.centerXsMm.map(centerXMm => centerXMm * unitsPerMm);
  const outlines = centerXs.flatMap(cx => [
    drawOutline(sinks.body, { cx, cy }, unitsPerMm, getLineAttributes('hidden', options)),
    ...(sinks.cutout ? [drawOutline(sinks.cutout, { cx, cy }, unitsPerMm, opening)] : []),
  ]);
  const holes = [...sinks.drainHoles, ...sinks.faucetHoles].map(hole =>
    createSvgNode('circle', {
      cx: hole.xMm * unitsPerMm,
      cy: (depthMm - hole.yMm) * unitsPerMm,
      r: (hole.diameterMm / 2) * unitsPerMm,
      ...opening,
    }),
  );
  const centerlines = createSvgNode('path', {
    d: centerXs.map(x => `M${x} 0V${depthMm * unitsPerMm}`).join(''),
    ...getLineAttributes('center', options),
  });
  return [...outlines, ...holes, centerlines];
}

function drawTop(geometry: CountertopGeometry, options: ViewOptions): SvgPicture {
  const { unitsPerMm, palette } = options;
  const width = geometry.lengthMm * unitsPerMm;
  const height = geometry.depthMm * unitsPerMm;
  const box = { x: 0, y: 0, width, height };
  const upstands = geometry.upstands.map(({ footprint }) =>
    drawRectangle(
      {
        x: footprint.xMm * unitsPerMm,
        y: height - (footprint.yMm + footprint.depthMm) * unitsPerMm,
        width: footprint.widthMm * unitsPerMm,
        height: footprint.depthMm * unitsPerMm,
      },
      palette.upstand,
      options,
    ),
  );
  const edgePaths = {
    front: `M0 ${height}H${width}`,
    left: `M0 0V${height}`,
    right: `M${width} 0V${height}`,
  };
  const finishedEdges = createSvgNode('path', {
    d: geometry.edgeSides.map(side => edgePaths[side]).join(''),
    strokeLinecap: 'square',
    ...getLineAttributes('finishedEdge', options),
  });
  const sinks = geometry.sinkGroup ? drawSinks(geometry.depthMm, geometry.sinkGroup, options) : [];
  return mergePictures([
    drawRectangle(box, palette.stone, options),
    ...upstands,
    createPicture(box, [finishedEdges, ...sinks]),
    ...drawWalls(geometry, 0, height, options),
  ]);
}

/** Returns the chains of the centrelines, of the offsets, and of the front and back distances. */
function listSinkChains(
  { lengthMm, depthMm }: CountertopGeometry,
  sinks: SinkGroupGeometry,
  unitsPerMm: number,
): [DimensionChain, DimensionChain, DimensionChain] {
  const front = depthMm * unitsPerMm;
  const right = lengthMm * unitsPerMm;
  const sinkY = (depthMm - sinks.centerYMm) * unitsPerMm;
  const lastSinkX = Math.max(...sinks.centerXsMm) * unitsPerMm;
  const centerStops = sinks.centerXsMm.map((positionMm, index) => ({
    positionMm,
    anchor: 0,
    suffix: index === 0 ? 'to centre' : 'centres',
  }));
  const groupSuffix = sinks.spacingMm === null ? 'sink' : 'over sinks';
  return [
    {
      side: 'top',
      stops: [{ positionMm: 0, anchor: 0 }, ...centerStops, { positionMm: lengthMm, anchor: 0 }],
    },
    {
      side: 'bottom',
      stops: [
        { positionMm: 0, anchor: front },
        { positionMm: sinks.leftOffsetMm, anchor: sinkY },
        { positionMm: lengthMm - sinks.rightOffsetMm, anchor: sinkY, suffix: groupSuffix },
        { positionMm: lengthMm, anchor: front },
      ],
    },
    {
      side: 'right',
      stops: [
        { positionMm: 0, anchor: right },
        { positionMm: sinks.backDistanceMm, anchor: lastSinkX },
        {
          positionMm: depthMm - sinks.frontSetbackMm,
          anchor: lastSinkX,
          suffix: sinks.cutout ? 'cutout' : 'bowl',
        },
        { positionMm: depthMm, anchor: right },
      ],
    },
  ];
}

export function buildTopView(geometry: CountertopGeometry, options: ViewOptions): View {
  const { lengthMm, depthMm, sinkGroup } = geometry;
  const length = createDimension('bottom', 0, lengthMm, depthMm * options.unitsPerMm);
  const depth = createDimension('left', 0, depthMm, 0);
  const top = drawTop(geometry, options);
  if (!sinkGroup) {
    return { picture: addDimensionChains(top, [length, depth], options), captions: [] };
  }
  const [centers, offsets, distances] = listSinkChains(geometry, sinkGroup, options.unitsPerMm);
  const notes = listSinkNotes(geometry, sinkGroup, options);
  return {
    picture: mergePictures([
      addDimensionChains(top, [centers, offsets, length, distances, depth], options),
      ...notes.flatMap(note => note.pictures ?? []),
    ]),
    captions: notes.filter(note => !note.pictures).map(note => note.caption),
  };
}
