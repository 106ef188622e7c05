import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createThemedStyles, radii, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** Shown under the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** The caller hides the dialog. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Overlay onRequestClose={onCancel}>
      <SafeAreaView style={styles.area}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {!!message && <Text tone="secondary">{message}</Text>}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: spacing.screen,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm },
}));
