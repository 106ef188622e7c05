import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { isSinkPlacementValid, SINK_COUNT_RANGE } from '../../../domain/project';
import { GroupLabel } from '../GroupLabel';
import { useEditDesign } from '../useDesign';
import { FaucetHoleControl } from './FaucetHoleControl';
import { SinkPositionFields } from './SinkPositionFields';
import type { ChosenSinkProps } from './types';

const COUNT_OPTIONS = Array.from({ length: SINK_COUNT_RANGE.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function MoreSinkOptions({ project, model }: ChosenSinkProps): ReactNode {
  const editDesign = useEditDesign(project.id);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label="More"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="bodyStrong">More</Text>
        <Text variant="caption" tone="secondary" style={styles.summary}>
          Sink count, setback, faucet holes
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondary" />
      </Touchable>
      {isExpanded && (
        <>
          <GroupLabel>Number of sinks</GroupLabel>
          <SegmentedControl
            label="Number of sinks"
            options={COUNT_OPTIONS}
            value={project.sinkCount}
            onChange={count => editDesign({ type: 'setSinkCount', count })}
          />
          {isSinkPlacementValid(project, model) && (
            <>
              <SinkPositionFields project={project} model={model} />
              <FaucetHoleControl project={project} />
            </>
          )}
        </>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  summary: { flex: 1 },
});
