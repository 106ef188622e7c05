import { createSelector } from '@reduxjs/toolkit';
import type { Collection } from '../../domain/collection';
import { mergeUserRecords } from '../../domain/settings';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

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
