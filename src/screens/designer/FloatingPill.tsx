import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

interface FloatingPillProps {
  icon: IconComponent;
  label: string;
  'aria-label'?: string;
  isWarning?: boolean;
  onPress: () => void;
}

/** A labelled button that stays legible over any wall or stone. */
export function FloatingPill({
  icon,
  label,
  'aria-label': accessibleLabel = label,
  isWarning,
  onPress,
}: FloatingPillProps): ReactNode {
  const styles = useStyles();
  const tone = isWarning ? 'warning' : 'primary';
  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={() => onPress()}
      style={[styles.pill, isWarning && styles.warningPill]}
    >
      <Icon icon={icon} tone={tone} size={isWarning ? 18 : 22} />
      <Text
        variant={isWarning ? 'captionStrong' : 'bodyStrong'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceFloating,
    boxShadow: shadows.floating,
  },
  warningPill: { backgroundColor: colors.warningMuted },
  label: { flexShrink: 1 },
}));
