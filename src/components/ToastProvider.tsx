import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { createThemedStyles, radii, shadows, sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;
/** Keeps the toast above a tab bar or an action bar. */
const BOTTOM_BAR_CLEARANCE = 84;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

interface ToastControls {
  /** Replaces the current toast, if there is one. */
  showToast(message: string, action?: ToastAction): void;
}

const ToastContext = createContext<ToastControls | null>(null);

const OverlayStateContext = createContext<(isOverlayOpen: boolean) => void>(() => {});

/** Moves toasts to the top of the screen while they would cover a sheet's controls. */
export function useToastClearance(isOverlayOpen: boolean): void {
  const setIsOverlayOpen = useContext(OverlayStateContext);
  useEffect(() => setIsOverlayOpen(isOverlayOpen), [isOverlayOpen, setIsOverlayOpen]);
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controls;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [isOverlayOpen, setIsOverlayOpen] = useState(false);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: (message, action) => setToast({ message, action }) }),
    [],
  );
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={controls}>
      <OverlayStateContext value={setIsOverlayOpen}>{children}</OverlayStateContext>
      {toast && <ToastView {...toast} isAtTop={isOverlayOpen} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

interface ToastViewProps extends Toast {
  isAtTop: boolean;
  onDismiss: () => void;
}

function ToastView({ isAtTop, message, action, onDismiss }: ToastViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE };
  useAnnouncement(message);
  return (
    <KeyboardStickyView enabled={!isAtTop} style={[styles.area, position]}>
      <View style={[styles.toast, !action && styles.passiveToast]}>
        <Text role="status" variant="bodyMedium" tone="inverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { color: colors.accentMuted, textDecorationLine: 'underline' },
}));
