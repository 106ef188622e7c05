import type { ReactNode } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { getBuiltUpstandSides, SIDE_LABELS, UPSTAND_SIDES } from '../../../domain/project';
import { ControlGroup } from '../ControlGroup';
import { TopLengthField } from '../TopLengthField';
import { useDesign, useEditDesign, type DesignProps } from '../useDesign';

export function UpstandTab({ projectId }: DesignProps): ReactNode {
  const project = useDesign(projectId);
  const editDesign = useEditDesign(projectId);
  const isBuilt = getBuiltUpstandSides(project).length > 0;
  return (
    <>
      <SwitchRow
        flush
        title="Upstand"
        subtitle="A backsplash in the same stone"
        value={project.upstandOn}
        onChange={isOn => editDesign({ type: 'setUpstandOn', isOn })}
      />
      {project.upstandOn && (
        <>
          <TopLengthField projectId={projectId} field="upstandHeightMm" />
          <ControlGroup label="Sides">
            {UPSTAND_SIDES.map(side => (
              <Checkbox
                key={side}
                label={SIDE_LABELS[side]}
                aria-label={`${SIDE_LABELS[side]} upstand`}
                checked={project.upstandSides.includes(side)}
                onChange={isOn => editDesign({ type: 'setUpstandSide', side, isOn })}
              />
            ))}
          </ControlGroup>
          <Text variant="caption" tone="secondary">
            {isBuilt
              ? 'A side upstand stands against a wall at that end.'
              : 'No upstand is made until it has a height and a side.'}
          </Text>
        </>
      )}
    </>
  );
}
