import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAccessibleName } from './accessibleName';
import { useIsLargeText } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, sizes, spacing, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  subtitleTone?: Tone;
  value?: string;
  valueTone?: Tone;
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Lies outside the row's own press target, so it may be a button. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  showChevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'secondary',
  value,
  valueTone,
  icon,
  iconTone = 'accent',
  leading,
  trailing,
  onPress,
  showChevron = !!onPress && !trailing,
  disabled,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <Icon icon={icon} tone={iconTone} />}
      {leading}
      <View style={isLargeText ? styles.stack : styles.titleAndValue}>
        <View style={!isLargeText && styles.titles}>
          <Text tone={titleTone}>{title}</Text>
          {!!subtitle && (
            <Text variant="caption" tone={subtitleTone}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="bodyMedium" tone={valueTone} style={!isLargeText && styles.value}>
            {value}
          </Text>
        )}
      </View>
      {showChevron && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={formatAccessibleName([title, subtitle, value])}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
          pressedStyle={styles.pressedContent}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressedContent: { backgroundColor: colors.surfaceMuted },
  titleAndValue: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { flex: 1 },
  titles: { flex: 1 },
  value: { maxWidth: '66%', textAlign: 'right' },
  trailing: { paddingRight: spacing.lg },
}));
