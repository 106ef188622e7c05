import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn } from './ContentColumn';
import { PinnedTextLimit } from './fontScale';
import { createThemedStyles, spacing } from './theme';

/** The bar at the bottom of a screen that holds its main action, above the home bar. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ContentColumn style={styles.content}>
        <PinnedTextLimit>{children}</PinnedTextLimit>
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: 10 },
}));
