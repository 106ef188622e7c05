import { useState, type ReactNode } from 'react';
import { DecimalSheet } from '../../../components/DecimalSheet';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { formatDate } from '../../../domain/dates';
import { formatCoefficient } from '../../../domain/decimalText';
import {
  formatPercent,
  ownCoefficientFieldSchema,
  percentFieldSchema,
  type Quote,
} from '../../../domain/quote';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { editQuote, type QuoteChanges } from '../../../store/quotes/drafts';
import { selectIsClientView, selectPricing } from '../../../store/settings/selectors';
import { ExpirySheet } from './ExpirySheet';

type PricingField = 'coefficient' | 'discountPercent' | 'taxPercent' | 'expiryDate';

const PERCENT_TEXTS = {
  discountPercent: { title: 'Discount', hint: 'Taken from the subtotal of tops and services.' },
  taxPercent: { title: 'Tax', hint: 'Added after the discount.' },
};

export function PricingSection({ quote }: { quote: Quote }): ReactNode {
  const dispatch = useAppDispatch();
  const isClientView = useAppSelector(selectIsClientView);
  const defaultCoefficient = useAppSelector(state => selectPricing(state).coefficient);
  const [editedField, setEditedField] = useState<PricingField | null>(null);
  const saveChanges = (changes: QuoteChanges): void => dispatch(editQuote(quote.id, changes));
  const closeSheet = (): void => setEditedField(null);
  return (
    <>
      <ListSection title="Pricing">
        {!isClientView && (
          <ListRow
            title="Coefficient"
            subtitle={quote.coefficient === null ? 'From Settings' : 'For this quote only'}
            value={formatCoefficient(quote.coefficient ?? defaultCoefficient)}
            onPress={() => setEditedField('coefficient')}
          />
        )}
        <ListRow
          title="Discount"
          value={formatPercent(quote.discountPercent)}
          onPress={() => setEditedField('discountPercent')}
        />
        <ListRow
          title="Tax"
          value={formatPercent(quote.taxPercent)}
          onPress={() => setEditedField('taxPercent')}
        />
        <ListRow
          title="Valid until"
          value={formatDate(quote.expiryDate)}
          onPress={() => setEditedField('expiryDate')}
        />
      </ListSection>
      {editedField === 'coefficient' && (
        <DecimalSheet
          title="Coefficient"
          label="Coefficient for this quote"
          prefix="×"
          hint={`Leave it empty to use ${formatCoefficient(defaultCoefficient)} from Settings. It applies to tops only, and no PDF shows it.`}
          value={quote.coefficient}
          schema={ownCoefficientFieldSchema}
          onSubmit={coefficient => saveChanges({ coefficient })}
          onClose={closeSheet}
        />
      )}
      {(editedField === 'discountPercent' || editedField === 'taxPercent') && (
        <DecimalSheet
          {...PERCENT_TEXTS[editedField]}
          label="Percentage"
          suffix="%"
          value={quote[editedField]}
          schema={percentFieldSchema}
          onSubmit={percent => saveChanges({ [editedField]: percent })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'expiryDate' && (
        <ExpirySheet
          expiryDate={quote.expiryDate}
          onChange={expiryDate => saveChanges({ expiryDate })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
