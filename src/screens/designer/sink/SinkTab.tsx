import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { OptionCard } from '../../../components/OptionCard';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { findRecord, listSelectableRecords } from '../../../domain/collection';
import { getSinkPrice } from '../../../domain/pricing';
import { isSinkPlacementValid } from '../../../domain/project';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing, selectUnitPriceFormatter } from '../../../store/settings/selectors';
import { estimatePriceWidth, optionStyles } from '../optionLayout';
import { OptionRow } from '../OptionRow';
import { useDesign, useEditDesign, type DesignProps } from '../useDesign';
import { MoreSinkOptions } from './MoreSinkOptions';
import { MountControl } from './MountControl';
import { SinkCard } from './SinkCard';
import { SinkMisfitBanner } from './SinkMisfitBanner';
import { SinkOffsets } from './SinkOffsets';

const MIN_CARD_WIDTH = 176;
const THUMBNAIL_AREA_WIDTH = 88;

export function SinkTab({ projectId }: DesignProps): ReactNode {
  const navigation = useNavigation();
  const project = useDesign(projectId);
  const { sinks } = useAppSelector(selectCollection);
  const pricing = useAppSelector(selectPricing);
  const formatUnitPrice = useAppSelector(selectUnitPriceFormatter);
  const editDesign = useEditDesign(projectId);
  const model = findRecord(sinks, project.sinkId);
  const choices = listSelectableRecords(sinks, project.sinkId);
  const priceTexts = choices.map(choice => formatUnitPrice(getSinkPrice(choice, pricing)));
  return (
    <>
      <OptionRow
        label="Sink model"
        options={choices}
        selectedId={project.sinkId}
        optionWidth={Math.max(
          MIN_CARD_WIDTH,
          THUMBNAIL_AREA_WIDTH + estimatePriceWidth(priceTexts),
        )}
        header={
          <OptionCard
            title="No sink"
            selected={project.sinkId === null}
            onPress={() => editDesign({ type: 'setSinkModel', sinkId: null })}
            style={styles.noSink}
          />
        }
        renderOption={choice => (
          <SinkCard
            project={project}
            model={choice}
            mounts={choice.mounts}
            onPress={() => editDesign({ type: 'setSinkModel', sinkId: choice.id })}
            style={optionStyles.option}
          />
        )}
      />
      {model ? (
        <>
          <MountControl project={project} model={model} />
          {isSinkPlacementValid(project, model) ? (
            <SinkOffsets project={project} model={model} />
          ) : (
            <SinkMisfitBanner project={project} model={model} />
          )}
          <MoreSinkOptions project={project} model={model} />
        </>
      ) : (
        <Text tone="secondary" align="center" style={styles.hint}>
          Choose a sink, then drag it along the top or enter its offsets.
        </Text>
      )}
      {model?.isCustom && (
        <Button
          label={`Edit ${model.name}`}
          variant="text"
          icon={Pencil}
          onPress={() => navigation.navigate('CustomSink', { projectId, sinkId: model.id })}
        />
      )}
      <Button
        label="Add your own sink"
        variant="text"
        icon={Plus}
        onPress={() => navigation.navigate('CustomSink', { projectId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  noSink: { flexGrow: 1, justifyContent: 'center' },
  hint: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
});
