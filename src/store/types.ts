import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/types';
import type { WriteQueue } from './persistence/writeQueue';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  services: Services;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
