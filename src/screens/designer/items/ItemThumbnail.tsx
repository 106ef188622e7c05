import { useMemo, type ReactNode } from 'react';
import { SvgPictureView } from '../../../components/SvgPictureView';
import type { InteriorModel } from '../../../domain/room/interiorModels';
import { buildInteriorModelPicture } from '../../../domain/scene';

export function ItemThumbnail({ model }: { model: InteriorModel }): ReactNode {
  const picture = useMemo(() => buildInteriorModelPicture(model), [model]);
  return <SvgPictureView picture={picture} height={64} />;
}
