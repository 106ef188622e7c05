import { Fragment, type ReactNode } from 'react';
import { FLOOR_FINISHES, WALL_FINISHES } from '../../../domain/room/finishes';
import { GroupLabel } from '../GroupLabel';
import { OptionGrid } from '../OptionGrid';
import { SWATCH_OPTION_WIDTH, SwatchOption } from '../SwatchOption';
import { useDesign, useEditDesign, type DesignProps } from '../useDesign';

export function RoomTab({ projectId }: DesignProps): ReactNode {
  const { wallFinishId, floorFinishId } = useDesign(projectId);
  const editDesign = useEditDesign(projectId);
  const surfaces = [
    { label: 'Wall', finishes: WALL_FINISHES, selectedId: wallFinishId },
    { label: 'Floor', finishes: FLOOR_FINISHES, selectedId: floorFinishId },
  ];
  return surfaces.map(({ label, finishes, selectedId }) => (
    <Fragment key={label}>
      <GroupLabel>{label}</GroupLabel>
      <OptionGrid
        label={label}
        options={finishes}
        selectedId={selectedId}
        optionWidth={SWATCH_OPTION_WIDTH}
        renderOption={({ id, kind, name, textureUrl, colorHex }) => (
          <SwatchOption
            name={name}
            imageReference={textureUrl}
            colorHex={colorHex}
            selected={id === selectedId}
            onPress={() => editDesign({ type: 'setFinish', kind, finishId: id })}
          />
        )}
      />
    </Fragment>
  ));
}
