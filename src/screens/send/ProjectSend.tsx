import type { ReactNode } from 'react';
import { getBlockingMessage } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { selectDesign } from '../../store/designer/selectors';
import { createProjectDocument } from '../../store/documents';
import { useAppSelector } from '../../store/hooks';
import { SendComposer } from './SendComposer';

export function ProjectSend({ projectId }: { projectId: string }): ReactNode {
  const project = useAppSelector(state => selectDesign(state, projectId));
  const blockingMessage = getBlockingMessage(project, useAppSelector(selectCollection));
  return (
    <SendComposer
      subject={{
        source: { kind: 'project', id: projectId },
        title: project.name,
        blockingMessage: blockingMessage && `${blockingMessage}. Change the design to send it.`,
        estimateSwitchLabel: 'Include the estimate',
        describeAttachment: includeEstimate =>
          includeEstimate ? 'Drawing and estimate · 2 pages' : 'Drawing only · 1 page',
        createDocument: includeEstimate => createProjectDocument(project, { includeEstimate }),
      }}
    />
  );
}
