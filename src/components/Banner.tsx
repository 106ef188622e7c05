import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { APPEARANCE_BY_SEVERITY, type Severity } from './severity';
import { Text } from './Text';
import { radii, sizes, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Severity;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const appearance = APPEARANCE_BY_SEVERITY[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[appearance.background] }]}>
      <View style={styles.body}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={[styles.notice, isLargeText && styles.fullWidth]}
        >
          <Icon icon={icon ?? appearance.icon} tone={appearance.tone} size={18} />
          <View style={styles.texts}>
            {!!title && (
              <Text variant="captionStrong" tone={appearance.tone}>
                {title}
              </Text>
            )}
            <Text variant={title ? 'caption' : 'captionMedium'} tone={appearance.tone}>
              {message}
            </Text>
          </View>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" tone={appearance.tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          label="Dismiss"
          tone={appearance.tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: radii.field },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  notice: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
