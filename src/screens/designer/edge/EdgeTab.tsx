import type { ReactNode } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { OptionCard } from '../../../components/OptionCard';
import { Text } from '../../../components/Text';
import { listSelectableRecords, type EdgeProfile } from '../../../domain/collection';
import { getEdgePrice } from '../../../domain/pricing';
import { END_SIDES, SIDE_LABELS } from '../../../domain/project';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing, selectUnitPriceFormatter } from '../../../store/settings/selectors';
import { ControlGroup } from '../ControlGroup';
import { OptionGrid } from '../OptionGrid';
import { estimatePriceWidth, optionStyles } from '../optionLayout';
import { useDesign, useEditDesign, type DesignProps } from '../useDesign';
import { EdgeThumbnail } from './EdgeThumbnail';

const MIN_CARD_WIDTH = 128;
const CARD_PADDING_WIDTH = 22;

export function EdgeTab({ projectId }: DesignProps): ReactNode {
  const { edgeProfileId, edgeSides } = useDesign(projectId);
  const { edges } = useAppSelector(selectCollection);
  const pricing = useAppSelector(selectPricing);
  const formatUnitPrice = useAppSelector(selectUnitPriceFormatter);
  const editDesign = useEditDesign(projectId);
  const choices = listSelectableRecords(edges, edgeProfileId);
  const formatPrice = (edge: EdgeProfile): string =>
    `${formatUnitPrice(getEdgePrice(edge, pricing).unitPrice)}/m`;
  return (
    <>
      <OptionGrid
        label="Edge profile"
        options={choices}
        selectedId={edgeProfileId}
        optionWidth={Math.max(
          MIN_CARD_WIDTH,
          CARD_PADDING_WIDTH + estimatePriceWidth(choices.map(formatPrice)),
        )}
        renderOption={edge => (
          <OptionCard
            title={edge.name}
            subtitle={formatPrice(edge)}
            media={<EdgeThumbnail edgeProfile={edge} />}
            selected={edge.id === edgeProfileId}
            onPress={() => editDesign({ type: 'setEdgeProfile', edgeProfileId: edge.id })}
            style={optionStyles.option}
          />
        )}
      />
      <ControlGroup label="Finished sides">
        <Checkbox label="Front" aria-label="Front edge" checked disabled />
        {END_SIDES.map(side => (
          <Checkbox
            key={side}
            label={SIDE_LABELS[side]}
            aria-label={`${SIDE_LABELS[side]} edge`}
            checked={edgeSides.includes(side)}
            onChange={isOn => editDesign({ type: 'setEdgeSide', side, isOn })}
          />
        ))}
      </ControlGroup>
      <Text variant="caption" tone="secondary">
        The front edge is always finished.
      </Text>
    </>
  );
}
