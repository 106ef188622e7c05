import { useMemo, type ReactNode } from 'react';
import { FullScreenDrawing } from '../../components/drawing/FullScreenDrawing';
import { buildDrawingPage, buildPagePicture } from '../../domain/documents';
import type { Drawing } from '../../domain/drawing';
import { getBlockingMessage, type Project } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';

interface DrawingViewerProps {
  project: Project;
  drawing: Drawing;
  onClose: () => void;
}

/** Adds the printed page, which is laid out only while the viewer is open. */
export function DrawingViewer({ project, drawing, onClose }: DrawingViewerProps): ReactNode {
  const collection = useAppSelector(selectCollection);
  const { displayUnit, paperSize } = useAppSelector(selectSettings);
  const printedPage = useMemo(() => {
    if (getBlockingMessage(project, collection) !== null) {
      return null;
    }
    const page = buildDrawingPage({
      project,
      collection,
      displayUnit,
      paperSize,
      date: new Date(),
      quantity: 1,
      pageNumber: 1,
      pageCount: 1,
    });
    return buildPagePicture(page, paperSize);
  }, [project, collection, displayUnit, paperSize]);
  return <FullScreenDrawing drawing={drawing} printedPage={printedPage} onClose={onClose} />;
}
