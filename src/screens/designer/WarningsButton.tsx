import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getDiscontinuedMessages } from '../../domain/project';
import { listFitWarnings } from '../../domain/warnings';
import { selectDesign, selectEditContext } from '../../store/designer/selectors';
import type { RootState } from '../../store/types';
import { FloatingPill } from './FloatingPill';
import type { DesignProps } from './useDesign';
import { WarningsSheet } from './WarningsSheet';

export function selectWarningSummary(state: RootState, projectId: string): string | null {
  const project = selectDesign(state, projectId);
  const context = selectEditContext(state);
  const titles = [
    ...getDiscontinuedMessages(project, context.collection),
    ...listFitWarnings(project, context).map(warning => warning.title),
  ];
  return titles.length > 1 ? `${titles.length} warnings` : (titles[0] ?? null);
}

export function WarningsButton({
  projectId,
  summary,
}: DesignProps & { summary: string | null }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAnnouncement(summary);
  return (
    <>
      {summary && (
        <FloatingPill
          isWarning
          icon={TriangleAlert}
          label={summary}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <WarningsSheet projectId={projectId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
