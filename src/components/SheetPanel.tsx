import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FieldScrollView } from './FieldScrollView';
import { PinnedTextLimit } from './fontScale';
import { IconButton } from './IconButton';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { Text } from './Text';
import { createThemedStyles, MOTION_DURATION_MS, radii, sizes, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

const CENTERED_PANEL_WIDTH = 520;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const SLIDE_OUT = SlideOutDown.duration(MOTION_DURATION_MS);

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** The main action, which stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself. The sheet then takes its full height, unpadded. */
  scrollable?: boolean;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  scrollable = true,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const isCentered = windowWidth > sizes.maxContentWidth;
  useAnnouncement(title);

  const offsetY = useSharedValue(windowHeight / 2);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  const panelPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <KeyboardAvoidingArea
      bottomInset={insets.bottom}
      style={[
        styles.area,
        isCentered && styles.centeredArea,
        { paddingTop: insets.top + spacing.md },
      ]}
    >
      <Animated.View
        exiting={SLIDE_OUT}
        style={[styles.frame, isCentered && styles.centeredFrame, !scrollable && styles.fullHeight]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isCentered ? styles.centeredPanel : { paddingBottom: insets.bottom },
            !scrollable && styles.fullHeight,
            panelPosition,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <PinnedTextLimit>
                    <Text role="heading" variant="title" numberOfLines={2}>
                      {title}
                    </Text>
                    {!!subtitle && (
                      <Text variant="caption" tone="secondary">
                        {subtitle}
                      </Text>
                    )}
                  </PinnedTextLimit>
                </View>
                <IconButton icon={X} label="Close" tone="secondary" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {scrollable ? (
            <FieldScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
              {children}
            </FieldScrollView>
          ) : (
            <View style={styles.fullHeight}>{children}</View>
          )}
          {footer && (
            <View style={styles.footer}>
              <PinnedTextLimit>{footer}</PinnedTextLimit>
            </View>
          )}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredArea: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  centeredPanel: { borderRadius: radii.sheet },
  frame: { flexShrink: 1 },
  centeredFrame: { width: CENTERED_PANEL_WIDTH, maxHeight: 760, marginBottom: spacing.xl },
  fullHeight: { flex: 1 },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
