import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RESULT_LIST_PROPS, useScrollReset } from '../../components/resultList';
import { spacing } from '../../components/theme';
import type { Project } from '../../domain/project';
import { useTodayMs } from '../common/useTodayMs';
import { NoProjects } from './NoProjects';
import { CARD_GAP, ProjectCard } from './ProjectCard';
import { ProjectMenu, type ProjectMenuState } from './ProjectMenu';
import { useMatchingProjects } from './useMatchingProjects';

const SIDE_PADDING = spacing.screen - CARD_GAP / 2;
const MIN_COLUMN_WIDTH = 320;

interface ProjectListProps {
  query: string;
  onClearQuery: () => void;
  onCreate: () => void;
  /** A stable function keeps the cards from rendering again. */
  onOpen: (projectId: string) => void;
}

export function ProjectList({
  query,
  onClearQuery,
  onCreate,
  onOpen,
}: ProjectListProps): ReactNode {
  const projects = useMatchingProjects(query);
  const todayMs = useTodayMs();
  const [menu, setMenu] = useState<ProjectMenuState | null>(null);

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  const contentWidth = listWidth - 2 * SIDE_PADDING;
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const cardWidth = contentWidth / columnCount - CARD_GAP;

  const listRef = useScrollReset<Project>(`${projects[0]?.id}:${query}`);

  const openMenu = useCallback((project: Project) => {
    Keyboard.dismiss();
    setMenu({ project, step: 'menu' });
  }, []);
  const renderProject = useCallback<ListRenderItem<Project>>(
    ({ item }) => (
      <ProjectCard
        project={item}
        width={cardWidth}
        todayMs={todayMs}
        onOpen={onOpen}
        onOpenMenu={openMenu}
      />
    ),
    [cardWidth, todayMs, onOpen, openMenu],
  );

  return (
    <View
      style={styles.list}
      // A hidden tab can report a width of 0.
      onLayout={({ nativeEvent: { layout } }) => setListWidth(layout.width || listWidth)}
    >
      {projects.length === 0 ? (
        <NoProjects onClearQuery={onClearQuery} onCreate={onCreate} />
      ) : (
        <FlashList
          ref={listRef}
          data={projects}
          renderItem={renderProject}
          keyExtractor={project => project.id}
          numColumns={columnCount}
          {...RESULT_LIST_PROPS}
          contentContainerStyle={styles.content}
        />
      )}
      {menu && <ProjectMenu {...menu} onChange={setMenu} onNameSaved={onClearQuery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SIDE_PADDING, paddingBottom: spacing.md },
});
