import { memo, useMemo } from 'react';
import type { CollectionRecords } from '../../domain/collection';
import type { Project } from '../../domain/project';
import { buildScenePicture } from '../../domain/scene';
import { SvgPictureView } from '../SvgPictureView';
import { useDefinitionPrefix } from './useDefinitionPrefix';

interface SceneThumbnailProps {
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
}: SceneThumbnailProps) {
  const idPrefix = useDefinitionPrefix();
  const aspectRatio = width / height;
  const picture = useMemo(
    () => buildScenePicture(project, collection, { aspectRatio, detail: 'thumbnail', idPrefix }),
    [project, collection, aspectRatio, idPrefix],
  );
  return <SvgPictureView picture={picture} width={width} height={height} fit="cover" />;
});
