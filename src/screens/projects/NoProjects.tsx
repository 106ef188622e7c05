import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/ScreenBody';
import { Spinner } from '../../components/Spinner';
import { useAppSelector } from '../../store/hooks';
import { selectIsFullyLoaded } from '../../store/launch/slice';
import { selectSortedProjects } from '../../store/projects/selectors';
import { NoProjectsFound } from './NoProjectsFound';

interface NoProjectsProps {
  onClearQuery: () => void;
  onCreate: () => void;
}

/** Says why the list is empty, once every project is loaded. */
export function NoProjects({ onClearQuery, onCreate }: NoProjectsProps): ReactNode {
  const isFullyLoaded = useAppSelector(selectIsFullyLoaded);
  const hasProjects = useAppSelector(state => selectSortedProjects(state).length > 0);
  if (!isFullyLoaded) {
    return <Spinner label="Loading projects" fill />;
  }
  return (
    <ScreenBody>
      {hasProjects ? (
        <NoProjectsFound onClearQuery={onClearQuery} />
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
