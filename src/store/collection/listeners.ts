import type { StartListening } from '../listeners';
import type { RootState } from '../types';
import { selectInstalledCollection } from './selectors';
import { checkForUpdate } from './updateCollection';

function canCheckForUpdate(state: RootState): boolean {
  const isLoaded = selectInstalledCollection(state).version > 0;
  return isLoaded && state.device.isOnline && state.device.isInForeground;
}

/** Checks the manifest at launch, on reconnecting and on returning to the foreground. */
export function startCollectionListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      canCheckForUpdate(state) && !canCheckForUpdate(previousState),
    effect: (_action, { dispatch }) => dispatch(checkForUpdate()),
  });
}
