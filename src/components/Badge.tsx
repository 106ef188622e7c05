import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { APPEARANCE_BY_SEVERITY, type Severity } from './severity';
import { Text } from './Text';
import { radii, spacing, useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: Severity;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const appearance = APPEARANCE_BY_SEVERITY[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[appearance.background] }, style]}>
      {icon && <Icon icon={icon} tone={appearance.tone} size={14} />}
      <Text variant="captionMedium" tone={appearance.tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
