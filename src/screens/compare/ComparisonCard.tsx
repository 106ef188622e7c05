import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessibleName } from '../../components/accessibleName';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SceneThumbnail } from '../../components/scene/SceneThumbnail';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import type { CollectionRecords, Shade } from '../../domain/collection';
import type { Project } from '../../domain/project';
import type { CardLayout } from './cardLayout';

const TOTAL_CHARACTER_WIDTH = 12.5;

interface ComparisonCardProps {
  project: Project;
  collection: CollectionRecords;
  shade: Shade;
  layout: CardLayout;
  totalText: string;
  /** Null when the project has no priced shade to compare with. */
  differenceText: string | null;
  onApply: () => void;
  onRemove?: () => void;
}

export function ComparisonCard({
  project,
  collection,
  shade,
  layout: { width, sceneHeight, stoneHeight },
  totalText,
  differenceText,
  onApply,
  onRemove,
}: ComparisonCardProps): ReactNode {
  const isCurrent = shade.id === project.shadeId;
  const projectInShade = useMemo(() => ({ ...project, shadeId: shade.id }), [project, shade.id]);
  const comparisonText = isCurrent ? 'Current shade' : differenceText;
  const codeText = shade.active ? shade.articleCode : `${shade.articleCode} · Discontinued`;
  const actionLabel = isCurrent ? 'Keep' : 'Use';
  return (
    <Card style={{ width }}>
      <SceneThumbnail
        project={projectInShade}
        collection={collection}
        width={width}
        height={sceneHeight}
        focus="shade"
        detail="full"
      />
      <ShadeSwatch shade={shade} radius={0} style={{ aspectRatio: width / stoneHeight }} />
      <View style={styles.body}>
        <View
          accessible
          role="group"
          aria-label={formatAccessibleName([shade.name, codeText, totalText, comparisonText])}
          style={styles.details}
        >
          <View>
            <Text variant="bodyStrong" numberOfLines={2}>
              {shade.name}
            </Text>
            <Text variant="caption" tone={shade.active ? 'secondary' : 'warning'}>
              {codeText}
            </Text>
          </View>
          <View>
            <Amount
              variant="title"
              fittingLength={(width - 2 * spacing.md) / TOTAL_CHARACTER_WIDTH}
            >
              {totalText}
            </Amount>
            {!!comparisonText && (
              <Text variant="captionMedium" tone={isCurrent ? 'secondary' : 'accent'}>
                {comparisonText}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          <Button
            label={actionLabel}
            aria-label={`${actionLabel} ${shade.name}`}
            variant={isCurrent ? 'secondary' : 'primary'}
            size="compact"
            onPress={onApply}
            style={styles.applyButton}
          />
          {onRemove && (
            <IconButton
              icon={X}
              iconSize={18}
              label={`Remove ${shade.name}`}
              variant="muted"
              onPress={onRemove}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  details: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  applyButton: { flex: 1 },
});
