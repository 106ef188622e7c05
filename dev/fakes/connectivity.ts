import type { Connectivity } from '../../src/services/types';

type Fetch = (request: Request) => Promise<Response>;

export interface SwitchableConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
  isOnline(): boolean;
  /** Returns a `fetch` that rejects while offline, as the platform's does. */
  gateFetch(fetch: Fetch): Fetch;
}

export function createSwitchableConnectivity(isInitiallyOnline: boolean): SwitchableConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
    isOnline: () => isOnline,
    gateFetch: fetch => request =>
      isOnline ? fetch(request) : Promise.reject(new TypeError('Network request failed')),
  };
}
