import type { DeviceData, UserData } from '../../domain/backup';
import { selectCollection } from '../collection/selectors';
import { selectUnreadableRecords } from '../persistence/slice';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export function selectUserData(state: RootState): UserData {
  return {
    settings: selectSettings(state),
    projects: Object.values(state.projects),
    quotes: Object.values(state.quotes.drafts),
    revisions: Object.values(state.quotes.revisions),
  };
}

export function selectDeviceData(state: RootState): DeviceData {
  const newerRecords = selectUnreadableRecords(state).filter(
    ({ reason }) => reason === 'newerVersion',
  );
  return {
    ...selectUserData(state),
    collection: selectCollection(state),
    newerFormatIds: new Set(newerRecords.map(record => record.id)),
  };
}
