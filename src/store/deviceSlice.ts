import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  // Offline until the device reports otherwise, so that no send attempt is used before then.
  initialState: { isOnline: false, isInForeground: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

export const { connectivityChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOnline } = deviceSlice.selectors;
