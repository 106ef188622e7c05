import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { ScrollRow } from '../../components/ScrollRow';
import { useAppSelector } from '../../store/hooks';
import { selectLatestSendsByRecipient } from '../../store/outbox/selectors';
import type { SendForm } from './useSendForm';

const MAX_SUGGESTION_COUNT = 5;

/** Recent recipients that contain the typed text. Choosing one also restores its role. */
export function RecipientSuggestions({ form }: { form: SendForm }): ReactNode {
  const typedText = useWatch({ control: form.control, name: 'recipient' }).trim().toLowerCase();
  const suggestions = useAppSelector(selectLatestSendsByRecipient)
    .filter(send => {
      const address = send.recipient.toLowerCase();
      return address !== typedText && address.includes(typedText);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollRow>
      {suggestions.map(({ recipient, role }) => (
        <Chip
          key={recipient}
          label={recipient}
          aria-label={`Use ${recipient}`}
          icon={History}
          onPress={() => {
            form.setRecipient(recipient);
            form.setRole(role);
          }}
        />
      ))}
    </ScrollRow>
  );
}
