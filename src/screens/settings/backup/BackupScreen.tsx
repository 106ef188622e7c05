import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import { BackupCard } from './BackupCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <StackScreen title="Backup and restore" onBack={navigation.goBack}>
      <BackupCard />
      <RestoreCard />
    </StackScreen>
  );
}
