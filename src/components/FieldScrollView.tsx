import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { spacing } from './theme';
import { useStableCallback } from './useStableCallback';

type FieldRef = RefObject<View | null>;

const FieldFocusContext = createContext<(fieldRef: FieldRef, isFocused: boolean) => void>(() => {});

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
}: FieldScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  // Outlasts the focus until the next scroll, because leaving a field can add a message to it.
  const activeField = useRef<{ fieldRef: FieldRef; isFocused: boolean }>(null);
  const viewport = useRef({ top: 0, height: 0 }).current;

  function revealActiveField(): void {
    const fieldView = activeField.current?.fieldRef.current;
    if (!fieldView || !contentRef.current) {
      return;
    }
    fieldView.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.md - viewport.height;
      const offset = Math.max(0, minOffset, Math.min(viewport.top, top - spacing.md));
      if (viewport.height > 0 && offset !== viewport.top) {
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
        viewport.top = event.nativeEvent.contentOffset.y;
        if (!activeField.current?.isFocused) {
          activeField.current = null;
        }
      }}
      onLayout={event => {
        viewport.height = event.nativeEvent.layout.height;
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

interface FieldFocus {
  /** Attach to the view that holds the field's label, input and message. */
  fieldRef: FieldRef;
  isFocused: boolean;
  setFocused: (isFocused: boolean) => void;
}

/** Tracks a field's focus, and reports it to the surrounding `FieldScrollView`. */
export function useFieldFocus(): FieldFocus {
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const trackFocus = useContext(FieldFocusContext);
  function setFocused(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    trackFocus(fieldRef, nextIsFocused);
  }
  return { fieldRef, isFocused, setFocused };
}
