import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { formatDecimal } from '../../../domain/decimalText';
import { MAX_TERMS_LENGTH, quoteDefaultsFormSchema } from '../../../domain/settings/detailForms';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/selectors';
import { settingsChanged } from '../../../store/settings/slice';
import { FormScreen } from './FormScreen';

export function QuoteDefaultsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { defaultTaxPercent, quoteTerms } = useAppSelector(selectSettings);
  const form = useForm({
    resolver: zodResolver(quoteDefaultsFormSchema),
    defaultValues: { defaultTaxPercent: formatDecimal(defaultTaxPercent), quoteTerms },
  });
  return (
    <FormScreen
      title="Tax and terms"
      introduction="Quotes that you have already sent stay as they were."
      form={form}
      onSave={values => dispatch(settingsChanged(values))}
    >
      <FormTextField
        control={form.control}
        name="defaultTaxPercent"
        label="Default tax"
        kind="decimal"
        suffix="%"
        hint="Each new quote starts with this rate."
      />
      <FormTextField
        control={form.control}
        name="quoteTerms"
        label="Terms"
        multiline
        counterLimit={MAX_TERMS_LENGTH}
        hint="Printed after the totals: deposit, lead time, warranty."
      />
    </FormScreen>
  );
}
