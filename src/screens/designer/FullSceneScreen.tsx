import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function FullSceneScreen(_props: StaticScreenProps<{ projectId: string }>): ReactNode {
  return null;
}
