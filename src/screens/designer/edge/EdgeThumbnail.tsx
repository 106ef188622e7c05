import type { ReactNode } from 'react';
import { SvgPictureView } from '../../../components/SvgPictureView';
import { Swatch } from '../../../components/Swatch';
import { useTheme } from '../../../components/theme';
import type { EdgeProfile } from '../../../domain/collection';
import { buildEdgeSectionPicture } from '../../../domain/drawing';

const HEIGHT = 52;
const PICTURED_THICKNESS_MM = 24;

/** The maker's image, or else the profile's section. */
export function EdgeThumbnail({ edgeProfile }: { edgeProfile: EdgeProfile }): ReactNode {
  const { colors } = useTheme();
  if (edgeProfile.imageUrl) {
    return <Swatch imageReference={edgeProfile.imageUrl} size={HEIGHT} />;
  }
  const paint = { fill: `${colors.accent}55`, stroke: colors.accent };
  return (
    <SvgPictureView
      picture={buildEdgeSectionPicture(edgeProfile, PICTURED_THICKNESS_MM, paint)}
      height={HEIGHT}
    />
  );
}
