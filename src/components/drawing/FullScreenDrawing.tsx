import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Drawing } from '../../domain/drawing';
import type { SvgPicture } from '../../domain/svg';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { SegmentedControl } from '../SegmentedControl';
import { createThemedStyles, spacing } from '../theme';
import { VIEWS_LABEL } from './DrawingCard';
import { useDrawingPicture } from './useDrawingPicture';
import { ZoomablePicture } from './ZoomablePicture';

interface FullScreenDrawingProps {
  drawing: Drawing;
  /** The page as it prints, or null while the project cannot be exported. */
  printedPage: SvgPicture | null;
  onClose: () => void;
}

export function FullScreenDrawing({
  drawing,
  printedPage,
  onClose,
}: FullScreenDrawingProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [mode, setMode] = useState<'views' | 'printedPage'>('views');
  const views = useDrawingPicture(drawing, size.width);
  const shownPage = mode === 'printedPage' ? printedPage : null;
  return (
    <Overlay onRequestClose={onClose}>
      <View
        role="dialog"
        aria-label="Full-screen drawing"
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          styles.screen,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <View style={styles.bar}>
          <View style={styles.modes}>
            <SegmentedControl
              label="Show"
              options={[
                { value: 'views', label: 'Views' },
                { value: 'printedPage', label: 'PDF page', disabled: !printedPage },
              ]}
              value={mode}
              onChange={setMode}
            />
          </View>
          <IconButton icon={X} label="Close" variant="muted" onPress={onClose} />
        </View>
        <View
          style={[styles.viewport, shownPage && styles.pageViewport]}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          <ZoomablePicture
            key={mode}
            picture={shownPage ?? views}
            label={shownPage ? 'The drawing as it prints' : VIEWS_LABEL}
            width={size.width}
            height={size.height}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  modes: { flex: 1, maxWidth: 320 },
  viewport: { flex: 1, overflow: 'hidden' },
  pageViewport: { backgroundColor: colors.surfaceMuted },
}));
