import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessibleName } from '../../components/accessibleName';
import { Icon } from '../../components/Icon';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import type { Shade } from '../../domain/collection';
import { formatShadeCode } from './shadeText';

export const CELL_GAP = spacing.sm;
const MARK_SIZE = 26;

export type ShadeCellRole = 'button' | 'radio' | 'checkbox';

interface ShadeCellProps {
  shade: Shade;
  role: ShadeCellRole;
  isSelected: boolean;
  isFavorite: boolean;
  totalText?: string;
  onPress: (shade: Shade) => void;
}

export const ShadeCell = memo(function ShadeGridCell({
  shade,
  role,
  isSelected,
  isFavorite,
  totalText,
  onPress,
}: ShadeCellProps) {
  const styles = useStyles();
  const label = formatAccessibleName([
    shade.name,
    shade.articleCode,
    shade.group,
    totalText,
    isFavorite && 'favourite',
  ]);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress(shade)}
      style={styles.cell}
    >
      <View style={styles.picture}>
        <ShadeSwatch shade={shade} />
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.selectionRing]}>
            <View style={[styles.mark, styles.selectionMark]}>
              <Icon icon={Check} tone="onAccent" size={16} strokeWidth={2.8} />
            </View>
          </View>
        )}
        {isFavorite && (
          <View style={[styles.mark, styles.favoriteMark]}>
            <Icon icon={Heart} tone="accent" size={14} filled />
          </View>
        )}
      </View>
      <Text variant="captionStrong" numberOfLines={2}>
        {shade.name}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.code}>
        {formatShadeCode(shade)}
      </Text>
      {!!totalText && (
        <Text variant="captionStrong" tone="accent">
          {totalText}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { marginHorizontal: CELL_GAP / 2, marginBottom: spacing.lg },
  picture: { marginBottom: 6 },
  code: { fontSize: 12, letterSpacing: -0.2 },
  selectionRing: {
    borderRadius: radii.field,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 2px ${colors.background}`,
  },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectionMark: {
    right: 5,
    bottom: 5,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 2px ${colors.background}`,
  },
  favoriteMark: { top: spacing.sm, right: spacing.sm, backgroundColor: colors.surfaceFloating },
}));
