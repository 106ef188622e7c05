import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DecimalSheet } from '../../../components/DecimalSheet';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { StackScreen } from '../../../components/StackScreen';
import { formatMoney } from '../../../domain/money';
import { priceFieldSchema } from '../../../domain/numberInput';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPricing } from '../../../store/settings/selectors';
import { pricingChanged } from '../../../store/settings/slice';
import { OverrideSheet } from './OverrideSheet';
import { describeEdgePrice, type OverridablePrice } from './priceOverrides';

const PRICE_FIELDS = [
  {
    name: 'cutoutPrice',
    title: 'Sink cutout',
    label: 'Price per cutout',
    hint: 'Charged for each undermount sink.',
  },
  {
    name: 'upstandPricePerM',
    title: 'Upstand',
    label: 'Price per metre',
    hint: 'Charged in addition to the upstand’s stone.',
  },
] as const;

export function ProcessingPricesScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pricing = useAppSelector(selectPricing);
  const { edges } = useAppSelector(selectCollection);
  const [editedField, setEditedField] = useState<(typeof PRICE_FIELDS)[number] | null>(null);
  const [editedEdge, setEditedEdge] = useState<OverridablePrice | null>(null);
  const { currency } = pricing;
  const edgePrices = edges
    .filter(edge => edge.active || Object.hasOwn(pricing.edgePriceOverrides, edge.id))
    .map(edge => describeEdgePrice(edge, pricing));

  return (
    <StackScreen title="Processing prices" onBack={navigation.goBack}>
      <ListSection title="Cutout and upstand">
        {PRICE_FIELDS.map(field => (
          <ListRow
            key={field.name}
            title={field.title}
            subtitle={field.label}
            value={formatMoney(pricing[field.name], currency)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </ListSection>
      <ListSection
        title="Edges, per metre"
        footer="All prices are before the coefficient. Your own prices stay when the collection is updated."
      >
        {edgePrices.map(price => (
          <ListRow
            key={price.id}
            title={price.name}
            subtitle={price.isOverridden ? 'Your price' : undefined}
            subtitleTone="accent"
            value={formatMoney(price.unitPrice, currency)}
            onPress={() => setEditedEdge(price)}
          />
        ))}
      </ListSection>
      {editedField && (
        <DecimalSheet
          title={editedField.title}
          label={editedField.label}
          hint={editedField.hint}
          suffix={currency}
          value={pricing[editedField.name]}
          minDecimalCount={2}
          schema={priceFieldSchema}
          onSubmit={price => dispatch(pricingChanged({ [editedField.name]: price }))}
          onClose={() => setEditedField(null)}
        />
      )}
      {editedEdge && <OverrideSheet price={editedEdge} onClose={() => setEditedEdge(null)} />}
    </StackScreen>
  );
}
