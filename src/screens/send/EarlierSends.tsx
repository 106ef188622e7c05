import type { ReactNode } from 'react';
import { ListSection } from '../../components/ListSection';
import type { SendSource } from '../../domain/emailSend';
import { useAppSelector } from '../../store/hooks';
import { selectSourceSends } from '../../store/outbox/selectors';
import { SendRow } from './SendRow';

const MAX_ROW_COUNT = 20;

interface EarlierSendsProps {
  source: SendSource;
  excludedSendId?: string;
}

export function EarlierSends({ source, excludedSendId }: EarlierSendsProps): ReactNode {
  const sends = useAppSelector(state => selectSourceSends(state, source)).filter(
    send => send.id !== excludedSendId,
  );
  if (sends.length === 0) {
    return null;
  }
  return (
    <ListSection
      title="Earlier sends"
      footer={
        sends.length > MAX_ROW_COUNT ? 'Older ones are in Settings, under Send history.' : undefined
      }
    >
      {sends.slice(0, MAX_ROW_COUNT).map(send => (
        <SendRow key={send.id} send={send} />
      ))}
    </ListSection>
  );
}
