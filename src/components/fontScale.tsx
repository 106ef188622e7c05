import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.4;
const LARGE_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size in a bar that does not scroll, so that it leaves room for the content. */
export function PinnedTextLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** Whether the user's text size needs what is usually side by side to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
