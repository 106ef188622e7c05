import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { StackScreen } from '../../components/StackScreen';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSend } from '../../store/outbox/selectors';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { EarlierSends } from './EarlierSends';
import { SendFields } from './SendFields';
import { SendResult } from './SendResult';
import { SendResultActions } from './SendResultActions';
import type { SendSubject } from './sendSubject';
import { useSendForm } from './useSendForm';

const TITLE = 'Send by email';

/** The Send screen for any document: the form, and after a tap on Send, that send's live status. */
export function SendComposer({ subject }: { subject: SendSubject }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const [sendId, setSendId] = useState<string | null>(null);
  const send = useAppSelector(state => (sendId === null ? undefined : selectSend(state, sendId)));
  const form = useSendForm(subject, setSendId);
  const { discardDialog } = useDiscardGuard(form.hasUnsentText && !form.isSubmitting);
  // Leaving while the PDF is stored would hide a failure to store it.
  usePreventRemove(form.isSubmitting, () => undefined);

  if (send) {
    const showForm = (): void => {
      if (send.status !== 'failed') {
        form.clearRecipient();
      }
      setSendId(null);
    };
    return (
      // The key drops the form's scroll offset, so that the status starts in view.
      <StackScreen
        key={send.id}
        title={TITLE}
        onBack={navigation.goBack}
        footer={<SendResultActions send={send} onShowForm={showForm} onDone={navigation.goBack} />}
      >
        <SendResult send={send} subject={subject} />
        <EarlierSends source={subject.source} excludedSendId={send.id} />
      </StackScreen>
    );
  }

  const errorMessage = subject.blockingMessage ?? form.errorMessage;
  return (
    <StackScreen
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineMessage tone="danger" message={errorMessage} />
          <InlineMessage
            tone="neutral"
            message={isOnline || errorMessage ? null : 'You are offline. The email will be queued.'}
          />
          <Button
            label="Send"
            icon={Send}
            loading={form.isSubmitting}
            disabled={subject.blockingMessage !== null}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SendFields form={form} subject={subject} />
      <EarlierSends source={subject.source} />
      {discardDialog}
    </StackScreen>
  );
}
