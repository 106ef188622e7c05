import { buildDrawingPage } from './drawingPage';
import { buildEstimatePage, type EstimatePageOptions } from './estimatePage';
import type { PrintDocument } from './page';

export interface ProjectDocumentOptions extends Omit<
  EstimatePageOptions,
  'pageNumber' | 'pageCount'
> {
  includeEstimate: boolean;
}

/** The drawing, then optionally the estimate. Throws for a blocked project. */
export function buildProjectDocument(options: ProjectDocumentOptions): PrintDocument {
  const { project, paperSize, includeEstimate } = options;
  const pageCount = includeEstimate ? 2 : 1;
  return {
    title: project.name,
    paperSize,
    pages: [
      buildDrawingPage({ ...options, quantity: 1, pageNumber: 1, pageCount }),
      ...(includeEstimate ? [buildEstimatePage({ ...options, pageNumber: 2, pageCount })] : []),
    ],
  };
}
