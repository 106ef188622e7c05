import type { EdgeProfile } from '../collection';
import { BUILT_UP_EDGE_WIDTH_MM, SHEET_THICKNESS_MM } from '../geometry';
import { createSvgNode, type SvgPicture } from '../svg';
import { addDimensionChains, createDimension } from './dimensionChain';
import { createPicture } from './layout';
import { getLineAttributes, type ViewOptions } from './style';

// The section's origin is on the top's surface, and the finished edge faces right.

/** How much of the top a section shows. */
const SECTION_LENGTH_MM = 42;
/** The share of the thickness that a profile may take; the rest stays a flat face. */
const MAX_PROFILE_FRACTION = 0.75;

/** Returns the radius, or a bevel's width, that the profile has on a top of `thicknessMm`. */
export function getEdgeRadius({ shape, radiusMm }: EdgeProfile, thicknessMm: number): number {
  if (shape === 'square') {
    return 0;
  }
  return shape === 'bullnose' ? thicknessMm / 2 : Math.min(radiusMm, thicknessMm);
}

/** Returns the path from the top's surface to its underside, for a face at x = `right`. */
function buildProfilePath(
  shape: EdgeProfile['shape'],
  radius: number,
  right: number,
  bottom: number,
): string {
  const arc = `a${radius} ${radius} 0 0`;
  switch (radius === 0 ? 'square' : shape) {
    case 'square':
      return `H${right}V${bottom}`;
    case 'round':
      return `H${right - radius}${arc} 1 ${radius} ${radius}V${bottom}`;
    case 'bevel':
      return `H${right - radius}l${radius} ${radius}V${bottom}`;
    case 'bullnose':
      return `H${right - radius}${arc} 1 0 ${bottom}`;
    case 'cove':
      return `H${right - radius}${arc} 0 ${radius} ${radius}V${bottom}`;
    case 'ogee': {
      // A concave and a convex arc of the same radius, which meet at a common tangent.
      const drop = Math.min(radius, (bottom * MAX_PROFILE_FRACTION) / 2);
      const run = radius - Math.sqrt(radius ** 2 - drop ** 2);
      return `H${right - 2 * run}${arc} 0 ${run} ${drop}${arc} 1 ${run} ${drop}V${bottom}`;
    }
  }
}

/** The outline is open at the left, where the top continues. */
function buildSectionPath(profile: EdgeProfile, thicknessMm: number, unitsPerMm: number): string {
  const profilePath = buildProfilePath(
    profile.shape,
    getEdgeRadius(profile, thicknessMm) * unitsPerMm,
    SECTION_LENGTH_MM * unitsPerMm,
    thicknessMm * unitsPerMm,
  );
  const buildUpX = (SECTION_LENGTH_MM - BUILT_UP_EDGE_WIDTH_MM) * unitsPerMm;
  return `M0 0${profilePath}H${buildUpX}V${SHEET_THICKNESS_MM * unitsPerMm}H0`;
}

/** The section without dimensions, in mm, for a thumbnail. */
export function buildEdgeSectionPicture(
  profile: EdgeProfile,
  thicknessMm: number,
  colors: { fill: string; stroke: string },
): SvgPicture {
  const d = buildSectionPath(profile, thicknessMm, 1);
  return createPicture({ x: 0, y: -1, width: SECTION_LENGTH_MM + 1, height: thicknessMm + 2 }, [
    createSvgNode('path', { d, ...colors, strokeWidth: 1, strokeLinejoin: 'round' }),
  ]);
}

export function buildEdgeSection(
  profile: EdgeProfile,
  thicknessMm: number,
  options: ViewOptions,
): SvgPicture {
  const { unitsPerMm, palette } = options;
  const width = SECTION_LENGTH_MM * unitsPerMm;
  const height = thicknessMm * unitsPerMm;
  const section = createPicture({ x: 0, y: 0, width, height }, [
    createSvgNode('path', {
      d: buildSectionPath(profile, thicknessMm, unitsPerMm),
      ...getLineAttributes('outline', options),
      fill: palette.accentMuted,
    }),
  ]);
  const buildUpChains = [
    createDimension(
      'bottom',
      SECTION_LENGTH_MM - BUILT_UP_EDGE_WIDTH_MM,
      SECTION_LENGTH_MM,
      height,
    ),
    createDimension('left', 0, SHEET_THICKNESS_MM, 0),
  ];
  return addDimensionChains(
    section,
    [
      ...(thicknessMm > SHEET_THICKNESS_MM ? buildUpChains : []),
      createDimension('right', 0, thicknessMm, width),
    ],
    options,
  );
}
