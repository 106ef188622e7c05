import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DrawingCard } from '../../components/drawing/DrawingCard';
import { DrawingTables } from '../../components/drawing/DrawingTables';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { StackScreen } from '../../components/StackScreen';
import { formatCount } from '../../domain/count';
import { buildDrawing } from '../../domain/drawing';
import { getBlockingMessage, type Project } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/projects/selectors';
import { selectDisplayUnit } from '../../store/settings/selectors';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { DrawingViewer } from './DrawingViewer';
import { ExportSheet } from './ExportSheet';

function ProjectDrawing({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const collection = useAppSelector(selectCollection);
  const displayUnit = useAppSelector(selectDisplayUnit);
  const [overlay, setOverlay] = useState<'export' | 'viewer' | null>(null);
  const drawing = useMemo(
    () => buildDrawing(project, collection, displayUnit),
    [project, collection, displayUnit],
  );
  const blockingMessage = getBlockingMessage(project, collection);
  const isBlocked = blockingMessage !== null;
  const closeOverlay = (): void => setOverlay(null);

  return (
    <StackScreen
      title="Drawing"
      onBack={navigation.goBack}
      action={
        <IconButton icon={Maximize2} label="Full screen" onPress={() => setOverlay('viewer')} />
      }
      footer={
        <>
          <InlineMessage
            tone="danger"
            message={
              blockingMessage && `${blockingMessage}. Change the design to export or send it.`
            }
          />
          <ButtonRow>
            <Button
              label="Export PDF"
              icon={Share}
              variant="secondary"
              disabled={isBlocked}
              onPress={() => setOverlay('export')}
            />
            <Button
              label="Send by email"
              icon={Send}
              disabled={isBlocked}
              onPress={() =>
                navigation.navigate('Send', { source: { kind: 'project', id: project.id } })
              }
            />
          </ButtonRow>
        </>
      }
    >
      {drawing.warnings.length > 0 && (
        <InlineMessage
          message={`${formatCount(drawing.warnings.length, 'warning')}, shown below the views`}
        />
      )}
      <DrawingCard drawing={drawing} />
      {drawing.warnings.map(({ title, detail }) => (
        <Banner
          key={title}
          tone="warning"
          title={detail === null ? undefined : title}
          message={detail ?? title}
        />
      ))}
      <DrawingTables drawing={drawing} />
      <InlineMessage
        tone="neutral"
        message="This drawing is preliminary. Check all dimensions on site."
      />
      {overlay === 'export' && <ExportSheet project={project} onClose={closeOverlay} />}
      {overlay === 'viewer' && (
        <DrawingViewer project={project} drawing={drawing} onClose={closeOverlay} />
      )}
    </StackScreen>
  );
}

export function DrawingScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useAppSelector(state => selectProject(state, route.params.projectId));
  if (project) {
    return <ProjectDrawing project={project} />;
  }
  return (
    <NotFoundScreen
      screenTitle="Drawing"
      illustration="error"
      title="Project not found"
      message="This project has been deleted."
    />
  );
}
