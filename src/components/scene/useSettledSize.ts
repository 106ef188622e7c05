import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const SETTLE_DELAY_MS = 80;

interface SettledSize {
  width: number;
  height: number;
  handleLayout(event: LayoutChangeEvent): void;
}

/**
 * Measures a view whose height the keyboard animates, without a new size for every frame. Until the
 * height settles, a shrinking view keeps its size and a growing one takes the largest that it has had.
 */
export function useSettledSize(): SettledSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const measured = useRef({ width: 0, height: 0, maxHeight: 0 });
  const settleTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(settleTimeout.current), []);

  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    // A covered screen can measure 0. Keeping its last size keeps the scene mounted.
    if (width === 0 || height === 0) {
      return;
    }
    const previous = measured.current;
    const isNewWidth = width !== previous.width;
    const maxHeight = isNewWidth ? height : Math.max(previous.maxHeight, height);
    measured.current = { width, height, maxHeight };
    clearTimeout(settleTimeout.current);
    if (isNewWidth || height > previous.height) {
      setSize({ width, height: maxHeight });
    }
    if (height < maxHeight) {
      settleTimeout.current = setTimeout(() => setSize({ width, height }), SETTLE_DELAY_MS);
    }
  }, []);

  return { ...size, handleLayout };
}
