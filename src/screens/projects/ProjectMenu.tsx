import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import type { Project } from '../../domain/project';
import { useAppDispatch } from '../../store/hooks';
import { renameProject } from '../../store/projects/thunks';
import { AddToQuoteSheet } from '../quotes/AddToQuoteSheet';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { DuplicateProjectSheet } from './DuplicateProjectSheet';
import { ProjectNameSheet } from './ProjectNameSheet';

type MenuStep = 'menu' | 'duplicate' | 'rename' | 'addToQuote' | 'delete';

export interface ProjectMenuState {
  project: Project;
  step: MenuStep;
}

interface ProjectMenuProps extends ProjectMenuState {
  /** Null closes the menu. */
  onChange: (state: ProjectMenuState | null) => void;
  /** Called after a duplicate or a rename, whose name a search may not match. */
  onNameSaved: () => void;
}

/** A project's actions, and the sheet or dialog that each one leads to. */
export function ProjectMenu({ project, step, onChange, onNameSaved }: ProjectMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const closeMenu = (): void => onChange(null);
  const showStep = (nextStep: MenuStep): void => onChange({ project, step: nextStep });
  switch (step) {
    case 'menu':
      return (
        <ActionSheet
          title={project.name}
          onClose={closeMenu}
          actions={[
            { label: 'Duplicate', icon: Copy, onPress: () => showStep('duplicate') },
            { label: 'Rename', icon: Pencil, onPress: () => showStep('rename') },
            { label: 'Add to quote', icon: ReceiptText, onPress: () => showStep('addToQuote') },
            { label: 'Delete', icon: Trash, destructive: true, onPress: () => showStep('delete') },
          ]}
        />
      );
    case 'duplicate':
      return (
        <DuplicateProjectSheet project={project} onDuplicated={onNameSaved} onClose={closeMenu} />
      );
    case 'rename':
      return (
        <ProjectNameSheet
          title="Rename project"
          submitLabel="Save"
          defaultName={project.name}
          onClose={closeMenu}
          onSubmit={name => {
            dispatch(renameProject(project, name));
            onNameSaved();
          }}
        />
      );
    case 'addToQuote':
      return <AddToQuoteSheet project={project} onClose={closeMenu} />;
    case 'delete':
      return <DeleteProjectDialog project={project} onClose={closeMenu} />;
  }
}
