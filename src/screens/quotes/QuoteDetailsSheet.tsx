import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { quoteDetailsFormSchema, type QuoteDetails } from '../../domain/quote';

const EMPTY_DETAILS: QuoteDetails = {
  client: { name: '', address: '', email: '', phone: '' },
  jobName: '',
};

interface QuoteDetailsSheetProps {
  /** Omitted for a new quote. */
  details?: QuoteDetails;
  onSubmit: (details: QuoteDetails) => void;
  onClose: () => void;
}

export function QuoteDetailsSheet({ details, ...callbacks }: QuoteDetailsSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(quoteDetailsFormSchema),
    defaultValues: details ?? EMPTY_DETAILS,
  });
  const { control } = form;
  return (
    <FormSheet
      title={details ? 'Client and job' : 'New quote'}
      submitLabel={details ? 'Save' : 'Create quote'}
      form={form}
      {...callbacks}
    >
      <FormTextField
        control={control}
        name="client.name"
        label="Client’s name"
        kind="name"
        placeholder="A person or a company"
        autoFocus={!details}
      />
      <FormTextField
        control={control}
        name="jobName"
        label="Job (optional)"
        placeholder="Guest bathrooms, floors 1–3"
      />
      <FormTextField control={control} name="client.email" label="Email (optional)" kind="email" />
      <FormTextField control={control} name="client.phone" label="Phone (optional)" kind="phone" />
      <FormTextField
        control={control}
        name="client.address"
        label="Address (optional)"
        kind="name"
        multiline
      />
    </FormSheet>
  );
}
