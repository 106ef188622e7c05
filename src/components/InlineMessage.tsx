import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { APPEARANCE_BY_SEVERITY, type Severity } from './severity';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface InlineMessageProps {
  /** Nothing is rendered without a message. */
  message?: string | null;
  /** A `neutral` message is a standing note, and is not announced. */
  tone?: Severity;
}

export function InlineMessage({ message = null, tone = 'warning' }: InlineMessageProps): ReactNode {
  const appearance = APPEARANCE_BY_SEVERITY[tone];
  const isAlert = tone !== 'neutral';
  useAnnouncement(isAlert ? message : null);
  if (!message) {
    return null;
  }
  return (
    <View accessible role={isAlert ? 'alert' : undefined} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={appearance.icon} tone={appearance.tone} size={16} />
      </View>
      <Text variant="caption" tone={appearance.tone} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
