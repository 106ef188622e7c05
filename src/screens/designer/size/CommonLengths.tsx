import type { ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { ScrollRow } from '../../../components/ScrollRow';
import { formatLength, formatLengthValue, type DisplayUnit } from '../../../domain/length';
import { selectDesign } from '../../../store/designer/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { useEditDesign, type DesignProps } from '../useDesign';

const COMMON_LENGTHS_MM: Record<DisplayUnit, number[]> = {
  mm: [600, 900, 1200, 1500, 1800],
  // 24, 30, 36, 48, 60 and 72 inches.
  in: [610, 762, 914, 1219, 1524, 1829],
};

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
