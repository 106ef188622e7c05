import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function SendScreen(
  _props: StaticScreenProps<{ source: { kind: 'project' | 'quote'; id: string } }>,
): ReactNode {
  return null;
}
