import { useMemo } from 'react';
import { findRecord } from '../../domain/collection';
import type { Project } from '../../domain/project';
import { createSearchMatcher, createSearchText } from '../../domain/search';
import { selectCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectSortedProjects } from '../../store/projects/selectors';

/** The saved projects whose name, shade name or article code matches `query`. */
export function useMatchingProjects(query: string): Project[] {
  const projects = useAppSelector(selectSortedProjects);
  const { shades } = useAppSelector(selectCollection);
  const hasQuery = query.trim() !== '';
  // Built only during a search, so that launch and autosave do not pay for it.
  const searchEntries = useMemo(
    () =>
      hasQuery &&
      projects.map(project => {
        const shade = findRecord(shades, project.shadeId);
        return {
          project,
          searchText: createSearchText([project.name, shade?.name ?? '', shade?.articleCode ?? '']),
        };
      }),
    [hasQuery, projects, shades],
  );
  return useMemo(() => {
    if (!searchEntries) {
      return projects;
    }
    const matchesQuery = createSearchMatcher(query);
    return searchEntries
      .filter(entry => matchesQuery(entry.searchText))
      .map(entry => entry.project);
  }, [searchEntries, projects, query]);
}
