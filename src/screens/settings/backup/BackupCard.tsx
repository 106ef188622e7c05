import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InlineMessage } from '../../../components/InlineMessage';
import { Text } from '../../../components/Text';
import { MAX_BACKUP_SIZE_MB } from '../../../domain/backup';
import { formatCount } from '../../../domain/count';
import { shareBackup } from '../../../store/backup/thunks';
import { getExportErrorMessage } from '../../../store/documents';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnreadableRecords } from '../../../store/persistence/slice';
import { selectSortedProjects } from '../../../store/projects/selectors';
import { selectSortedQuotes } from '../../../store/quotes/selectors';

const TOO_LARGE_MESSAGE = `A backup can be at most ${MAX_BACKUP_SIZE_MB} MB. Delete some old quotes, then try again.`;

export function BackupCard(): ReactNode {
  const dispatch = useAppDispatch();
  const projectCount = useAppSelector(selectSortedProjects).length;
  const quoteCount = useAppSelector(selectSortedQuotes).length;
  const hasUnreadableRecords = useAppSelector(selectUnreadableRecords).some(
    record => record.kind !== 'send',
  );
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const contents = [
    formatCount(projectCount, 'project'),
    ...(quoteCount > 0 ? [formatCount(quoteCount, 'quote')] : []),
  ].join(', ');

  async function createBackup(): Promise<void> {
    setErrorMessage(null);
    setIsSharing(true);
    try {
      if ((await dispatch(shareBackup())) === 'tooLarge') {
        setErrorMessage(TOO_LARGE_MESSAGE);
      }
    } catch (error) {
      setErrorMessage(getExportErrorMessage(error));
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Card padded>
      <Text role="heading" variant="title">
        Back up
      </Text>
      <Text tone="secondary">
        Save {contents}, your prices and your settings in one file. Keep it off this device, and do
        not pass it to clients.
      </Text>
      {hasUnreadableRecords && (
        <InlineMessage message="Some records on this device could not be opened, and are left out. Keep your earlier backups." />
      )}
      {errorMessage && <Banner tone="danger" title="No backup was made" message={errorMessage} />}
      <Button label="Save a backup" icon={Share} loading={isSharing} onPress={createBackup} />
    </Card>
  );
}
