import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationName } from '../../components/illustrations/Illustration';
import { StackScreen } from '../../components/StackScreen';

interface NotFoundScreenProps {
  screenTitle: string;
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** Replaces a screen whose record was deleted. */
export function NotFoundScreen({
  screenTitle,
  ...emptyStateProps
}: NotFoundScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <StackScreen title={screenTitle} onBack={navigation.goBack}>
      <EmptyState {...emptyStateProps} action={{ label: 'Go back', onPress: navigation.goBack }} />
    </StackScreen>
  );
}
