import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SendSource } from '../../domain/emailSend';
import { ProjectSend } from './ProjectSend';

export function SendScreen({ route }: StaticScreenProps<{ source: SendSource }>): ReactNode {
  return <ProjectSend projectId={route.params.source.id} />;
}
