import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../components/OptionCard';
import { SceneThumbnail } from '../../components/scene/SceneThumbnail';
import { ScrollRow } from '../../components/ScrollRow';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../components/theme';
import {
  createProjectFromTemplate,
  PROJECT_TEMPLATES,
  type ProjectTemplate,
} from '../../domain/templates';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';

/** Leaves part of the third card in view on a phone, which shows that the row scrolls. */
const THUMBNAIL_SIZE = { width: 112, height: 80 };

interface TemplatePickerProps {
  value: ProjectTemplate;
  onChange: (template: ProjectTemplate) => void;
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactNode {
  const collection = useAppSelector(selectCollection);
  const previews = useMemo(() => {
    const createdAt = new Date().toISOString();
    return PROJECT_TEMPLATES.map(template => ({
      template,
      project: createProjectFromTemplate(template, {
        id: template.id,
        name: template.name,
        createdAt,
        collection,
      }),
    }));
  }, [collection]);

  return (
    <View role="radiogroup" aria-label="Start from" style={styles.picker}>
      <Text variant="captionStrong" tone="secondary" style={styles.label}>
        Start from
      </Text>
      <ScrollRow>
        {previews.map(({ template, project }) => (
          <OptionCard
            key={template.id}
            title={template.name}
            selected={template === value}
            onPress={() => onChange(template)}
            media={
              <View style={styles.thumbnail}>
                <SceneThumbnail
                  project={project}
                  collection={collection}
                  focus="shade"
                  {...THUMBNAIL_SIZE}
                />
              </View>
            }
          />
        ))}
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  thumbnail: { ...THUMBNAIL_SIZE, overflow: 'hidden', borderRadius: radii.small },
});
