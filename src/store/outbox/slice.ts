import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {} as Record<string, object>,
  reducers: {
    sendsLoaded: (state, action: PayloadAction<Record<string, object>>) => ({
      ...action.payload,
      ...state,
    }),
  },
});

export const { sendsLoaded } = outboxSlice.actions;
