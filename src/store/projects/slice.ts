import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Project } from '../../domain/project';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as Record<string, Project>,
  reducers: {
    // A record in memory is never older than its stored copy.
    projectsLoaded(state, action: PayloadAction<Record<string, Project>>) {
      for (const [id, project] of Object.entries(action.payload)) {
        state[id] ??= project;
      }
    },
    projectsSaved(state, action: PayloadAction<Project[]>) {
      for (const project of action.payload) {
        state[project.id] = project;
      }
    },
    projectDeleted(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { projectsLoaded, projectsSaved, projectDeleted } = projectsSlice.actions;
