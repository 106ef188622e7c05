import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../components/fontScale';
import { IconButton } from '../../components/IconButton';
import { SceneThumbnail } from '../../components/scene/SceneThumbnail';
import { APPEARANCE_BY_SEVERITY } from '../../components/severity';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Text } from '../../components/Text';
import { radii, sizes, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { formatRelativeDate } from '../../domain/dates';
import type { Project } from '../../domain/project';
import { selectEditContext } from '../../store/designer/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectPricing } from '../../store/settings/selectors';
import { getCardContent } from './cardContent';

export const CARD_GAP = spacing.md;
const THUMBNAIL_ASPECT_RATIO = 2;

interface ProjectCardProps {
  project: Project;
  width: number;
  todayMs: number;
  onOpen: (projectId: string) => void;
  onOpenMenu: (project: Project) => void;
}

export const ProjectCard = memo(function ProjectCardView({
  project,
  width,
  todayMs,
  onOpen,
  onOpenMenu,
}: ProjectCardProps) {
  const context = useAppSelector(selectEditContext);
  const pricing = useAppSelector(selectPricing);
  const { shade, details, total, badges } = getCardContent(project, context, pricing);
  const date = formatRelativeDate(project.updatedAt, new Date(todayMs));
  const isLargeText = useIsLargeText();
  const thumbnailHeight = Math.round(width / THUMBNAIL_ASPECT_RATIO);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[project.name, total, details, date, ...badges.map(badge => badge.label)].join(
          ', ',
        )}
        onPress={() => onOpen(project.id)}
        onLongPress={() => onOpenMenu(project)}
        style={styles.target}
      >
        <View style={{ minHeight: thumbnailHeight }}>
          <View style={StyleSheet.absoluteFill}>
            <SceneThumbnail
              project={project}
              collection={context.collection}
              width={width}
              height={thumbnailHeight}
              focus="shade"
            />
          </View>
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} icon={APPEARANCE_BY_SEVERITY[badge.tone].icon} />
            ))}
          </View>
        </View>
        <View style={styles.texts}>
          <View style={styles.row}>
            <Text variant="headline" style={styles.mainText}>
              {project.name}
            </Text>
            <Text variant="headline" tabular maxFontSizeMultiplier={1.4}>
              {total}
            </Text>
          </View>
          <View style={styles.row}>
            <View style={[styles.mainText, styles.details, isLargeText && styles.fullWidth]}>
              {shade && <ShadeSwatch shade={shade} size={16} radius={radii.pill} />}
              <Text variant="caption" tone="secondary" style={styles.mainText}>
                {details}
              </Text>
            </View>
            <Text variant="caption" tone="secondary">
              {date}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        variant="floating"
        label={`Options for ${project.name}`}
        onPress={() => onOpenMenu(project)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: CARD_GAP / 2 },
  target: { flexGrow: 1 },
  badges: { gap: spacing.xs, padding: 10, paddingRight: sizes.touchTarget + spacing.lg },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A long total, or large text, moves to a line of its own instead of breaking.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
  // With `flexShrink`, Yoga would ignore this basis and never wrap the row.
  mainText: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
