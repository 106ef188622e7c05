import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { senderFormSchema } from '../../../domain/settings/detailForms';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/selectors';
import { settingsChanged } from '../../../store/settings/slice';
import { FormScreen } from './FormScreen';

export function SenderDetailsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { senderName, senderEmail } = useAppSelector(selectSettings);
  const form = useForm({
    resolver: zodResolver(senderFormSchema),
    defaultValues: { senderName, senderEmail },
  });
  return (
    <FormScreen
      title="Name and email"
      introduction="These go with each drawing or quote that you send by email. Both are optional."
      form={form}
      onSave={values => dispatch(settingsChanged(values))}
    >
      <FormTextField
        control={form.control}
        name="senderName"
        label="Your name"
        kind="name"
        autoComplete="name"
        hint="Shown as the sender."
      />
      <FormTextField
        control={form.control}
        name="senderEmail"
        label="Your email"
        kind="email"
        hint="Replies come to this address."
      />
    </FormScreen>
  );
}
