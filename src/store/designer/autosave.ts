import { isAnyOf } from '@reduxjs/toolkit';
import { foregroundChanged } from '../deviceSlice';
import type { StartListening } from '../listeners';
import { flushWrites } from '../persistence/thunks';
import { designChanged, editRedone, editUndone } from './slice';
import { saveDesigns } from './thunks';

export const AUTOSAVE_DELAY_MS = 500;

export function startAutosave(startListening: StartListening): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  startListening({
    matcher: isAnyOf(designChanged, editUndone, editRedone),
    effect: (_action, { dispatch, getState }) => {
      clearTimeout(timer);
      if (getState().device.isInForeground) {
        timer = setTimeout(() => dispatch(saveDesigns()), AUTOSAVE_DELAY_MS);
      } else {
        // Timers do not run in the background.
        dispatch(saveDesigns());
      }
    },
  });
  // The system may end a backgrounded app without notice.
  startListening({
    actionCreator: foregroundChanged,
    effect: async (_action, { dispatch }) => {
      dispatch(saveDesigns());
      await dispatch(flushWrites());
    },
  });
}
