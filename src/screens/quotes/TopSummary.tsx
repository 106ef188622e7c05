import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { TopThumbnail, type TopThumbnailProps } from './TopThumbnail';

interface TopSummaryProps extends TopThumbnailProps {
  lineNumber: number;
  name: string;
  label: string;
  description: string;
}

/** The picture and the texts that identify a line. */
export function TopSummary({
  lineNumber,
  name,
  label,
  description,
  ...thumbnailProps
}: TopSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <TopThumbnail {...thumbnailProps} />
      <View style={styles.titles}>
        <Text variant="bodyStrong">{`${lineNumber}. ${name}`}</Text>
        {label !== '' && <Text variant="caption">{label}</Text>}
        {description !== '' && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
