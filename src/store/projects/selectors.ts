import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Project } from '../../domain/project';
import type { RootState } from '../types';

/** Includes the Designer's edits that are not saved yet. */
export function selectProject(state: RootState, projectId: string): Project | undefined {
  return state.designer[projectId]?.present ?? state.projects[projectId];
}

/** The saved projects, most recently edited first. */
export const selectSortedProjects = createSelector(
  [(state: RootState) => state.projects],
  projects =>
    Object.values(projects).sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    ),
  { memoize: lruMemoize },
);
