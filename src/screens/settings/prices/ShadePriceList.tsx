import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { RESULT_LIST_PROPS, useScrollReset } from '../../../components/resultList';
import { ShadeSwatch } from '../../../components/ShadeSwatch';
import { radii, spacing } from '../../../components/theme';
import type { Shade } from '../../../domain/collection';
import { formatMoney } from '../../../domain/money';
import type { PricingSettings } from '../../../domain/pricing';
import { describeShadePrice, type OverridablePrice } from './priceOverrides';

interface ShadePriceListProps {
  shades: Shade[];
  pricing: PricingSettings;
  /** The list returns to its top when this changes. */
  searchKey: string;
  emptyState: ReactElement;
  onPressPrice: (price: OverridablePrice) => void;
}

export function ShadePriceList({
  shades,
  pricing,
  searchKey,
  emptyState,
  onPressPrice,
}: ShadePriceListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useScrollReset<Shade>(searchKey);

  function renderShade({ item: shade }: { item: Shade }): ReactElement {
    const price = describeShadePrice(shade, pricing);
    return (
      <ListRow
        title={price.name}
        subtitle={price.isOverridden ? `${price.description} · Your price` : price.description}
        subtitleTone={price.isOverridden ? 'accent' : 'secondary'}
        value={formatMoney(price.unitPrice, pricing.currency)}
        valueTone={price.isOverridden ? 'accent' : 'primary'}
        leading={<ShadeSwatch shade={shade} size={40} radius={radii.small} />}
        onPress={() => onPressPrice(price)}
      />
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={shades}
        renderItem={renderShade}
        keyExtractor={shade => shade.id}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        {...RESULT_LIST_PROPS}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With the rows' own padding, this makes up the screen's margin.
  list: { flex: 1, paddingHorizontal: spacing.screen - spacing.lg },
});
