import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import type { ProjectEdit } from '../../domain/edits';
import type { Project } from '../../domain/project';
import { selectDesign } from '../../store/designer/selectors';
import { editProject } from '../../store/designer/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export type DesignProps = { projectId: string };

export function useDesign(projectId: string): Project {
  return useAppSelector(state => selectDesign(state, projectId));
}

/** Re-renders only when this one field changes. */
export function useDesignField<Key extends keyof Project>(
  projectId: string,
  key: Key,
): Project[Key] {
  return useAppSelector(state => selectDesign(state, projectId)[key], shallowEqual);
}

export function useEditDesign(projectId: string): (edit: ProjectEdit, editId?: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (edit, editId) => dispatch(editProject(projectId, [edit], editId)),
    [dispatch, projectId],
  );
}
