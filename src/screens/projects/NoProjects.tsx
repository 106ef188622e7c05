import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/ScreenBody';
import { useTheme } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectIsFullyLoaded } from '../../store/launch/slice';
import { selectSortedProjects } from '../../store/projects/selectors';

interface NoProjectsProps {
  onClearQuery: () => void;
  onCreate: () => void;
}

/** Says why the list is empty, once every project is loaded. */
export function NoProjects({ onClearQuery, onCreate }: NoProjectsProps): ReactNode {
  const { colors } = useTheme();
  const isFullyLoaded = useAppSelector(selectIsFullyLoaded);
  const hasProjects = useAppSelector(state => selectSortedProjects(state).length > 0);
  if (!isFullyLoaded) {
    return (
      <ActivityIndicator
        aria-label="Loading projects"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <ScreenBody>
      {hasProjects ? (
        <EmptyState
          illustration="noResults"
          title="No projects found"
          message="Check the spelling, or try part of the project’s name or shade."
          action={{ label: 'Show all projects', onPress: onClearQuery }}
        />
      ) : (
        <EmptyState
          illustration="projects"
          title="No projects yet"
          message="Design a vanity top, see its price and send the drawing."
          action={{ label: 'Create', icon: Plus, onPress: onCreate }}
        />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
