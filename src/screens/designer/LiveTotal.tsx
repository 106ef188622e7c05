import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessibleName } from '../../components/accessibleName';
import { Amount } from '../../components/Amount';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatMoney } from '../../domain/money';
import { calculateTotal } from '../../domain/pricing';
import { getBlockingMessage } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectPricing } from '../../store/settings/selectors';
import { useDesign, type DesignProps } from './useDesign';

const chevron = <Icon icon={ChevronRight} size={18} />;

const Caption = memo(function TotalCaption({
  blockingMessage,
}: {
  blockingMessage: string | null;
}) {
  return (
    <Text
      variant={blockingMessage ? 'captionStrong' : 'caption'}
      tone={blockingMessage ? 'danger' : 'secondary'}
    >
      {blockingMessage ?? 'Estimated total'}
    </Text>
  );
});

export function LiveTotal({
  projectId,
  onPress,
}: DesignProps & { onPress: () => void }): ReactNode {
  const project = useDesign(projectId);
  const collection = useAppSelector(selectCollection);
  const pricing = useAppSelector(selectPricing);
  const total = formatMoney(calculateTotal(project, collection, pricing), pricing.currency);
  const blockingMessage = getBlockingMessage(project, collection);
  useAnnouncement(blockingMessage);
  return (
    <Touchable
      aria-label={formatAccessibleName([`Estimated total ${total}`, blockingMessage])}
      onPress={onPress}
      style={styles.target}
    >
      <Caption blockingMessage={blockingMessage} />
      <View style={styles.amount}>
        <Amount variant="total" fittingLength={11} style={styles.total}>
          {total}
        </Amount>
        {chevron}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  total: { flexShrink: 1 },
});
