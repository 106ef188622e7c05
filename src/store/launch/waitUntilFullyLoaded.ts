import { waitForState } from '../listeners';
import type { AppThunk } from '../types';
import { selectIsFullyLoaded } from './slice';

/** Anything that reads or changes all records, such as a backup or a deletion, waits for this. */
export function waitUntilFullyLoaded(): AppThunk<Promise<void>> {
  return waitForState(selectIsFullyLoaded);
}
