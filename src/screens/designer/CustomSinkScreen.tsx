import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function CustomSinkScreen(
  _props: StaticScreenProps<{ projectId: string; sinkId?: string }>,
): ReactNode {
  return null;
}
