import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn } from './ContentColumn';
import { PinnedTextLimit } from './fontScale';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';
import { createThemedStyles, sizes, spacing } from './theme';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays fixed under the title: a search field, chips or a banner. */
  header?: ReactNode;
}

/** The root screen of a tab, with a large title. The tab bar covers the bottom safe area. */
export function TabScreen({ title, action, header, ...bodyProps }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingArea
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ContentColumn wide={bodyProps.wide} style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="largeTitle" style={styles.title}>
            {title}
          </Text>
          <PinnedTextLimit>{action}</PinnedTextLimit>
        </View>
        <PinnedTextLimit>{header}</PinnedTextLimit>
      </ContentColumn>
      <ScreenBody {...bodyProps} />
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
}));
