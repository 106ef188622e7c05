import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from './theme';

export function Card({ padded, style, ...viewProps }: ViewProps & { padded?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
