import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { formatSize } from '../../../domain/length';
import { getMinimumTopSize } from '../../../domain/project';
import { planTopEnlargement } from '../../../domain/warnings';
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
  const edits = planTopEnlargement(project, { lengthMm, depthMm });

  return (
    <Banner
      tone="danger"
      message={`${subject} a top of at least ${formatSize([lengthMm, depthMm], unit)}.`}
      action={
        edits
          ? { label: 'Enlarge the top', onPress: () => dispatch(editProject(project.id, edits)) }
          : undefined
      }
    />
  );
}
