import { useCallback, type ReactNode } from 'react';
import { LengthField } from '../../components/LengthField';
import {
  DEPTH_RANGE_MM,
  LENGTH_RANGE_MM,
  THICKNESS_RANGE_MM,
  UPSTAND_HEIGHT_RANGE_MM,
} from '../../domain/project';
import { useAppSelector } from '../../store/hooks';
import { selectDisplayUnit } from '../../store/settings/selectors';
import { useDesignField, useEditDesign, type DesignProps } from './useDesign';

// prettier-ignore
const FIELDS = {
  lengthMm: { label: 'Length', type: 'setLength', range: LENGTH_RANGE_MM, stepMm: 10 },
  depthMm: { label: 'Depth', type: 'setDepth', range: DEPTH_RANGE_MM, stepMm: 10 },
  thicknessMm: { label: 'Thickness', type: 'setThickness', range: THICKNESS_RANGE_MM, stepMm: 2 },
  upstandHeightMm: { label: 'Height', type: 'setUpstandHeight', range: UPSTAND_HEIGHT_RANGE_MM, stepMm: 10 },
} as const;

/** Edits one of the top's own dimensions, and re-renders only when that one changes. */
export function TopLengthField({
  projectId,
  field,
}: DesignProps & { field: keyof typeof FIELDS }): ReactNode {
  const { label, type, range, stepMm } = FIELDS[field];
  const currentMm = useDesignField(projectId, field);
  const unit = useAppSelector(selectDisplayUnit);
  const editDesign = useEditDesign(projectId);
  const changeValue = useCallback(
    (valueMm: number, editId: string) => editDesign({ type, valueMm }, editId),
    [editDesign, type],
  );
  return (
    <LengthField
      label={label}
      valueMm={currentMm}
      minMm={range.min}
      maxMm={range.max}
      stepMm={stepMm}
      unit={unit}
      onChange={changeValue}
    />
  );
}
