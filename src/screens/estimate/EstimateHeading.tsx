import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { findRecord, type CollectionRecords } from '../../domain/collection';
import type { DisplayUnit } from '../../domain/length';
import { describeShade, formatTopSize, type Project } from '../../domain/project';

interface EstimateHeadingProps {
  project: Project;
  collection: CollectionRecords;
  displayUnit: DisplayUnit;
}

export function EstimateHeading({
  project,
  collection,
  displayUnit,
}: EstimateHeadingProps): ReactNode {
  const shade = findRecord(collection.shades, project.shadeId);
  return (
    <View style={styles.heading}>
      {shade && <ShadeSwatch shade={shade} size={64} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {project.name}
        </Text>
        {shade && (
          <Text variant="caption" tone="secondary">
            {describeShade(shade)}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {formatTopSize(project, displayUnit)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
