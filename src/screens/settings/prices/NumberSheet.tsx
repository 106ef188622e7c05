import { zodResolver } from '@hookform/resolvers/zod';
import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { formatDecimal } from '../../../domain/settings';

interface NumberSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  hint: string;
  suffix?: string;
  value: Big.BigSource;
  schema: z.ZodType<string, string>;
  onSave: (value: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Edits one price or factor. Nothing changes until a valid value is saved. */
export function NumberSheet({
  title,
  subtitle,
  value,
  schema,
  onSave,
  onClose,
  children,
  ...fieldProps
}: NumberSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ number: schema })),
    defaultValues: { number: formatDecimal(value, 2) },
  });
  const saveNumber = handleSubmit(({ number }) => {
    onSave(number);
    onClose();
  });
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={saveNumber} />}
    >
      <FormTextField
        control={control}
        name="number"
        kind="decimal"
        autoFocus
        onSubmitEditing={saveNumber}
        {...fieldProps}
      />
      {children}
    </Sheet>
  );
}
