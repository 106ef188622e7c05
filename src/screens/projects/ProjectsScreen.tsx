import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { TabScreen } from '../../components/TabScreen';
import { useStableCallback } from '../../components/useStableCallback';
import { useAppSelector } from '../../store/hooks';
import { selectSortedProjects } from '../../store/projects/selectors';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectList } from './ProjectList';
import { UnreadableRecordsBanner } from './UnreadableRecordsBanner';

export function ProjectsScreen(_props: StaticScreenProps<undefined>): ReactNode {
  const navigation = useNavigation();
  const hasProjects = useAppSelector(state => selectSortedProjects(state).length > 0);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = (): void => setIsCreating(true);
  const openProject = useStableCallback((projectId: string) =>
    navigation.navigate('Designer', { projectId }),
  );

  return (
    <TabScreen
      title="Projects"
      wide
      scrollable={false}
      action={<Button label="New" icon={Plus} size="compact" onPress={startCreating} />}
      header={
        <>
          {hasProjects && (
            <SearchField
              label="Search projects"
              placeholder="Project or shade"
              value={query}
              onChangeText={setQuery}
            />
          )}
          <UnreadableRecordsBanner />
        </>
      }
    >
      <ProjectList
        query={query}
        onClearQuery={() => setQuery('')}
        onCreate={startCreating}
        onOpen={openProject}
      />
      {isCreating && (
        <NewProjectSheet
          onClose={() => setIsCreating(false)}
          onCreated={projectId => {
            setQuery('');
            openProject(projectId);
          }}
        />
      )}
    </TabScreen>
  );
}
