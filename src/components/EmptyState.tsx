import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useIsLargeText } from './fontScale';
import type { IconComponent } from './Icon';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';
import { spacing } from './theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: IconComponent };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  // Above the keyboard, or with large text, the illustration would push the message out of view.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isKeyboardVisible && !isLargeText && <Illustration name={illustration} />}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          variant={illustration === 'noResults' ? 'secondary' : 'primary'}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.lg },
});
