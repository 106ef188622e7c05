import { memo } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { APPEARANCE_BY_SEVERITY } from '../../components/severity';
import { canRetrySend, type EmailSend } from '../../domain/emailSend';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retrySend } from '../../store/outbox/thunks';
import { CancelSendButton } from './CancelSendButton';
import { APPEARANCE_BY_STATUS, formatStatus } from './sendStatus';

interface SendRowProps {
  send: EmailSend;
  /** Adds the project's name or the quote's title. */
  showTitle?: boolean;
}

export const SendRow = memo(function SendRowView({ send, showTitle }: SendRowProps) {
  const dispatch = useAppDispatch();
  const status = formatStatus(send, useAppSelector(selectIsOnline));
  const { icon, severity } = APPEARANCE_BY_STATUS[send.status];
  return (
    <ListRow
      icon={icon}
      iconTone={APPEARANCE_BY_SEVERITY[severity].tone}
      title={send.recipient}
      subtitle={showTitle ? `${send.title}\n${status}` : status}
      trailing={
        send.status === 'queued' ? (
          <CancelSendButton key={send.id} send={send} label="Cancel" />
        ) : (
          canRetrySend(send) && (
            <Button
              label="Retry"
              variant="text"
              aria-label={`Retry the email to ${send.recipient}`}
              onPress={() => dispatch(retrySend(send.id))}
            />
          )
        )
      }
    />
  );
});
