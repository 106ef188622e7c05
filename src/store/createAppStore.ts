import { configureStore, createListenerMiddleware, type EnhancedStore } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/types';
import { startCollectionListeners } from './collection/listeners';
import { startAutosave } from './designer/autosave';
import type { StartListening } from './listeners';
import { startOutbox } from './outbox/listeners';
import { startPersistence } from './persistence/listeners';
import { createWriteQueue } from './persistence/writeQueue';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  // The store decides when to call and when to retry, and keeps the results itself.
  const requestOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const dependencies: StoreDependencies = {
    services,
    queryClient: new QueryClient({
      defaultOptions: { queries: requestOptions, mutations: requestOptions },
    }),
    writeQueue: createWriteQueue(services.storage),
  };
  const listenerMiddleware = createListenerMiddleware({
    extra: dependencies,
    onError: error => services.errorReporter.reportError(error),
  });
  for (const start of [startPersistence, startAutosave, startCollectionListeners, startOutbox]) {
    start(listenerMiddleware.startListening as StartListening);
  }
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every project and shade on each edit.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
}
