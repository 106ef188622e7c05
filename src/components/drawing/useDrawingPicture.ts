import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { buildScreenDrawing, type Drawing } from '../../domain/drawing';
import { clampToRange } from '../../domain/range';
import { createSvgNode, type SvgPicture } from '../../domain/svg';
import { fonts, spacing, useTheme } from '../theme';

const FONT_SIZES = { mm: 12, in: 11 };
/** Larger text would leave the views no room. Zoom and the tables serve beyond it. */
const FONT_SCALE_RANGE = { min: 1, max: 1.2 };
const PADDING = { x: spacing.sm + 2, y: spacing.lg };

/** Lays the views out in the theme's colours for a view that is `width` wide. */
export function useDrawingPicture(drawing: Drawing, width: number): SvgPicture {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const { viewBox, nodes } = buildScreenDrawing(drawing, width - 2 * PADDING.x, {
      fontSize: FONT_SIZES[drawing.displayUnit] * clampToRange(fontScale, FONT_SCALE_RANGE),
      palette: {
        paper: colors.surface,
        ink: colors.textPrimary,
        secondaryInk: colors.textSecondary,
        stone: colors.surfaceMuted,
        upstand: colors.borderStrong,
        accent: colors.accent,
        accentMuted: colors.accentMuted,
      },
    });
    return {
      viewBox: {
        x: viewBox.x - PADDING.x,
        y: viewBox.y - PADDING.y,
        width: viewBox.width + 2 * PADDING.x,
        height: viewBox.height + 2 * PADDING.y,
      },
      nodes: [createSvgNode('g', { fontFamily: fonts.regular }, nodes)],
    };
  }, [drawing, width, fontScale, colors]);
}
