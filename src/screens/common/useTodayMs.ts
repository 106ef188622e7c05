import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getStartOfDayMs(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** The start of the current day in ms. It renders again when the app is reopened on a later day. */
export function useTodayMs(): number {
  return useSyncExternalStore(subscribeToAppState, getStartOfDayMs);
}
