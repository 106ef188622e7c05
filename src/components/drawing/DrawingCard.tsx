import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Drawing } from '../../domain/drawing';
import { Card } from '../Card';
import { sizes, spacing } from '../theme';
import { useDrawingPicture } from './useDrawingPicture';
import { ZoomablePicture } from './ZoomablePicture';

export const VIEWS_LABEL = 'Top view, front view and edge section';

/** The card reaches this far into the screen's margins, to give the views more width. */
const BLEED = spacing.md;

export function DrawingCard({ drawing }: { drawing: Drawing }): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(
    Math.min(windowWidth, sizes.maxContentWidth) - 2 * (spacing.screen - BLEED),
  );
  const picture = useDrawingPicture(drawing, width);
  return (
    <Card
      style={styles.card}
      // A screen that another one covers may report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ZoomablePicture
        picture={picture}
        label={VIEWS_LABEL}
        width={width}
        height={(width * picture.viewBox.height) / picture.viewBox.width}
        isInScrollView
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: -BLEED } });
