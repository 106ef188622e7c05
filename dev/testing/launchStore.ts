import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { connectivityChanged } from '../../src/store/deviceSlice';
import { launchApp } from '../../src/store/launch/launchApp';
import type { RecordKind } from '../../src/store/persistence/recordTable';
import { createFakeServices, type FakeServices } from '../fakes';
import { createStorageEntries, type StoredData } from '../fixtures/storageEntries';

export interface LaunchOptions extends StoredData {
  isOnline?: boolean;
  storageEntries?: Record<string, string>;
  /** Used in place of the other options, for example after `services.restart()`. */
  services?: FakeServices;
}

export interface LaunchedStore {
  store: AppStore;
  services: FakeServices;
}

export function createLaunchServices(options: LaunchOptions): FakeServices {
  const storageEntries = { ...createStorageEntries(options), ...options.storageEntries };
  return options.services ?? createFakeServices({ isOnline: options.isOnline, storageEntries });
}

/** Launches the real store without screens. Jest's timers are fake. */
export async function launchStore(options: LaunchOptions = {}): Promise<LaunchedStore> {
  const services = createLaunchServices(options);
  const store = createAppStore(services);
  void store.dispatch(launchApp());
  services.connectivity.subscribe(isOnline => store.dispatch(connectivityChanged(isOnline)));
  await jest.advanceTimersByTimeAsync(100);
  return { store, services };
}

/** Kills the app, without a chance to save, and launches the store on the same data. */
export function restartStore({
  services,
}: Pick<LaunchedStore, 'services'>): Promise<LaunchedStore> {
  return launchStore({ services: services.restart() });
}

export function listStoredKeys(services: FakeServices, kind: RecordKind): string[] {
  return [...services.storage.entries.keys()].filter(key => key.startsWith(`${kind}:`));
}
