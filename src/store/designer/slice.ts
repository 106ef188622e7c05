import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Project } from '../../domain/project';
import { projectDeleted } from '../projects/slice';

const MAX_UNDO_STEP_COUNT = 200;

/** A project's edit history, from its first edit until the Designer closes. */
interface DesignSession {
  past: Project[];
  present: Project;
  future: Project[];
  /** Identifies the hold or typing run that made `present`. */
  editId: string | null;
  message: string | null;
  isSaved: boolean;
}

interface DesignChange {
  /** The project before the undo step that this change starts or continues. */
  base: Project;
  project: Project;
  editId: string | null;
  message: string | null;
}

export function isSameUndoStep(
  session: DesignSession | undefined,
  editId: string | null,
): session is DesignSession {
  return editId !== null && session?.editId === editId;
}

function restoreStep(session: DesignSession, project: Project): void {
  session.present = project;
  session.editId = null;
  session.message = null;
  session.isSaved = false;
}

export const designerSlice = createSlice({
  name: 'designer',
  initialState: {} as Record<string, DesignSession>,
  reducers: {
    designChanged(
      state,
      { payload: { base, project, editId, message } }: PayloadAction<DesignChange>,
    ) {
      const session = state[project.id];
      const past = session?.past ?? [];
      state[project.id] = {
        past: isSameUndoStep(session, editId) ? past : [...past, base].slice(-MAX_UNDO_STEP_COUNT),
        present: project,
        future: [],
        editId,
        message,
        isSaved: false,
      };
    },
    editUndone(state, { payload: projectId }: PayloadAction<string>) {
      const session = state[projectId];
      const previous = session?.past.pop();
      if (session && previous) {
        session.future.push(session.present);
        restoreStep(session, previous);
      }
    },
    editRedone(state, { payload: projectId }: PayloadAction<string>) {
      const session = state[projectId];
      const next = session?.future.pop();
      if (session && next) {
        session.past.push(session.present);
        restoreStep(session, next);
      }
    },
    designMessageChanged(
      state,
      { payload: { project, message } }: PayloadAction<Pick<DesignChange, 'project' | 'message'>>,
    ) {
      const session = state[project.id] ?? {
        past: [],
        present: project,
        future: [],
        editId: null,
        isSaved: true,
      };
      state[project.id] = { ...session, message };
    },
    designsSaved(state) {
      for (const session of Object.values(state)) {
        session.isSaved = true;
      }
    },
    designClosed(state, { payload: projectId }: PayloadAction<string>) {
      delete state[projectId];
    },
  },
  extraReducers: builder => {
    builder.addCase(projectDeleted, (state, { payload: projectId }) => {
      delete state[projectId];
    });
  },
});

export const {
  designChanged,
  editUndone,
  editRedone,
  designMessageChanged,
  designsSaved,
  designClosed,
} = designerSlice.actions;
