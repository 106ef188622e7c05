import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { projectNameSchema } from '../../domain/project';

const nameFormSchema = z.object({ name: projectNameSchema });

interface ProjectNameSheetProps {
  title: string;
  submitLabel: string;
  defaultName?: string;
  /** Shown under the name. */
  children?: ReactNode;
  onSubmit: (name: string) => void;
  /** Also called just before `onSubmit`. */
  onClose: () => void;
}

export function ProjectNameSheet({
  title,
  submitLabel,
  defaultName = '',
  children,
  onSubmit,
  onClose,
}: ProjectNameSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: defaultName },
  });
  const submitName = handleSubmit(({ name }) => {
    onClose();
    onSubmit(name);
  });
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Main bathroom"
        autoFocus
        selectTextOnFocus={defaultName !== ''}
        // With further choices below, the return key only closes the keyboard.
        onSubmitEditing={children ? undefined : () => submitName()}
      />
      {children}
    </Sheet>
  );
}
