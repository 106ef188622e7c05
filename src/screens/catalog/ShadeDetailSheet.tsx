import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../components/theme';
import type { Shade } from '../../domain/collection';
import { getShadePrice } from '../../domain/pricing';
import { selectInstalledCollection } from '../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, selectUnitPriceFormatter } from '../../store/settings/selectors';
import { favoriteShadeToggled } from '../../store/settings/slice';
import { formatShadeCode } from './shadeText';

/** Below this window height, a square swatch would push the price out of view. */
const MIN_SQUARE_SWATCH_WINDOW_HEIGHT = 830;

interface ShadeDetailSheetProps {
  shade: Shade;
  onClose: () => void;
}

export function ShadeDetailSheet({ shade, onClose }: ShadeDetailSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { pricing, isClientView, favoriteShadeIds } = useAppSelector(selectSettings);
  const isSample = useAppSelector(state => selectInstalledCollection(state).isSample);
  const formatUnitPrice = useAppSelector(selectUnitPriceFormatter);
  const { height: windowHeight } = useWindowDimensions();
  const { unitPrice, isOverridden } = getShadePrice(shade, pricing);
  const isFavorite = favoriteShadeIds.includes(shade.id);
  const isOverrideShown = isOverridden && !isClientView;

  return (
    <Sheet
      title={shade.name}
      subtitle={formatShadeCode(shade)}
      onClose={onClose}
      footer={
        <Button
          label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
          icon={isFavorite ? HeartOff : Heart}
          variant={isFavorite ? 'secondary' : 'primary'}
          onPress={() => dispatch(favoriteShadeToggled(shade.id))}
        />
      }
    >
      <ShadeSwatch
        shade={shade}
        radius={radii.card}
        style={windowHeight < MIN_SQUARE_SWATCH_WINDOW_HEIGHT && styles.landscapeSwatch}
      />
      <View style={styles.priceRow}>
        <View accessible style={styles.price}>
          <Text variant="total">{formatUnitPrice(unitPrice)}</Text>
          <Text tone="secondary">per m²</Text>
        </View>
        <View>
          {isOverrideShown && <Badge label="Your price" tone="info" />}
          {isSample && !isOverrideShown && <Badge label="Sample price" tone="warning" />}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  landscapeSwatch: { aspectRatio: 5 / 4 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  price: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
