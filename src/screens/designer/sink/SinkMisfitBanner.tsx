import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { formatSize } from '../../../domain/length';
import { DEPTH_RANGE_MM, getMinimumTopSize, LENGTH_RANGE_MM } from '../../../domain/project';
import { editProject } from '../../../store/designer/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import type { ChosenSinkProps } from './types';

/** Names the smallest top that the chosen sinks need, and offers it. */
export function SinkMisfitBanner({ project, model }: ChosenSinkProps): ReactNode {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectDisplayUnit);
  const { lengthMm, depthMm } = getMinimumTopSize(model, project.sinkMount, project.sinkCount);
  const subject =
    project.sinkCount > 1 ? `${project.sinkCount} of ${model.name} need` : `${model.name} needs`;
  const canEnlarge = lengthMm <= LENGTH_RANGE_MM.max && depthMm <= DEPTH_RANGE_MM.max;

  function enlargeTop(): void {
    dispatch(
      editProject(project.id, [
        { type: 'setLength', valueMm: Math.max(project.lengthMm, lengthMm) },
        { type: 'setDepth', valueMm: Math.max(project.depthMm, depthMm) },
      ]),
    );
  }

  return (
    <Banner
      tone="danger"
      message={`${subject} a top of at least ${formatSize([lengthMm, depthMm], unit)}.`}
      action={canEnlarge ? { label: 'Enlarge the top', onPress: enlargeTop } : undefined}
    />
  );
}
