import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState, type ReactNode } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { Chip } from '../../../components/Chip';
import { END_SIDES, SIDE_LABELS } from '../../../domain/project';
import { ControlGroup } from '../ControlGroup';
import { TopLengthField } from '../TopLengthField';
import { useDesignField, useEditDesign, type DesignProps } from '../useDesign';
import { CommonLengths } from './CommonLengths';
import { OpeningSheet } from './OpeningSheet';

export function SizeTab({ projectId }: DesignProps): ReactNode {
  const wallSides = useDesignField(projectId, 'wallSides');
  const editDesign = useEditDesign(projectId);
  const [isOpeningSheetOpen, setIsOpeningSheetOpen] = useState(false);
  return (
    <>
      <TopLengthField projectId={projectId} field="lengthMm" />
      <TopLengthField projectId={projectId} field="depthMm" />
      <TopLengthField projectId={projectId} field="thicknessMm" />
      <CommonLengths projectId={projectId} />
      <ControlGroup label="Ends against a wall">
        {END_SIDES.map(side => (
          <Checkbox
            key={side}
            label={SIDE_LABELS[side]}
            aria-label={`${SIDE_LABELS[side]} end against a wall`}
            checked={wallSides.includes(side)}
            onChange={isOn => editDesign({ type: 'setWallSide', side, isOn })}
          />
        ))}
        <Chip
          label="Size from the opening"
          icon={MoveHorizontal}
          onPress={() => setIsOpeningSheetOpen(true)}
        />
      </ControlGroup>
      {isOpeningSheetOpen && (
        <OpeningSheet projectId={projectId} onClose={() => setIsOpeningSheetOpen(false)} />
      )}
    </>
  );
}
