import Big from 'big.js';
import type { ReactNode } from 'react';
import { DecimalSheet } from '../../../components/DecimalSheet';
import { formatMoney } from '../../../domain/money';
import { priceFieldSchema } from '../../../domain/numberInput';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPricing } from '../../../store/settings/selectors';
import { priceOverrideChanged } from '../../../store/settings/slice';
import type { OverridablePrice } from './priceOverrides';

export function OverrideSheet({
  price,
  onClose,
}: {
  price: OverridablePrice;
  onClose: () => void;
}): ReactNode {
  const { table, id, unitPrice, isOverridden } = price;
  const dispatch = useAppDispatch();
  const { currency } = useAppSelector(selectPricing);

  function savePrice(typedPrice: string): void {
    // Saving the collection's price unchanged must not detach it from later collection updates.
    if (!new Big(typedPrice).eq(unitPrice)) {
      dispatch(priceOverrideChanged({ table, id, price: typedPrice }));
    }
  }

  function removeOverride(): void {
    dispatch(priceOverrideChanged({ table, id, price: null }));
  }

  return (
    <DecimalSheet
      title={price.name}
      subtitle={price.description}
      label={`Your price per ${price.unitLabel}`}
      suffix={currency}
      hint={`The collection’s price is ${formatMoney(price.collectionPrice, currency)}.`}
      value={unitPrice.toFixed()}
      minDecimalCount={2}
      schema={priceFieldSchema}
      onSubmit={savePrice}
      onRemove={isOverridden ? removeOverride : undefined}
      onClose={onClose}
    />
  );
}
