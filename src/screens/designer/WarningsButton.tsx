import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '../../components/useAnnouncement';
import { FloatingPill } from './FloatingPill';
import type { DesignProps } from './useDesign';
import { WarningsSheet } from './WarningsSheet';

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
