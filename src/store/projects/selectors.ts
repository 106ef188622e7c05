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
    Object.values(projects)
      .map(project => ({ project, updatedAtMs: Date.parse(project.updatedAt) }))
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
      .map(({ project }) => project),
  { memoize: lruMemoize },
);
