import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

const MAX_LARGE_TOTAL_LENGTH = 11;

const chevron = <Icon icon={ChevronRight} size={18} />;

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
      aria-label={[`Estimated total ${total}`, blockingMessage].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <Text
        variant={blockingMessage ? 'captionStrong' : 'caption'}
        tone={blockingMessage ? 'danger' : 'secondary'}
        maxFontSizeMultiplier={1.4}
      >
        {blockingMessage ?? 'Estimated total'}
      </Text>
      <View style={styles.amount}>
        <Text
          variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'title' : 'total'}
          maxFontSizeMultiplier={1.2}
          style={styles.total}
        >
          {total}
        </Text>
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
