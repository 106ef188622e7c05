import { isAnyOf } from '@reduxjs/toolkit';
import { connectivityChanged, selectIsOnline } from '../deviceSlice';
import { launchStatusChanged, selectIsFullyLoaded } from '../launch/slice';
import type { StartListening } from '../listeners';
import { writeRecovered } from '../persistence/slice';
import type { RootState } from '../types';
import { removeOrphanPdfs } from './pdfFiles';
import { createOutboxProcessor } from './processor';
import { outboxRunRequested, sendsDeleted } from './slice';

function isOutboxActive(state: RootState): boolean {
  return selectIsFullyLoaded(state) && selectIsOnline(state) && state.device.isInForeground;
}

export function startOutbox(startListening: StartListening): void {
  const processor = createOutboxProcessor();
  // At launch, on reconnecting and on returning to the foreground.
  startListening({
    predicate: (_action, state, previousState) =>
      isOutboxActive(state) && !isOutboxActive(previousState),
    effect: (_action, listener) => {
      processor.clearBackoff();
      return processor.processOutbox(listener);
    },
  });
  // Each of these can make a send runnable, or leave the timer with nothing to wait for.
  startListening({
    matcher: isAnyOf(outboxRunRequested, writeRecovered, connectivityChanged, sendsDeleted),
    effect: (_action, listener) => processor.processOutbox(listener),
  });
  startListening({
    predicate: action => launchStatusChanged.match(action) && action.payload === 'loading',
    effect: (_action, { dispatch }) => dispatch(removeOrphanPdfs()),
  });
}
