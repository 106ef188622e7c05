import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatAccessibleName } from './accessibleName';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  /** A picture above the texts, or before them in the `row` layout. */
  media?: ReactNode;
  layout?: 'column' | 'row';
  selected: boolean;
  onPress: () => void;
  /** Disables the card and says why. */
  disabledReason?: string;
  /** `checkbox` when several cards can be selected at once. */
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  title,
  subtitle,
  media,
  layout = 'column',
  selected,
  onPress,
  disabledReason,
  role = 'radio',
  style,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const isDisabled = !!disabledReason;
  return (
    <Touchable
      role={role}
      aria-label={formatAccessibleName([title, subtitle, disabledReason])}
      aria-checked={selected}
      disabled={isDisabled}
      disabledStyle={styles.disabledCard}
      onPress={() => onPress()}
      style={[styles.card, styles[layout], selected && styles.selectedCard, style]}
    >
      {media && <View style={isDisabled && styles.disabledMedia}>{media}</View>}
      <View style={styles.texts}>
        <Text variant="captionStrong" tone={isDisabled ? 'secondary' : 'primary'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
        {isDisabled && (
          <Text variant="caption" tone="warning">
            {disabledReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.md },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
    // A shadow thickens the border without moving the content.
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  disabledCard: { borderStyle: 'dashed' },
  disabledMedia: { opacity: 0.4 },
  texts: { flexShrink: 1 },
}));
