import { applyProjectEdits, type ProjectEdit } from '../../domain/edits';
import { writeRecentProjectIds } from '../projects/recentIndex';
import { selectProject } from '../projects/selectors';
import { projectsSaved } from '../projects/slice';
import { shadeUsed } from '../settings/slice';
import type { AppThunk } from '../types';
import { selectEditContext } from './selectors';
import {
  designChanged,
  designClosed,
  designMessageChanged,
  designsSaved,
  isSameUndoStep,
} from './slice';

/**
 * Applies `edits` as one undo step. Calls that share an `editId` replace one another, so the values
 * passed while typing or holding a stepper leave no side effects behind.
 */
export function editProject(
  projectId: string,
  edits: ProjectEdit[],
  editId: string | null = null,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const session = state.designer[projectId];
    const present = selectProject(state, projectId);
    const base = isSameUndoStep(session, editId) ? session.past[session.past.length - 1] : present;
    if (!present || !base) {
      return;
    }
    const { project, message = null } = applyProjectEdits(base, edits, selectEditContext(state));
    const isChanged = JSON.stringify(project) !== JSON.stringify(present);
    dispatch(
      isChanged
        ? designChanged({ base, project, editId, message })
        : designMessageChanged({ project, message }),
    );
  };
}

export function clearDesignMessage(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const session = getState().designer[projectId];
    if (session?.message) {
      dispatch(designMessageChanged({ project: session.present, message: null }));
    }
  };
}

export function chooseShade(projectId: string, shadeId: string): AppThunk {
  return dispatch => {
    dispatch(editProject(projectId, [{ type: 'setShade', shadeId }]));
    dispatch(shadeUsed(shadeId));
  };
}

export function saveDesigns(): AppThunk {
  return (dispatch, getState) => {
    const updatedAt = new Date().toISOString();
    const unsavedProjects = Object.values(getState().designer)
      .filter(session => !session.isSaved)
      .map(session => ({ ...session.present, updatedAt }));
    if (unsavedProjects.length > 0) {
      dispatch(projectsSaved(unsavedProjects));
      dispatch(designsSaved());
    }
  };
}

export function closeDesign(projectId: string): AppThunk {
  return dispatch => {
    dispatch(saveDesigns());
    dispatch(designClosed(projectId));
    void dispatch(writeRecentProjectIds());
  };
}
