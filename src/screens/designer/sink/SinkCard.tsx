import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { OptionCard } from '../../../components/OptionCard';
import type { SinkModel, SinkMount } from '../../../domain/collection';
import { getSinkPrice } from '../../../domain/pricing';
import { canSinkFit, SINK_DOES_NOT_FIT_MESSAGE, type Project } from '../../../domain/project';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing, selectUnitPriceFormatter } from '../../../store/settings/selectors';
import { SinkThumbnail } from './SinkThumbnail';

interface SinkCardProps {
  project: Project;
  model: SinkModel;
  /** The card is disabled when the model fits with none of these. */
  mounts: SinkMount[];
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SinkCard({ project, model, mounts, onPress, style }: SinkCardProps): ReactNode {
  const pricing = useAppSelector(selectPricing);
  const formatUnitPrice = useAppSelector(selectUnitPriceFormatter);
  const canFit = mounts.some(mount => canSinkFit(project, model, mount));
  return (
    <OptionCard
      layout="row"
      title={model.name}
      subtitle={canFit ? formatUnitPrice(getSinkPrice(model, pricing)) : undefined}
      media={<SinkThumbnail model={model} />}
      selected={model.id === project.sinkId}
      disabledReason={canFit ? undefined : SINK_DOES_NOT_FIT_MESSAGE}
      onPress={onPress}
      style={style}
    />
  );
}
