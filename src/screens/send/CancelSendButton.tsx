import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { EmailSend } from '../../domain/emailSend';
import { useAppDispatch } from '../../store/hooks';
import { cancelSend } from '../../store/outbox/thunks';

/** Stops a queued email, for example after a wrong measurement was noticed. */
export function CancelSendButton({ send, label }: { send: EmailSend; label: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="dangerText"
        aria-label={`Cancel the email to ${send.recipient}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title="Cancel this email?"
          message={`It leaves the queue. If the connection dropped while it was going out, ${send.recipient} may already have it.`}
          confirmLabel="Cancel email"
          cancelLabel="Keep it"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => dispatch(cancelSend(send.id))}
        />
      )}
    </>
  );
}
