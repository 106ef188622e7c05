import { z } from 'zod';
import { parseJson } from '../../domain/storedRecord';
import type { AppThunk } from '../types';
import { selectSortedProjects } from './selectors';

// The index names the projects at the top of the list, which launch reads first. It is only a hint:
// every record is read soon after, and a missing, stale or damaged index is then rebuilt.
const INDEX_KEY = 'recentProjectIds';
const RECENT_PROJECT_COUNT = 10;

export function readRecentProjectIds(storedIds: readonly string[]): AppThunk<Promise<string[]>> {
  return async (_dispatch, _getState, { services }) => {
    const texts = await services.storage.getMany([INDEX_KEY]);
    const indexedIds = z
      .array(z.string())
      .catch([])
      .parse(parseJson(texts[INDEX_KEY] ?? ''));
    return [...new Set([...indexedIds.filter(id => storedIds.includes(id)), ...storedIds])].slice(
      0,
      RECENT_PROJECT_COUNT,
    );
  };
}

export function writeRecentProjectIds(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const ids = selectSortedProjects(getState())
      .slice(0, RECENT_PROJECT_COUNT)
      .map(project => project.id);
    // A failure only changes which projects the next launch shows first.
    await services.storage.setMany({ [INDEX_KEY]: JSON.stringify(ids) }).catch(() => undefined);
  };
}
