import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { spacing } from './theme';
import { FieldFocusContext, type FieldRef } from './useFieldFocus';
import { useStableCallback } from './useStableCallback';

type FieldScrollViewProps = Pick<ScrollViewProps, 'children' | 'style' | 'contentContainerStyle'>;

/**
 * Keeps the whole focused field in view, with its message and fraction keys, as the keyboard
 * shrinks the surrounding `KeyboardAvoidingArea`. `KeyboardAwareScrollView` tracks only the caret,
 * and assumes that its own frame stays still, which a sheet's does not.
 */
export function FieldScrollView({
  children,
  style,
  contentContainerStyle,
}: FieldScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  // Kept after a blur until the next scroll, because leaving a field can add a message to it.
  const activeField = useRef<{ fieldRef: FieldRef; isFocused: boolean }>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function revealActiveField(): void {
    const fieldView = activeField.current?.fieldRef.current;
    if (!fieldView || !contentRef.current) {
      return;
    }
    fieldView.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.md - viewport.current.height;
      const offset = Math.max(0, minOffset, Math.min(viewport.current.top, top - spacing.md));
      if (viewport.current.height > 0 && offset !== viewport.current.top) {
        scrollRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }

  const trackFocus = useStableCallback((fieldRef: FieldRef, isFocused: boolean) => {
    if (isFocused) {
      activeField.current = { fieldRef, isFocused };
      revealActiveField();
    } else if (activeField.current?.fieldRef === fieldRef) {
      activeField.current = { fieldRef, isFocused };
    }
  });

  return (
    <ScrollView
      style={style}
      contentContainerStyle={styles.content}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
        if (!activeField.current?.isFocused) {
          activeField.current = null;
        }
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealActiveField();
      }}
      onContentSizeChange={revealActiveField}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FieldFocusContext value={trackFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
