import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { companyFormSchema } from '../../../domain/settings/detailForms';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/selectors';
import { settingsChanged } from '../../../store/settings/slice';
import { FormScreen } from './FormScreen';

export function CompanyDetailsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const defaultValues = useAppSelector(selectSettings).company;
  const form = useForm({ resolver: zodResolver(companyFormSchema), defaultValues });
  return (
    <FormScreen
      title="Company details"
      introduction="These make the letterhead of your quotes. Leave out what you do not need."
      form={form}
      onSave={company => dispatch(settingsChanged({ company }))}
    >
      <FormTextField control={form.control} name="name" label="Company name" kind="name" />
      <FormTextField control={form.control} name="address" label="Address" kind="name" multiline />
      <FormTextField control={form.control} name="phone" label="Phone" kind="phone" />
      <FormTextField control={form.control} name="email" label="Email" kind="email" />
      <FormTextField control={form.control} name="taxId" label="Tax or VAT number" kind="code" />
    </FormScreen>
  );
}
