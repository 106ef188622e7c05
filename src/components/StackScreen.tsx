import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { ContentColumn } from './ContentColumn';
import { PinnedTextLimit } from './fontScale';
import { IconButton } from './IconButton';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';
import { createThemedStyles, sizes, spacing } from './theme';

interface StackScreenProps extends ScreenBodyProps {
  title: string;
  onBack: () => void;
  /** At the right of the title bar. */
  action?: ReactNode;
  /** Stays fixed under the title bar: a search field, chips or a banner. */
  header?: ReactNode;
  /** The main action, in a bar that stays above the home bar and the keyboard. */
  footer?: ReactNode;
}

export function StackScreen({
  title,
  onBack,
  action,
  header,
  footer,
  ...bodyProps
}: StackScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingArea
      bottomInset={footer ? insets.bottom : 0}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.titleBar}>
        <View style={styles.side}>
          <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={onBack} />
        </View>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.actionSide]}>{action}</View>
      </View>
      {header && (
        <ContentColumn wide={bodyProps.wide} style={styles.header}>
          <PinnedTextLimit>{header}</PinnedTextLimit>
        </ContentColumn>
      )}
      <ScreenBody {...bodyProps} bottomInset={footer ? 0 : insets.bottom} />
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  titleBar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  side: { flexGrow: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actionSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
