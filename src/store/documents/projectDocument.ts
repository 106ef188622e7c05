import { buildProjectDocument, type PrintDocument } from '../../domain/documents';
import type { Project } from '../../domain/project';
import { selectCollection } from '../collection/selectors';
import { selectSettings } from '../settings/selectors';
import type { AppThunk } from '../types';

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
