import { combineSlices } from '@reduxjs/toolkit';
import { collectionSlice } from './collection/slice';
import { designerSlice } from './designer/slice';
import { deviceSlice } from './deviceSlice';
import { launchSlice } from './launch/slice';
import { outboxSlice } from './outbox/slice';
import { persistenceSlice } from './persistence/slice';
import { projectsSlice } from './projects/slice';
import { quotesSlice } from './quotes/slice';
import { settingsSlice } from './settings/slice';

export const rootReducer = combineSlices(
  collectionSlice,
  designerSlice,
  deviceSlice,
  launchSlice,
  outboxSlice,
  persistenceSlice,
  projectsSlice,
  quotesSlice,
  settingsSlice,
);
