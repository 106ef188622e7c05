import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../components/theme';
import type { Project } from '../../domain/project';
import { NoProjects } from './NoProjects';
import { CARD_GAP, ProjectCard } from './ProjectCard';
import { ProjectMenu, type ProjectMenuState } from './ProjectMenu';
import { useMatchingProjects } from './useMatchingProjects';
import { useToday } from './useToday';

const SIDE_PADDING = spacing.screen - CARD_GAP / 2;
const MIN_COLUMN_WIDTH = 320;
/** Keeping a card in view would hide a project that moves to the top. */
const NO_POSITION_KEEPING = { disabled: true };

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
  const todayMs = useToday();
  const [menu, setMenu] = useState<ProjectMenuState | null>(null);

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  const contentWidth = listWidth - 2 * SIDE_PADDING;
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const cardWidth = contentWidth / columnCount - CARD_GAP;

  const listRef = useRef<FlashListRef<Project>>(null);
  const firstProjectId = projects[0]?.id;
  useLayoutEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [query, firstProjectId]);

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
          maintainVisibleContentPosition={NO_POSITION_KEEPING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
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
