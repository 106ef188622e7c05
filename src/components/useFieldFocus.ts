import { createContext, useContext, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

export type FieldRef = RefObject<View | null>;

export const FieldFocusContext = createContext<(fieldRef: FieldRef, isFocused: boolean) => void>(
  () => {},
);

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
