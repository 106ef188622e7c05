import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  children: ReactNode;
  onSubmit: (values: Output) => void;
  /** Adds a Remove button. */
  onRemove?: () => void;
  /** Also called just before `onSubmit` and `onRemove`. */
  onClose: () => void;
}

/** Submits only a valid form, and asks before typed text is discarded. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  onSubmit,
  onRemove,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit(values => {
    sheetProps.onClose();
    onSubmit(values);
  });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={isDirty}
      footer={
        <ButtonRow>
          {onRemove && (
            <Button
              label="Remove"
              variant="secondary"
              onPress={() => {
                sheetProps.onClose();
                onRemove();
              }}
            />
          )}
          <Button label={submitLabel} onPress={submitForm} />
        </ButtonRow>
      }
    />
  );
}
