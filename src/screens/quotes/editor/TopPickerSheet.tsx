import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { InlineMessage } from '../../../components/InlineMessage';
import { OptionCard } from '../../../components/OptionCard';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../components/theme';
import type { Project } from '../../../domain/project';
import { MAX_QUOTE_LINE_COUNT, type QuoteLine } from '../../../domain/quote';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { NoProjectsFound } from '../../projects/NoProjectsFound';
import { useMatchingProjects } from '../../projects/useMatchingProjects';
import { describeTop } from '../quoteLabels';
import { TopThumbnail } from '../TopThumbnail';

interface TopPickerSheetProps {
  /** The lines that the quote has already. */
  lines: readonly QuoteLine[];
  /** Receives the projects in the order in which they were chosen. */
  onPick: (projects: Project[]) => void;
  onClose: () => void;
}

export function TopPickerSheet({ lines, onPick, onClose }: TopPickerSheetProps): ReactNode {
  const collection = useAppSelector(selectCollection);
  const displayUnit = useAppSelector(selectDisplayUnit);
  const [query, setQuery] = useState('');
  const [chosenProjects, setChosenProjects] = useState<Project[]>([]);
  const projects = useMatchingProjects(query);
  const freeLineCount = MAX_QUOTE_LINE_COUNT - lines.length;
  const isOverLimit = chosenProjects.length > freeLineCount;

  function renderProject(project: Project): ReactElement {
    const otherProjects = chosenProjects.filter(({ id }) => id !== project.id);
    const isChosen = otherProjects.length < chosenProjects.length;
    const isInQuote = lines.some(line => line.projectId === project.id);
    const description = describeTop(project, collection, displayUnit);
    return (
      <OptionCard
        role="checkbox"
        layout="row"
        title={project.name}
        subtitle={isInQuote ? `${description}\nAlready in this quote` : description}
        media={<TopThumbnail project={project} collection={collection} />}
        selected={isChosen}
        onPress={() => setChosenProjects(isChosen ? otherProjects : [...otherProjects, project])}
        style={styles.option}
      />
    );
  }

  return (
    <Sheet
      title="Add tops"
      subtitle="Choose one or more projects"
      scrollable={false}
      onClose={onClose}
      footer={
        <>
          <InlineMessage
            tone="danger"
            message={
              isOverLimit
                ? `A quote holds up to ${MAX_QUOTE_LINE_COUNT} lines. Choose at most ${freeLineCount}.`
                : null
            }
          />
          <Button
            label={chosenProjects.length > 1 ? `Add ${chosenProjects.length} lines` : 'Add line'}
            disabled={chosenProjects.length === 0 || isOverLimit}
            onPress={() => {
              onClose();
              onPick(chosenProjects);
            }}
          />
        </>
      }
    >
      <SearchField
        label="Search projects"
        placeholder="Project or shade"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={projects}
        extraData={chosenProjects}
        renderItem={({ item }) => renderProject(item)}
        keyExtractor={project => project.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          query === '' ? (
            <EmptyState
              illustration="projects"
              title="No projects yet"
              message="Design a top under Projects, then add it to this quote."
            />
          ) : (
            <NoProjectsFound />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
  content: { paddingHorizontal: spacing.screen },
  option: { marginVertical: spacing.xs },
});
