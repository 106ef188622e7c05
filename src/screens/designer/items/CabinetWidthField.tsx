import type { ReactNode } from 'react';
import { LengthField } from '../../../components/LengthField';
import type { PlacedItem, Project } from '../../../domain/project';
import { getCabinetWidthRange, getItemWidth } from '../../../domain/room/placement';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { useEditDesign } from '../useDesign';

export function CabinetWidthField({
  project,
  cabinet,
}: {
  project: Project;
  cabinet: PlacedItem;
}): ReactNode {
  const unit = useAppSelector(selectDisplayUnit);
  const editDesign = useEditDesign(project.id);
  const { min, max } = getCabinetWidthRange(project.lengthMm);
  return (
    <LengthField
      key={cabinet.id}
      label="Cabinet width"
      valueMm={getItemWidth(project, cabinet)}
      minMm={min}
      maxMm={max}
      stepMm={50}
      unit={unit}
      onChange={(valueMm, editId) =>
        editDesign({ type: 'setCabinetWidth', itemId: cabinet.id, valueMm }, editId)
      }
    />
  );
}
