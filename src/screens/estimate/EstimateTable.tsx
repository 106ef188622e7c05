import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessibleName } from '../../components/accessibleName';
import { Badge } from '../../components/Badge';
import { ListSection } from '../../components/ListSection';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { TotalRow } from '../../components/TotalRow';
import type { EstimateRow } from './estimateRows';

const OVERRIDE_LABEL = 'Your price';

function EstimateRowView({ label, detail, value, isOverridden }: EstimateRow): ReactNode {
  const tone = value === null ? 'secondary' : 'primary';
  return (
    <View
      accessible
      aria-label={formatAccessibleName([label, isOverridden && OVERRIDE_LABEL, detail, value])}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text tone={tone}>{label}</Text>
        {isOverridden && <Badge label={OVERRIDE_LABEL} tone="info" style={styles.badge} />}
        <Text variant="bodyMedium" tone={tone} tabular align="right" style={styles.value}>
          {value ?? '–'}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </View>
  );
}

export function EstimateTable({
  rows,
  totalText,
}: {
  rows: EstimateRow[];
  totalText: string;
}): ReactNode {
  return (
    <ListSection>
      {rows.map(row => (
        <EstimateRowView key={row.label} {...row} />
      ))}
      <TotalRow totalText={totalText} />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  badge: { alignSelf: 'center', paddingVertical: 0, paddingHorizontal: spacing.sm },
  value: { flexGrow: 1, maxWidth: '100%' },
});
