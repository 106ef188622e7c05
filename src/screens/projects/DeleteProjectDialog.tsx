import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Project } from '../../domain/project';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsFullyLoaded } from '../../store/launch/slice';
import { deleteProject } from '../../store/projects/thunks';
import { QuoteUsageWarning } from '../quotes/QuoteUsageWarning';
import { PendingSendsWarning } from '../send/PendingSendsWarning';

interface DeleteProjectDialogProps {
  project: Project;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  // The warnings are complete only when every send and quote is loaded.
  const isFullyLoaded = useAppSelector(selectIsFullyLoaded);
  return (
    <ConfirmDialog
      title={`Delete “${project.name}”?`}
      message="Its design and send history will be deleted. This cannot be undone."
      confirmLabel="Delete"
      destructive
      loading={!isFullyLoaded}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void dispatch(deleteProject(project.id));
      }}
    >
      <QuoteUsageWarning projectId={project.id} />
      <PendingSendsWarning source={{ kind: 'project', id: project.id }} />
    </ConfirmDialog>
  );
}
