import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SceneThumbnail } from '../../components/scene/SceneThumbnail';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import type { CollectionRecords, Shade } from '../../domain/collection';
import type { Project } from '../../domain/project';

const STONE_STRIP_HEIGHT = 36;

interface ComparisonCardProps {
  project: Project;
  collection: CollectionRecords;
  shade: Shade;
  width: number;
  pictureHeight: number;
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
  width,
  pictureHeight,
  totalText,
  differenceText,
  onApply,
  onRemove,
}: ComparisonCardProps): ReactElement {
  const isCurrent = shade.id === project.shadeId;
  const projectInShade = useMemo(() => ({ ...project, shadeId: shade.id }), [project, shade.id]);
  const comparisonText = isCurrent ? 'Current shade' : differenceText;
  return (
    <Card style={{ width }}>
      <SceneThumbnail
        project={projectInShade}
        collection={collection}
        width={width}
        height={pictureHeight}
      />
      <Swatch
        imageReference={shade.swatchUrl}
        colorHex={shade.colorHex}
        radius={0}
        style={{ aspectRatio: width / STONE_STRIP_HEIGHT }}
      />
      <View style={styles.body}>
        <View
          accessible
          role="group"
          aria-label={[shade.name, shade.articleCode, totalText, comparisonText]
            .filter(Boolean)
            .join(', ')}
          style={styles.details}
        >
          <View>
            <Text variant="bodyStrong" numberOfLines={2}>
              {shade.name}
            </Text>
            <Text variant="caption" tone="secondary">
              {shade.articleCode}
            </Text>
          </View>
          <View>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.total}>
              {totalText}
            </Text>
            {!!comparisonText && (
              <Text variant="captionMedium" tone={isCurrent ? 'secondary' : 'accent'}>
                {comparisonText}
              </Text>
            )}
          </View>
        </View>
        {!shade.active && <Badge label="Shade discontinued" tone="warning" />}
        <Button
          label={isCurrent ? 'Keep' : 'Use'}
          aria-label={`${isCurrent ? 'Keep' : 'Use'} ${shade.name}`}
          icon={isCurrent ? Check : undefined}
          variant={isCurrent ? 'secondary' : 'primary'}
          size="compact"
          onPress={onApply}
        />
      </View>
      {onRemove && (
        <IconButton
          icon={X}
          iconSize={18}
          label={`Remove ${shade.name}`}
          variant="floating"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  details: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
  total: { fontSize: 19, lineHeight: 24 },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
