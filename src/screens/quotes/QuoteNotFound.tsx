import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';

/** A quote can be open twice in the stack, and be deleted from the upper screen. */
export function QuoteNotFound(): ReactNode {
  const navigation = useNavigation();
  return (
    <StackScreen title="Quote" onBack={navigation.goBack}>
      <EmptyState
        illustration="quotes"
        title="Quote deleted"
        message="Its projects are still in your list."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </StackScreen>
  );
}
