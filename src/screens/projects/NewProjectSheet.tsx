import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { DEFAULT_TEMPLATE } from '../../domain/templates';
import { useAppDispatch } from '../../store/hooks';
import { addProject } from '../../store/projects/thunks';
import { ProjectNameSheet } from './ProjectNameSheet';
import { TemplatePicker } from './TemplatePicker';

interface NewProjectSheetProps {
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectSheet({ onCreated, onClose }: NewProjectSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const [id] = useState(() => createUuid());
  const [template, setTemplate] = useState(DEFAULT_TEMPLATE);
  return (
    <ProjectNameSheet
      title="New project"
      submitLabel="Create project"
      onClose={onClose}
      onSubmit={name => {
        dispatch(addProject(template, { id, name }));
        onCreated(id);
      }}
    >
      <TemplatePicker value={template} onChange={setTemplate} />
    </ProjectNameSheet>
  );
}
