import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { useStableCallback } from '../../components/useStableCallback';
import { useAppSelector } from '../../store/hooks';
import { selectSortedProjects } from '../../store/projects/selectors';
import { selectSortedQuotes } from '../../store/quotes/selectors';
import { QuoteList } from '../quotes/list/QuoteList';
import { NewQuoteSheet } from '../quotes/NewQuoteSheet';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectList } from './ProjectList';
import { UnreadableRecordsBanner } from './UnreadableRecordsBanner';

type Segment = 'projects' | 'quotes';

const SEGMENT_OPTIONS: { value: Segment; label: string }[] = [
  { value: 'projects', label: 'Projects' },
  { value: 'quotes', label: 'Quotes' },
];

export function ProjectsScreen(_props: StaticScreenProps<undefined>): ReactNode {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('projects');
  const isQuoteList = segment === 'quotes';
  const hasRecords = useAppSelector(state =>
    isQuoteList ? selectSortedQuotes(state).length > 0 : selectSortedProjects(state).length > 0,
  );
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = (): void => setIsCreating(true);
  const openProject = useStableCallback((projectId: string) =>
    navigation.navigate('Designer', { projectId }),
  );

  return (
    <TabScreen
      title={isQuoteList ? 'Quotes' : 'Projects'}
      wide
      scrollable={false}
      action={<Button label="New" icon={Plus} size="compact" onPress={startCreating} />}
      header={
        <>
          <SegmentedControl
            label="List"
            options={SEGMENT_OPTIONS}
            value={segment}
            onChange={value => {
              setSegment(value);
              setQuery('');
            }}
          />
          {hasRecords && (
            <SearchField
              label={`Search ${segment}`}
              placeholder={isQuoteList ? 'Client, job or number' : 'Project or shade'}
              value={query}
              onChangeText={setQuery}
            />
          )}
          <UnreadableRecordsBanner />
        </>
      }
    >
      {isQuoteList ? (
        <QuoteList query={query} onClearQuery={() => setQuery('')} onCreate={startCreating} />
      ) : (
        <ProjectList
          query={query}
          onClearQuery={() => setQuery('')}
          onCreate={startCreating}
          onOpen={openProject}
        />
      )}
      {isCreating && isQuoteList && (
        <NewQuoteSheet
          onClose={() => {
            setIsCreating(false);
            setQuery('');
          }}
        />
      )}
      {isCreating && !isQuoteList && (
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
