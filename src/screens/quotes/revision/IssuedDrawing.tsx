import { useMemo, type ReactNode } from 'react';
import { FullScreenDrawing } from '../../../components/drawing/FullScreenDrawing';
import { buildPagePicture } from '../../../domain/documents';
import { buildDrawing } from '../../../domain/drawing';
import type { IssuedLine, QuoteRevision } from '../../../domain/quote';
import { buildLineDrawingPage } from '../../../domain/quote/document/buildQuoteDocument';

interface IssuedDrawingProps {
  revision: QuoteRevision;
  line: IssuedLine;
  onClose: () => void;
}

export function IssuedDrawing({ revision, line, onClose }: IssuedDrawingProps): ReactNode {
  const pictures = useMemo(() => {
    const { lines, collection, displayUnit, paperSize } = revision.content;
    const lineNumber = lines.indexOf(line) + 1;
    const page = buildLineDrawingPage(revision, line, { lineNumber, pageNumber: 1, pageCount: 1 });
    return {
      drawing: buildDrawing(line.project, collection, displayUnit),
      printedPage: buildPagePicture(page, paperSize),
    };
  }, [revision, line]);
  return <FullScreenDrawing {...pictures} onClose={onClose} />;
}
