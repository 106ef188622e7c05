import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Amount } from './Amount';
import { Text } from './Text';
import { createThemedStyles, spacing } from './theme';

/** The last row of a `ListSection` of prices. */
export function TotalRow({ totalText }: { totalText: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Total, ${totalText}`} style={styles.row}>
      <Text variant="bodyStrong">Total</Text>
      <Amount variant="total" fittingLength={20} align="right" style={styles.value}>
        {totalText}
      </Amount>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.accentMuted,
  },
  value: { flexGrow: 1, maxWidth: '100%' },
}));
