import { createSelector } from '@reduxjs/toolkit';
import { createShadeIndex, type Collection } from '../../domain/collection';
import { mergeUserRecords } from '../../domain/settings';
import { selectIsOnline } from '../deviceSlice';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';
import type { CollectionUpdate } from './slice';

/** The maker's collection as installed, without the user's own records. */
export function selectInstalledCollection(state: RootState): Collection {
  return state.collection.installed;
}

/** The collection that screens and rules read. */
export const selectCollection = createSelector(
  [
    selectInstalledCollection,
    (state: RootState) => selectSettings(state).customSinkModels,
    (state: RootState) => selectSettings(state).restoredRecords,
  ],
  mergeUserRecords,
);

export const selectShadeIndex = createSelector(
  [(state: RootState) => selectCollection(state).shades],
  createShadeIndex,
);

export function selectCollectionUpdate(state: RootState): CollectionUpdate {
  return state.collection.update;
}

/** The server's version where it is higher than the installed one, and otherwise null. */
export function selectAvailableVersion({ collection }: RootState): number | null {
  return collection.serverVersion > collection.installed.version ? collection.serverVersion : null;
}

/** True without a connection, and while the server is slow, unreachable or refusing. */
export function selectIsCollectionOffline(state: RootState): boolean {
  return !selectIsOnline(state) || state.collection.isServerUnavailable;
}

export function selectWasCollectionRestored(state: RootState): boolean {
  return state.collection.wasRestored;
}
