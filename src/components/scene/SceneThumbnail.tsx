import { memo, useMemo } from 'react';
import type { CollectionRecords } from '../../domain/collection';
import type { Project } from '../../domain/project';
import { buildScenePicture, type ScenePictureOptions } from '../../domain/scene';
import { SvgPictureView } from '../SvgPictureView';
import { useDefinitionPrefix } from './useDefinitionPrefix';

interface SceneThumbnailProps extends Partial<Pick<ScenePictureOptions, 'focus' | 'detail'>> {
  project: Project;
  collection: CollectionRecords;
  width: number;
  height: number;
}

export const SceneThumbnail = memo(function SceneThumbnailView({
  project,
  collection,
  width,
  height,
  focus,
  detail = 'thumbnail',
}: SceneThumbnailProps) {
  const idPrefix = useDefinitionPrefix();
  const aspectRatio = width / height;
  const picture = useMemo(
    () => buildScenePicture(project, collection, { aspectRatio, detail, focus, idPrefix }),
    [project, collection, aspectRatio, detail, focus, idPrefix],
  );
  return <SvgPictureView picture={picture} width={width} height={height} fit="cover" />;
});
