import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';

export function NoProjectsFound({ onClearQuery }: { onClearQuery?: () => void }): ReactNode {
  return (
    <EmptyState
      illustration="noResults"
      title="No projects found"
      message="Check the spelling, or try part of the project’s name or shade."
      action={onClearQuery && { label: 'Show all projects', onPress: onClearQuery }}
    />
  );
}
