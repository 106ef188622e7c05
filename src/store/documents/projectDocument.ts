import { buildProjectDocument, createFileName, type PrintDocument } from '../../domain/documents';
import { buildProjectDxf, DXF_MIME_TYPE } from '../../domain/dxf';
import type { Project } from '../../domain/project';
import { selectCollection } from '../collection/selectors';
import { selectSettings } from '../settings/selectors';
import type { AppThunk } from '../types';
import { shareDocumentPdf, shareTextFile } from './shareFiles';

/** Builds the project's document with today's date, collection and settings. */
export function createProjectDocument(
  project: Project,
  { includeEstimate }: { includeEstimate: boolean },
): AppThunk<PrintDocument> {
  return (_dispatch, getState) => {
    const { pricing, displayUnit, paperSize } = selectSettings(getState());
    const collection = selectCollection(getState());
    return buildProjectDocument({
      project,
      collection,
      pricing,
      displayUnit,
      paperSize,
      date: new Date(),
      includeEstimate,
    });
  };
}

export function shareProjectPdf(
  project: Project,
  options: { includeEstimate: boolean },
): AppThunk<Promise<void>> {
  return async dispatch => {
    const document = dispatch(createProjectDocument(project, options));
    await dispatch(shareDocumentPdf(document, createFileName(project.name, 'pdf')));
  };
}

export function shareProjectDxf(project: Project): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      shareTextFile({
        text: buildProjectDxf(project, selectCollection(getState())),
        fileName: createFileName(project.name, 'dxf'),
        mimeType: DXF_MIME_TYPE,
      }),
    );
  };
}
