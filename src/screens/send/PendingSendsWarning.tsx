import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { SendSource } from '../../domain/emailSend';
import { useAppSelector } from '../../store/hooks';
import { selectSourceSends } from '../../store/outbox/selectors';

/** Says what deleting `source` does to its emails that have not gone out. */
export function PendingSendsWarning({ source }: { source: SendSource }): ReactNode {
  const sends = useAppSelector(state => selectSourceSends(state, source));
  const queuedSends = sends.filter(send => send.status === 'queued');
  const sentences = [
    queuedSends.length === 1 &&
      `The email to ${queuedSends[0]?.recipient} is still queued and will not be sent.`,
    queuedSends.length > 1 && `${queuedSends.length} emails are still queued and will not be sent.`,
    sends.some(send => send.status === 'sending') &&
      'An email that is on its way may still arrive.',
  ].filter(Boolean);
  return sentences.length > 0 && <Banner tone="warning" message={sentences.join(' ')} />;
}
