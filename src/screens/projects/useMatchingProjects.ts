import { useCallback } from 'react';
import { useSearch } from '../../components/useSearch';
import { findRecord } from '../../domain/collection';
import type { Project } from '../../domain/project';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectSortedProjects } from '../../store/projects/selectors';

/** The saved projects whose name, shade name or article code matches `query`. */
export function useMatchingProjects(query: string): readonly Project[] {
  const projects = useAppSelector(selectSortedProjects);
  const { shades } = useAppSelector(selectCollection);
  const listSearchFields = useCallback(
    (project: Project) => {
      const shade = findRecord(shades, project.shadeId);
      return shade ? [project.name, shade.name, shade.articleCode] : [project.name];
    },
    [shades],
  );
  return useSearch(projects, query, listSearchFields);
}
