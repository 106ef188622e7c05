import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { sinkMountSchema, type SinkMount } from '../../../domain/collection';
import { MOUNT_LABELS } from '../../../domain/project';
import { useEditDesign } from '../useDesign';
import { OtherSinkSheet } from './OtherSinkSheet';
import type { ChosenSinkProps } from './types';

const MOUNT_OPTIONS = sinkMountSchema.options.map(value => ({ value, label: MOUNT_LABELS[value] }));

/** Switches the mounting type, and asks for another model when this one lacks it. */
export function MountControl({ project, model }: ChosenSinkProps): ReactNode {
  const editDesign = useEditDesign(project.id);
  const [requestedMount, setRequestedMount] = useState<SinkMount | null>(null);

  function changeMount(mount: SinkMount): void {
    if (model.mounts.includes(mount)) {
      editDesign({ type: 'setSinkMount', mount });
    } else {
      setRequestedMount(mount);
    }
  }

  return (
    <>
      <SegmentedControl
        label="Mounting type"
        options={MOUNT_OPTIONS}
        value={project.sinkMount}
        onChange={changeMount}
      />
      {requestedMount && (
        <OtherSinkSheet
          project={project}
          model={model}
          mount={requestedMount}
          onClose={() => setRequestedMount(null)}
        />
      )}
    </>
  );
}
