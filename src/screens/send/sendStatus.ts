import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { IconComponent } from '../../components/Icon';
import type { Severity } from '../../components/severity';
import { formatRelativeDateTime } from '../../domain/dates';
import type { EmailSend } from '../../domain/emailSend';

interface StatusAppearance {
  label: string;
  icon: IconComponent;
  severity: Severity;
}

export const APPEARANCE_BY_STATUS: Record<EmailSend['status'], StatusAppearance> = {
  queued: { label: 'Queued', icon: Clock, severity: 'warning' },
  sending: { label: 'Sending', icon: Send, severity: 'info' },
  sent: { label: 'Sent', icon: CircleCheck, severity: 'info' },
  failed: { label: 'Failed', icon: CircleAlert, severity: 'danger' },
};

/** The sentence that follows the status label. */
export function formatStatusDetail(send: EmailSend, isOnline: boolean): string {
  switch (send.status) {
    case 'queued':
      if (!isOnline) {
        return 'Goes out when you are online.';
      }
      return send.attemptCount > 0
        ? 'The server did not answer. Trying again shortly.'
        : 'Goes out in a moment.';
    case 'sending':
      if (send.acceptedAt === null) {
        return 'Uploading the PDF.';
      }
      return isOnline ? 'Waiting for the mail server.' : 'The result shows when you are online.';
    case 'sent':
      return formatRelativeDateTime(send.sentAt ?? send.createdAt);
    case 'failed':
      return send.error ?? '';
  }
}

/** `Sent yesterday at 16:20`, or `Queued. Goes out when you are online.` */
export function formatStatus(send: EmailSend, isOnline: boolean): string {
  const { label } = APPEARANCE_BY_STATUS[send.status];
  const detail = formatStatusDetail(send, isOnline);
  return send.status === 'sent'
    ? `${label} ${detail.charAt(0).toLowerCase()}${detail.slice(1)}`
    : `${label}. ${detail}`;
}
