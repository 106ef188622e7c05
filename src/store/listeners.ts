import { addListener, type TypedStartListening } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState, StoreDependencies } from './types';

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

const addAppListener = addListener.withTypes<RootState, AppDispatch, StoreDependencies>();

/** Resolves once `predicate` holds, at once when it already does. */
export function waitForState(predicate: (state: RootState) => boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (predicate(getState())) {
        resolve();
        return;
      }
      dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect: (_action, listener) => {
            listener.unsubscribe();
            resolve();
          },
        }),
      );
    });
}
