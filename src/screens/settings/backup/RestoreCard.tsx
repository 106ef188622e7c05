import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import {
  previewRestore,
  type RestorePreview,
  type RestoreProblem,
} from '../../../store/backup/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasWriteFailure } from '../../../store/persistence/slice';
import { RestoreSheet } from './RestoreSheet';
import { MESSAGE_BY_PROBLEM } from './restoreText';

type RestoreStep =
  | { name: 'idle' | 'reading' | 'notStored' }
  | { name: 'refused'; problem: RestoreProblem }
  | { name: 'previewing'; preview: RestorePreview };

export function RestoreCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });

  async function chooseFile(): Promise<void> {
    setStep({ name: 'reading' });
    const result = await dispatch(previewRestore());
    if (!result) {
      setStep({ name: 'idle' });
    } else if ('problem' in result) {
      setStep({ name: 'refused', problem: result.problem });
    } else {
      setStep({ name: 'previewing', preview: result });
    }
  }

  function finishRestore(isStored: boolean): void {
    setStep({ name: isStored ? 'idle' : 'notStored' });
    if (isStored) {
      showToast('Backup restored');
    }
  }

  return (
    <Card padded>
      <Text role="heading" variant="title">
        Restore
      </Text>
      <Text tone="secondary">
        You see what a backup will add before anything changes. Newer work on this device is never
        replaced.
      </Text>
      {step.name === 'refused' && (
        <Banner
          tone="danger"
          title="Nothing was restored"
          message={MESSAGE_BY_PROBLEM[step.problem]}
        />
      )}
      {step.name === 'notStored' && hasWriteFailure && (
        <Banner
          tone="danger"
          title="The restore is not saved yet"
          message="If Vanitone closes before it is saved, restore this backup again."
        />
      )}
      <Button
        label="Choose a backup"
        icon={FolderOpen}
        variant="secondary"
        loading={step.name === 'reading'}
        onPress={chooseFile}
      />
      {step.name === 'previewing' && (
        <RestoreSheet
          {...step.preview}
          onRestored={finishRestore}
          onClose={() => setStep({ name: 'idle' })}
        />
      )}
    </Card>
  );
}
