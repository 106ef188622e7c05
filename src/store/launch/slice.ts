import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `usable`: the collection, settings and recent projects are loaded. `complete`: every record is. */
type LaunchStatus = 'loading' | 'usable' | 'complete' | 'failed';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: { status: 'loading' as LaunchStatus },
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
      state.status = action.payload;
    },
  },
  selectors: {
    selectLaunchStatus: state => state.status,
    selectIsFullyLoaded: state => state.status === 'complete',
  },
});

export const { launchStatusChanged } = launchSlice.actions;
export const { selectLaunchStatus, selectIsFullyLoaded } = launchSlice.selectors;
