import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatDecimal } from '../domain/decimalText';
import { FormTextField } from './FormTextField';
import type { DecimalValue } from '../domain/money';
import { FormSheet } from './FormSheet';

interface DecimalSheetProps<Value> {
  title: string;
  subtitle?: string;
  label: string;
  hint: string;
  prefix?: string;
  suffix?: string;
  /** Null is an empty field. */
  value: DecimalValue | null;
  minDecimalCount?: number;
  schema: z.ZodType<Value, string>;
  onSubmit: (value: Value) => void;
  /** Adds a Remove button. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one price, factor or percentage. */
export function DecimalSheet<Value>({
  title,
  subtitle,
  value,
  minDecimalCount,
  schema,
  onSubmit,
  onRemove,
  onClose,
  ...fieldProps
}: DecimalSheetProps<Value>): ReactNode {
  const form = useForm<{ decimal: string }, unknown, { decimal: Value }>({
    resolver: zodResolver(z.object({ decimal: schema })),
    defaultValues: { decimal: value === null ? '' : formatDecimal(value, minDecimalCount) },
  });
  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      onRemove={onRemove}
      form={form}
      onSubmit={({ decimal }) => onSubmit(decimal)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="decimal"
        kind="decimal"
        autoFocus
        {...fieldProps}
      />
    </FormSheet>
  );
}
