import { mirrorProject, type Project } from '../../domain/project';
import { createProjectFromTemplate, type ProjectTemplate } from '../../domain/templates';
import { selectCollection } from '../collection/selectors';
import { waitUntilFullyLoaded } from '../launch/waitUntilFullyLoaded';
import { deleteSends } from '../outbox/thunks';
import type { AppThunk } from '../types';
import { writeRecentProjectIds } from './recentIndex';
import { projectDeleted, projectsSaved } from './slice';

/** The caller chooses `id`, so that a form submitted twice makes one project. */
type ProjectIdentity = Pick<Project, 'id' | 'name'>;

function saveProject(project: Project): AppThunk {
  return dispatch => {
    dispatch(projectsSaved([project]));
    void dispatch(writeRecentProjectIds());
  };
}

export function addProject(template: ProjectTemplate, identity: ProjectIdentity): AppThunk {
  return (dispatch, getState) => {
    const collection = selectCollection(getState());
    const createdAt = new Date().toISOString();
    dispatch(
      saveProject(createProjectFromTemplate(template, { ...identity, createdAt, collection })),
    );
  };
}

export function duplicateProject(
  original: Project,
  { isMirrored, ...identity }: ProjectIdentity & { isMirrored: boolean },
): AppThunk {
  return (dispatch, getState) => {
    const design = isMirrored ? mirrorProject(original, selectCollection(getState())) : original;
    const createdAt = new Date().toISOString();
    dispatch(saveProject({ ...design, ...identity, createdAt, updatedAt: createdAt }));
  };
}

export function renameProject(project: Project, name: string): AppThunk {
  return dispatch => {
    if (name !== project.name) {
      dispatch(saveProject({ ...project, name, updatedAt: new Date().toISOString() }));
    }
  };
}

/** Also deletes the project's sends and their PDFs. */
export function deleteProject(projectId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(waitUntilFullyLoaded());
    // Both deletions are dispatched in one tick, so they reach storage in one write.
    dispatch(projectDeleted(projectId));
    await dispatch(deleteSends({ kind: 'project', id: projectId }));
    await dispatch(writeRecentProjectIds());
  };
}
