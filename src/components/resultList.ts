import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For a `FlashList` under a search field. */
export const RESULT_LIST_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // Keeping the visible item in position would hide an item that a search or an edit puts above it.
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** Returns the ref for a `FlashList` that scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [resetKey]);
  return listRef;
}
