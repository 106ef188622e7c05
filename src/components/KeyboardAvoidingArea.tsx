import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

interface KeyboardAvoidingAreaProps {
  children: ReactNode;
  /** The content's own padding for the home bar, which the keyboard may cover. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fills a screen from its top edge, and shrinks its content to the space above the keyboard. */
export function KeyboardAvoidingArea({
  children,
  bottomInset = 0,
  style,
}: KeyboardAvoidingAreaProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.area, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
