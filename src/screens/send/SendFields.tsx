import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../components/theme';
import { createFileName } from '../../domain/documents';
import { MAX_NOTE_LENGTH, type RecipientRole } from '../../domain/emailSend';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { RecipientSuggestions } from './RecipientSuggestions';
import type { SendSubject } from './sendSubject';
import type { SendForm } from './useSendForm';

const ROLE_OPTIONS: { value: RecipientRole; label: string }[] = [
  { value: 'customer', label: 'Customer' },
  { value: 'designer', label: 'Designer' },
  { value: 'manufacturer', label: 'Manufacturer' },
];

export function SendFields({ form, subject }: { form: SendForm; subject: SendSubject }): ReactNode {
  const { control, includeEstimate } = form;
  const hasSenderEmail = useAppSelector(state => selectSettings(state).senderEmail !== '');
  // The address is saved on Send, and stays in view if that send cannot be stored.
  const isSenderEmailTyped = useWatch({ control, name: 'senderEmail' }) !== '';
  return (
    <>
      <View style={styles.recipient}>
        <FormTextField
          control={control}
          name="recipient"
          label="To"
          kind="email"
          placeholder="name@example.com"
        />
        <RecipientSuggestions form={form} />
        <SegmentedControl
          label="Recipient’s role"
          options={ROLE_OPTIONS}
          value={form.role}
          onChange={form.setRole}
        />
      </View>
      {(!hasSenderEmail || isSenderEmailTyped) && (
        <FormTextField
          control={control}
          name="senderEmail"
          label="Your email (optional)"
          kind="email"
          hint="So that replies reach you. Saved in Settings."
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        counterLimit={MAX_NOTE_LENGTH}
      />
      <ListSection>
        <ListRow
          icon={FileText}
          title={createFileName(subject.title, 'pdf')}
          subtitle={subject.describeAttachment(includeEstimate)}
        />
        <SwitchRow
          title={subject.estimateSwitchLabel}
          value={includeEstimate}
          onChange={form.setIncludeEstimate}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({ recipient: { gap: spacing.sm } });
