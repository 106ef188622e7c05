import type { ReactNode } from 'react';
import { Text } from '../../components/Text';

export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" tone="secondary">
      {children}
    </Text>
  );
}
