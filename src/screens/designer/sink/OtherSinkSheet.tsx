import type { ReactNode } from 'react';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { getActiveRecords, type SinkMount } from '../../../domain/collection';
import { MOUNT_LABELS } from '../../../domain/project';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { useEditDesign } from '../useDesign';
import { SinkCard } from './SinkCard';
import type { ChosenSinkProps } from './types';

interface OtherSinkSheetProps extends ChosenSinkProps {
  /** A mounting type that `model` lacks. */
  mount: SinkMount;
  onClose: () => void;
}

export function OtherSinkSheet({ project, model, mount, onClose }: OtherSinkSheetProps): ReactNode {
  const { sinks } = useAppSelector(selectCollection);
  const editDesign = useEditDesign(project.id);
  const mountName = MOUNT_LABELS[mount].toLowerCase();
  const alternatives = getActiveRecords(sinks).filter(({ mounts }) => mounts.includes(mount));
  return (
    <Sheet
      title="Choose another sink"
      subtitle={`${model.name} has no ${mountName} version.`}
      onClose={onClose}
    >
      {alternatives.map(alternative => (
        <SinkCard
          key={alternative.id}
          project={project}
          model={alternative}
          mounts={[mount]}
          onPress={() => {
            editDesign({ type: 'setSinkModel', sinkId: alternative.id, mount });
            onClose();
          }}
        />
      ))}
      {alternatives.length === 0 && (
        <Text tone="secondary">{`The collection has no ${mountName} sinks. You can add your own.`}</Text>
      )}
    </Sheet>
  );
}
