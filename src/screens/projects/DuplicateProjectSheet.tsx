import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { ListSection } from '../../components/ListSection';
import { SwitchRow } from '../../components/SwitchRow';
import { suggestCopyName, type Project } from '../../domain/project';
import { useAppDispatch } from '../../store/hooks';
import { duplicateProject } from '../../store/projects/thunks';
import { ProjectNameSheet } from './ProjectNameSheet';

interface DuplicateProjectSheetProps {
  project: Project;
  onDuplicated: () => void;
  onClose: () => void;
}

export function DuplicateProjectSheet({
  project,
  onDuplicated,
  onClose,
}: DuplicateProjectSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const [id] = useState(() => createUuid());
  const [isMirrored, setIsMirrored] = useState(false);
  return (
    <ProjectNameSheet
      title="Duplicate project"
      submitLabel="Duplicate"
      defaultName={suggestCopyName(project.name)}
      onClose={onClose}
      onSubmit={name => {
        dispatch(duplicateProject(project, { id, name, isMirrored }));
        onDuplicated();
      }}
    >
      <ListSection>
        <SwitchRow
          title="Mirror left to right"
          subtitle="For rooms that stand back to back."
          value={isMirrored}
          onChange={setIsMirrored}
        />
      </ListSection>
    </ProjectNameSheet>
  );
}
