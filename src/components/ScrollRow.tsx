import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from './theme';

interface ScrollRowProps {
  children: ReactNode;
  /** The parent's horizontal padding, which the row scrolls across. */
  bleed?: number;
}

/** A horizontally scrolling row of chips or option cards. */
export function ScrollRow({ children, bleed = spacing.screen }: ScrollRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.row, { marginHorizontal: -bleed }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: bleed }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
});
