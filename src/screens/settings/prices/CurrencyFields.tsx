import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/FormTextField';
import { spacing } from '../../../components/theme';
import {
  COMMON_CURRENCY_CODES,
  parseCurrencyCode,
  type CurrencyChoice,
  type CurrencyForm,
} from '../../../domain/settings';

interface CurrencyFieldsProps {
  form: UseFormReturn<CurrencyForm, unknown, CurrencyChoice>;
  collectionCurrency: string;
}

export function CurrencyFields({ form, collectionCurrency }: CurrencyFieldsProps): ReactNode {
  const { control, setValue } = form;
  const currency = parseCurrencyCode(useWatch({ control, name: 'currency' }), collectionCurrency);
  return (
    <>
      <View role="radiogroup" aria-label="Common currencies" style={styles.chips}>
        {[...new Set([collectionCurrency, ...COMMON_CURRENCY_CODES])].map(code => (
          <Chip
            key={code}
            label={code}
            selected={code === currency}
            onPress={() => setValue('currency', code, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="currency"
        label="Currency code"
        kind="code"
        selectTextOnFocus
        hint="Choose one above, or type any other code."
      />
      {currency !== null && currency !== collectionCurrency && (
        <FormTextField
          control={control}
          name="exchangeRate"
          label="Exchange rate"
          kind="decimal"
          prefix={`1 ${collectionCurrency} =`}
          suffix={currency}
          hint="A rate of 1 keeps the collection’s numbers and only relabels them."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
