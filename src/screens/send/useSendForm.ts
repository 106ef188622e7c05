import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import {
  emailAddressSchema,
  isEstimateIncludedByDefault,
  noteSchema,
  optionalEmailAddressSchema,
  type RecipientRole,
} from '../../domain/emailSend';
import { getExportErrorMessage } from '../../store/documents';
import { useAppDispatch } from '../../store/hooks';
import { enqueueSend } from '../../store/outbox/thunks';
import { settingsChanged } from '../../store/settings/slice';
import type { SendSubject } from './sendSubject';

const sendFormSchema = z.object({
  recipient: emailAddressSchema,
  note: noteSchema,
  senderEmail: optionalEmailAddressSchema,
});

type SendFormValues = z.infer<typeof sendFormSchema>;

export interface SendForm {
  control: Control<SendFormValues>;
  role: RecipientRole;
  includeEstimate: boolean;
  hasUnsentText: boolean;
  isSubmitting: boolean;
  /** Says why the last submit stored nothing. */
  errorMessage: string | null;
  setRecipient(recipient: string): void;
  clearRecipient(): void;
  setRole(role: RecipientRole): void;
  setIncludeEstimate(includeEstimate: boolean): void;
  submitForm(): void;
}

export function useSendForm(subject: SendSubject, onEnqueued: (sendId: string) => void): SendForm {
  const dispatch = useAppDispatch();
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(sendFormSchema),
    defaultValues: { recipient: subject.defaultRecipient ?? '', note: '', senderEmail: '' },
  });
  const [role, setRole] = useState<RecipientRole>('customer');
  // Null follows the role's default.
  const [estimateChoice, setEstimateChoice] = useState<boolean | null>(null);
  const includeEstimate = estimateChoice ?? isEstimateIncludedByDefault(role);
  // A second tap can arrive before the render that disables the button.
  const isEnqueuing = useRef(false);

  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function enqueueEmail({ senderEmail, ...fields }: SendFormValues): Promise<void> {
    Keyboard.dismiss();
    if (senderEmail !== '') {
      dispatch(settingsChanged({ senderEmail }));
    }
    const draft = {
      ...fields,
      source: subject.source,
      title: subject.title,
      role,
      includeEstimate,
    };
    try {
      const sendId = await dispatch(enqueueSend(draft, subject.createDocument(includeEstimate)));
      reset({ ...fields, senderEmail: '' });
      onEnqueued(sendId);
    } catch (error) {
      setErrorMessage(`Nothing was sent. ${getExportErrorMessage(error)}`);
    }
  }

  async function submitForm(): Promise<void> {
    if (!isEnqueuing.current) {
      isEnqueuing.current = true;
      setErrorMessage(null);
      await handleSubmit(enqueueEmail)();
      isEnqueuing.current = false;
    }
  }

  return {
    control,
    role,
    includeEstimate,
    hasUnsentText: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    errorMessage,
    setRecipient: recipient =>
      setValue('recipient', recipient, { shouldDirty: true, shouldValidate: true }),
    clearRecipient: () => reset({ ...getValues(), recipient: '' }),
    setRole(nextRole) {
      setRole(nextRole);
      // Prices that were switched off stay off; prices that were switched on were for another role.
      setEstimateChoice(choice => (choice === false || nextRole === role ? choice : null));
    },
    setIncludeEstimate: setEstimateChoice,
    submitForm,
  };
}
