import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SendSource } from '../../domain/emailSend';
import { QuoteSend } from '../quotes/QuoteSend';
import { ProjectSend } from './ProjectSend';

/** `revisionId` sends one revision of a quote again, in place of its draft. */
export function SendScreen({
  route,
}: StaticScreenProps<{ source: SendSource; revisionId?: string }>): ReactNode {
  const { source, revisionId } = route.params;
  return source.kind === 'quote' ? (
    <QuoteSend quoteId={source.id} revisionId={revisionId} />
  ) : (
    <ProjectSend projectId={source.id} />
  );
}
