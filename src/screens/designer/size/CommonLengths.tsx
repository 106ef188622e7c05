import type { ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { ScrollRow } from '../../../components/ScrollRow';
import { formatLength, formatLengthValue } from '../../../domain/length';
import { COMMON_LENGTHS_MM } from '../../../domain/project';
import { selectDesign } from '../../../store/designer/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { useEditDesign, type DesignProps } from '../useDesign';

export function CommonLengths({ projectId }: DesignProps): ReactNode {
  const unit = useAppSelector(selectDisplayUnit);
  const lengthsMm = COMMON_LENGTHS_MM[unit];
  const selectedIndex = useAppSelector(state =>
    lengthsMm.indexOf(selectDesign(state, projectId).lengthMm),
  );
  const editDesign = useEditDesign(projectId);
  return (
    <ScrollRow>
      {lengthsMm.map((valueMm, index) => (
        <Chip
          key={valueMm}
          label={formatLengthValue(valueMm, unit)}
          aria-label={`${formatLength(valueMm, unit)} long`}
          selected={index === selectedIndex}
          onPress={() => editDesign({ type: 'setLength', valueMm })}
        />
      ))}
    </ScrollRow>
  );
}
