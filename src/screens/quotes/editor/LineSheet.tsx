import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { lineFormSchema, type QuoteLine } from '../../../domain/quote';
import { useAppDispatch } from '../../../store/hooks';
import { editQuoteLine, removeQuoteLine } from '../../../store/quotes/drafts';

interface LineSheetProps {
  quoteId: string;
  line: QuoteLine;
  onClose: () => void;
}

export function LineSheet({ quoteId, line, onClose }: LineSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: { label: line.label },
  });
  return (
    <FormSheet
      title={line.projectName}
      form={form}
      onSubmit={changes => dispatch(editQuoteLine(quoteId, line.id, changes))}
      onRemove={() => dispatch(removeQuoteLine(quoteId, line.id))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Rooms 101–140"
        hint="Printed in the schedule and on the drawing."
      />
    </FormSheet>
  );
}
