import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { OverlayPortal } from './OverlayProvider';
import { createThemedStyles, MOTION_DURATION_MS } from './theme';
import { useStableCallback } from './useStableCallback';

const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);
const FADE_OUT = FadeOut.duration(MOTION_DURATION_MS);

interface OverlayProps {
  /** Called for a tap outside the content and for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the app with a scrim while it is mounted. Its content positions itself. */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const requestClose = useStableCallback(onRequestClose);

  // Runs before the content mounts, so a field inside can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // The latest listener runs first, so back closes only the top overlay.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <OverlayPortal>
      <Animated.View
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => requestClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </OverlayPortal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
}));
