import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { replaceInchFraction, type DisplayUnit } from '../domain/length';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { FractionKeys } from './FractionKeys';

/** A length that starts empty. The field holds text, which `createLengthFieldSchema` reads. */
export function FormLengthField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { unit: DisplayUnit }): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <FormTextField
      {...fieldProps}
      kind="decimal"
      suffix={unit}
      focusAccessory={
        unit === 'in' && (
          <FractionKeys
            onSelect={fraction => field.onChange(replaceInchFraction(field.value ?? '', fraction))}
          />
        )
      }
    />
  );
}
