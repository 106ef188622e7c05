import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollRow } from './ScrollRow';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

/** The most used come first, since a narrow field shows only three without scrolling. */
const FRACTIONS = '1/4 1/2 3/4 1/8 3/8 5/8 7/8 1/16 3/16 5/16 7/16 9/16 11/16 13/16 15/16'.split(
  ' ',
);

/** The inch fractions that a phone's numeric keyboard cannot type. */
export function FractionKeys({ onSelect }: { onSelect: (fraction: string) => void }): ReactNode {
  const styles = useStyles();
  return (
    // Cancelling the pointer event leaves the focus in the input.
    <View
      role="toolbar"
      aria-label="Inch fractions"
      onPointerDown={event => event.preventDefault()}
    >
      <ScrollRow bleed={0}>
        {FRACTIONS.map(fraction => (
          <Touchable
            key={fraction}
            aria-label={`${fraction} inch`}
            onPress={() => onSelect(fraction)}
            style={styles.key}
          >
            <Text variant="bodyStrong" tone="accent">
              {fraction}
            </Text>
          </Touchable>
        ))}
      </ScrollRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.accentMuted,
  },
}));
