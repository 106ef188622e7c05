import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { APPEARANCE_BY_SEVERITY } from '../../components/severity';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { radii, spacing, useTheme } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createFileName } from '../../domain/documents';
import type { EmailSend } from '../../domain/emailSend';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { CancelSendButton } from './CancelSendButton';
import { APPEARANCE_BY_STATUS, formatStatus, formatStatusDetail } from './sendStatus';
import type { SendSubject } from './sendSubject';

const SYMBOL_SIZE = 80;

/** The live status of the send that the user just made. */
export function SendResult({
  send,
  subject,
}: {
  send: EmailSend;
  subject: SendSubject;
}): ReactNode {
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const { label, icon, severity } = APPEARANCE_BY_STATUS[send.status];
  const { tone, background } = APPEARANCE_BY_SEVERITY[severity];
  useAnnouncement(formatStatus(send, isOnline));
  return (
    <>
      <View style={styles.status}>
        <View style={[styles.symbol, { backgroundColor: colors[background] }]}>
          {send.status === 'sending' && isOnline ? (
            <Spinner size="large" />
          ) : (
            <Icon icon={icon} tone={tone} size={38} />
          )}
        </View>
        <Text role="heading" variant="total" align="center">
          {label}
        </Text>
        <Text tone="secondary" align="center">
          {formatStatusDetail(send, isOnline)}
        </Text>
      </View>
      <ListSection>
        <ListRow
          icon={Mail}
          title={send.recipient}
          subtitle={send.replyTo && `Replies go to ${send.replyTo}`}
        />
        <ListRow
          icon={FileText}
          title={createFileName(send.title, 'pdf')}
          subtitle={subject.describeAttachment(send.includeEstimate)}
        />
      </ListSection>
      {send.status === 'queued' && <CancelSendButton send={send} label="Cancel this email" />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
