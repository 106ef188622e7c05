import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface TabButtonProps {
  label: string;
  icon: IconComponent;
  iconSize?: number;
  selected: boolean;
  /** Underlines the selected tab. */
  hasIndicator?: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  iconSize,
  selected,
  hasIndicator,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size={iconSize} tone={tone} />
      {/* A row of tabs cannot grow with the text, so iOS shows the label enlarged on a long press. */}
      <Text variant="tabLabel" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      {hasIndicator && selected && <View style={styles.indicator} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
