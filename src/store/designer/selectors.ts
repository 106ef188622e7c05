import { createSelector } from '@reduxjs/toolkit';
import type { EditContext } from '../../domain/edits';
import { getDiscontinuedMessages, type Project } from '../../domain/project';
import { listFitWarnings } from '../../domain/warnings';
import { selectCollection } from '../collection/selectors';
import { selectProject } from '../projects/selectors';
import { selectDisplayUnit } from '../settings/selectors';
import type { RootState } from '../types';

/** A project cannot be deleted while its Designer is open. */
export function selectDesign(state: RootState, projectId: string): Project {
  const project = selectProject(state, projectId);
  if (!project) {
    throw new Error(`projectId ${projectId} is not in the store`);
  }
  return project;
}

export function selectCanUndo(state: RootState, projectId: string): boolean {
  return !!state.designer[projectId]?.past.length;
}

export function selectCanRedo(state: RootState, projectId: string): boolean {
  return !!state.designer[projectId]?.future.length;
}

export function selectDesignMessage(state: RootState, projectId: string): string | null {
  return state.designer[projectId]?.message ?? null;
}

export const selectEditContext = createSelector(
  [selectCollection, selectDisplayUnit],
  (collection, displayUnit): EditContext => ({ collection, displayUnit }),
);

/** The title of the only warning, the number of several, or null. */
export function selectWarningSummary(state: RootState, projectId: string): string | null {
  const project = selectDesign(state, projectId);
  const context = selectEditContext(state);
  const titles = [
    ...getDiscontinuedMessages(project, context.collection),
    ...listFitWarnings(project, context).map(warning => warning.title),
  ];
  return titles.length > 1 ? `${titles.length} warnings` : (titles[0] ?? null);
}
