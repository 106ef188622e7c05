import { useEffect, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { getDiscontinuedMessages } from '../../domain/project';
import { findFitFix, listFitWarnings } from '../../domain/warnings';
import { selectEditContext } from '../../store/designer/selectors';
import { editProject } from '../../store/designer/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useDesign, type DesignProps } from './useDesign';

export function WarningsSheet({
  projectId,
  onClose,
}: DesignProps & { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const project = useDesign(projectId);
  const context = useAppSelector(selectEditContext);
  const discontinuedMessages = getDiscontinuedMessages(project, context.collection);
  const fitWarnings = listFitWarnings(project, context);
  const isEverythingFixed = discontinuedMessages.length + fitWarnings.length === 0;

  useEffect(() => {
    if (isEverythingFixed) {
      onClose();
    }
  }, [isEverythingFixed, onClose]);

  return (
    <Sheet title="Worth a check" subtitle="You can still send the drawing." onClose={onClose}>
      {discontinuedMessages.map(title => (
        <Banner
          key={title}
          tone="warning"
          title={title}
          message="This project keeps it at its last price. Ask whether it can still be supplied."
        />
      ))}
      {fitWarnings.map(({ kind, title, detail }) => {
        const fix = findFitFix(kind, project, context);
        const action = fix
          ? { label: fix.label, onPress: () => dispatch(editProject(projectId, fix.edits)) }
          : undefined;
        return <Banner key={kind} tone="warning" title={title} message={detail} action={action} />;
      })}
    </Sheet>
  );
}
