import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContentColumn } from './ContentColumn';
import { FieldScrollView } from './FieldScrollView';
import { spacing } from './theme';

export interface ScreenBodyProps {
  children: ReactNode;
  /** False for content that scrolls itself, such as a list. It then gets no padding. */
  scrollable?: boolean;
  /** Allows grids and pictures more width on tablets. */
  wide?: boolean;
}

export function ScreenBody({
  children,
  scrollable = true,
  wide,
  bottomInset = 0,
}: ScreenBodyProps & { bottomInset?: number }): ReactNode {
  if (!scrollable) {
    return (
      <ContentColumn wide={wide} style={styles.fixedContent}>
        {children}
      </ContentColumn>
    );
  }
  return (
    <FieldScrollView contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}>
      <ContentColumn wide={wide} style={styles.column}>
        {children}
      </ContentColumn>
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  fixedContent: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
