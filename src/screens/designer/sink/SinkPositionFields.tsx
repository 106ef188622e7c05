import type { ReactNode } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { LengthField } from '../../../components/LengthField';
import {
  getSinkSetback,
  getSinkSetbackRange,
  getSinkSpacing,
  getSinkSpacingRange,
} from '../../../domain/project';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { useEditDesign } from '../useDesign';
import type { ChosenSinkProps } from './types';

export function SinkPositionFields({ project, model }: ChosenSinkProps): ReactNode {
  const unit = useAppSelector(selectDisplayUnit);
  const editDesign = useEditDesign(project.id);
  const spacingRange = getSinkSpacingRange(project, model);
  const setbackRange = getSinkSetbackRange(project.depthMm, model, project.sinkMount);
  const setbackMm = getSinkSetback(project, model);
  return (
    <>
      {project.sinkCount > 1 && (
        <LengthField
          label="Spacing"
          hint="Centre to centre"
          valueMm={getSinkSpacing(project, model)}
          minMm={spacingRange.min}
          maxMm={spacingRange.max}
          stepMm={10}
          unit={unit}
          onChange={(valueMm, editId) => editDesign({ type: 'setSinkSpacing', valueMm }, editId)}
        />
      )}
      <LengthField
        label="Front setback"
        hint={project.sinkMount === 'under' ? 'To the cutout' : 'To the bowl'}
        valueMm={setbackMm}
        minMm={setbackRange.min}
        maxMm={setbackRange.max}
        stepMm={5}
        unit={unit}
        onChange={(valueMm, editId) => editDesign({ type: 'setSinkSetback', valueMm }, editId)}
      />
      <Checkbox
        label="Automatic setback"
        checked={project.sinkFrontSetbackMm === null}
        onChange={isAutomatic =>
          editDesign({ type: 'setSinkSetback', valueMm: isAutomatic ? null : setbackMm })
        }
      />
    </>
  );
}
