import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';

/** `progress` is null while the manifest is being checked. */
export function UpdateProgress({ progress }: { progress: number | null }): ReactNode {
  const styles = useStyles();
  const label = progress === null ? 'Checking for a new version' : 'Updating the collection';
  useAnnouncement(label);
  return (
    <View style={styles.panel}>
      <View style={styles.labelRow}>
        <Text variant="captionMedium" tone="accent" style={styles.label}>
          {label}…
        </Text>
        {progress !== null && (
          <Text variant="captionMedium" tone="accent" tabular>
            {Math.round(progress * 100)}%
          </Text>
        )}
      </View>
      {progress !== null && <ProgressBar progress={progress} label={label} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
}));
