import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { spacing } from './theme';
import { useStableCallback } from './useStableCallback';

const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

type FieldScrollViewProps = Pick<ScrollViewProps, 'children' | 'style' | 'contentContainerStyle'>;

/**
 * Keeps the whole focused field in view, with its message and fraction keys, as the keyboard
 * shrinks the surrounding `KeyboardAvoidingArea`. `KeyboardAwareScrollView` tracks only the caret,
 * and assumes that its own frame stays still, which a sheet's does not.
 */
export function FieldScrollView({ children, ...scrollProps }: FieldScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 }).current;

  function revealFocusedField(): void {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.md - viewport.height;
      const offset = Math.max(0, minOffset, Math.min(viewport.top, top - spacing.md));
      if (viewport.height > 0 && offset !== viewport.top) {
        scrollRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }

  const setFocusedField = useStableCallback((field: View | null) => {
    focusedFieldRef.current = field;
    revealFocusedField();
  });

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewport.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}

interface FieldFocus {
  /** Attach to the view that holds the field's label, input and message. */
  fieldRef: RefObject<View | null>;
  isFocused: boolean;
  setFocused: (isFocused: boolean) => void;
}

/** Tracks a field's focus, and reports it to the surrounding `FieldScrollView`. */
export function useFieldFocus(): FieldFocus {
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useContext(FocusedFieldContext);
  function setFocused(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    setFocusedField(nextIsFocused ? fieldRef.current : null);
  }
  return { fieldRef, isFocused, setFocused };
}
