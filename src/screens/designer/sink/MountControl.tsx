import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { getActiveRecords, sinkMountSchema, type SinkMount } from '../../../domain/collection';
import { MOUNT_LABELS } from '../../../domain/project';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { useEditDesign } from '../useDesign';
import { SinkCard } from './SinkCard';
import type { ChosenSinkProps } from './types';

const MOUNT_OPTIONS = sinkMountSchema.options.map(value => ({ value, label: MOUNT_LABELS[value] }));

/** Switches the mounting type, and asks for another model when this one lacks it. */
export function MountControl({ project, model }: ChosenSinkProps): ReactNode {
  const { sinks } = useAppSelector(selectCollection);
  const editDesign = useEditDesign(project.id);
  const [requestedMount, setRequestedMount] = useState<SinkMount | null>(null);

  function changeMount(mount: SinkMount): void {
    if (model.mounts.includes(mount)) {
      editDesign({ type: 'setSinkMount', mount });
    } else {
      setRequestedMount(mount);
    }
  }

  function renderPrompt(mount: SinkMount): ReactNode {
    const mountName = MOUNT_LABELS[mount].toLowerCase();
    const alternatives = getActiveRecords(sinks).filter(({ mounts }) => mounts.includes(mount));
    return (
      <Sheet
        title="Choose another sink"
        subtitle={`${model.name} has no ${mountName} version.`}
        onClose={() => setRequestedMount(null)}
      >
        {alternatives.map(alternative => (
          <SinkCard
            key={alternative.id}
            project={project}
            model={alternative}
            mounts={[mount]}
            onPress={() => {
              editDesign({ type: 'setSinkModel', sinkId: alternative.id, mount });
              setRequestedMount(null);
            }}
          />
        ))}
        {alternatives.length === 0 && (
          <Text tone="secondary">{`The collection has no ${mountName} sinks. You can add your own.`}</Text>
        )}
      </Sheet>
    );
  }

  return (
    <>
      <SegmentedControl
        label="Mounting type"
        options={MOUNT_OPTIONS}
        value={project.sinkMount}
        onChange={changeMount}
      />
      {requestedMount && renderPrompt(requestedMount)}
    </>
  );
}
