import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { ScrollRow } from '../../../components/ScrollRow';
import { formatDecimal } from '../../../domain/decimalText';
import { serviceLineFormSchema, type ServiceLine } from '../../../domain/quote';
import { useAppDispatch } from '../../../store/hooks';
import { removeQuoteLine, saveServiceLine } from '../../../store/quotes/drafts';

const COMMON_SERVICES = ['Delivery', 'Installation', 'Site measurement'];

interface ServiceSheetProps {
  quoteId: string;
  /** Null adds a service. */
  line: ServiceLine | null;
  currency: string;
  onClose: () => void;
}

export function ServiceSheet({ quoteId, line, currency, onClose }: ServiceSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(serviceLineFormSchema),
    defaultValues: { label: line?.label ?? '', amount: line ? formatDecimal(line.amount, 2) : '' },
  });

  function chooseLabel(label: string): void {
    form.setValue('label', label, { shouldDirty: true, shouldValidate: true });
    form.setFocus('amount');
  }

  return (
    <FormSheet
      title={line ? 'Edit service' : 'Add a service'}
      form={form}
      onSubmit={fields => dispatch(saveServiceLine(quoteId, line?.id ?? null, fields))}
      onRemove={line ? () => dispatch(removeQuoteLine(quoteId, line.id)) : undefined}
      onClose={onClose}
    >
      {!line && (
        <ScrollRow>
          {COMMON_SERVICES.map(label => (
            <Chip key={label} label={label} onPress={() => chooseLabel(label)} />
          ))}
        </ScrollRow>
      )}
      <FormTextField control={form.control} name="label" label="Service" />
      <FormTextField
        control={form.control}
        name="amount"
        label="Price"
        kind="decimal"
        suffix={currency}
        hint="For the whole job, before the discount and tax."
      />
    </FormSheet>
  );
}
