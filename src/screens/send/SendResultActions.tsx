import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { canRetrySend, type EmailSend } from '../../domain/emailSend';
import { useAppDispatch } from '../../store/hooks';
import { retrySend } from '../../store/outbox/thunks';

interface SendResultActionsProps {
  send: EmailSend;
  onShowForm: () => void;
  onDone: () => void;
}

export function SendResultActions({ send, onShowForm, onDone }: SendResultActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ButtonRow>
      <Button
        label={send.status === 'failed' ? 'Edit email' : 'Send another'}
        variant="secondary"
        onPress={onShowForm}
      />
      {canRetrySend(send) ? (
        <Button label="Retry" onPress={() => dispatch(retrySend(send.id))} />
      ) : (
        <Button label="Done" onPress={onDone} />
      )}
    </ButtonRow>
  );
}
