import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Sheet } from '../../../components/Sheet';
import { hasChanges } from '../../../domain/backup';
import { formatRelativeDateTime } from '../../../domain/dates';
import { restoreBackup, type RestorePreview } from '../../../store/backup/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { summarizeRestore } from './restoreText';

interface RestoreSheetProps extends RestorePreview {
  onRestored: (isStored: boolean) => void;
  onClose: () => void;
}

export function RestoreSheet({ backup, plan, onRestored, onClose }: RestoreSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);
  const canRestore = hasChanges(plan);

  async function confirmRestore(): Promise<void> {
    setIsRestoring(true);
    onRestored(await dispatch(restoreBackup(backup)));
  }

  return (
    <Sheet
      title={canRestore ? 'Restore this backup?' : 'Nothing to restore'}
      subtitle={`Backup made: ${formatRelativeDateTime(backup.createdAt)}`}
      onClose={onClose}
      footer={
        canRestore ? (
          <Button label="Restore" loading={isRestoring} onPress={confirmRestore} />
        ) : (
          <Button label="Done" variant="secondary" onPress={onClose} />
        )
      }
    >
      {!canRestore && <Banner message="This backup holds nothing that is missing or newer." />}
      {summarizeRestore(plan).map(({ title, footer, rows }) => (
        <ListSection key={title} title={title} footer={footer}>
          {rows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListSection>
      ))}
    </Sheet>
  );
}
