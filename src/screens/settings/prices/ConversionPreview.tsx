import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import type { Collection } from '../../../domain/collection';
import { formatMoney } from '../../../domain/money';
import { convertCollectionPrice } from '../../../domain/pricing';
import type { CurrencyChoice } from '../../../domain/settings';

export function ConversionPreview({
  collection,
  choice,
}: {
  collection: Collection;
  choice: CurrencyChoice;
}): ReactNode {
  const shade = collection.shades.find(candidate => candidate.active);
  if (!shade) {
    return null;
  }
  const caption = `${shade.name}, per m²`;
  const originalText = formatMoney(shade.basePricePerM2, collection.currency);
  const convertedText = formatMoney(
    convertCollectionPrice(shade.basePricePerM2, choice),
    choice.currency,
  );
  return (
    <Card
      accessible
      aria-label={`${caption}: ${originalText} becomes ${convertedText}`}
      style={styles.card}
    >
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
      <View style={styles.prices}>
        <Text tone="secondary">{originalText}</Text>
        <Icon icon={ArrowRight} tone="secondary" size={16} />
        <Text variant="title">{convertedText}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
