import {
  MAX_IMAGE_SIZE_MB,
  MAX_RECORD_COUNT,
  type ChangeType,
  type RecordChange,
} from '../../domain/collection';
import type { UpdateFailureReason } from '../../store/collection/slice';

const INVALID_COLLECTION_ADVICE = 'Ask the maker to correct it.';

export const FAILURE_MESSAGES: Record<UpdateFailureReason, string> = {
  serverUnavailable: 'Check your connection and try again.',
  missingFile: 'Part of the update is missing on the server. Try again later.',
  invalidData: 'The update arrived damaged. Try again later.',
  storage: 'The update could not be saved. Free up some storage and try again.',
  differentCurrency: `The update is priced in another currency. ${INVALID_COLLECTION_ADVICE}`,
  duplicateIds: `The update lists the same product twice. ${INVALID_COLLECTION_ADVICE}`,
  nothingActive: `The update has no shade or no edge on sale. ${INVALID_COLLECTION_ADVICE}`,
  tooManyRecords: `The update has more than ${MAX_RECORD_COUNT} products of one kind. ${INVALID_COLLECTION_ADVICE}`,
  imageTooLarge: `The update has a picture larger than ${MAX_IMAGE_SIZE_MB} MB. ${INVALID_COLLECTION_ADVICE}`,
};

const CHANGE_TITLES: [ChangeType, string][] = [
  ['added', 'New'],
  ['repriced', 'Repriced'],
  ['revised', 'Revised'],
  ['discontinued', 'Discontinued'],
];

interface ChangeGroup {
  title: string;
  changes: RecordChange[];
}

export function groupChanges(changes: readonly RecordChange[]): ChangeGroup[] {
  return CHANGE_TITLES.map(([type, title]) => ({
    title,
    changes: changes.filter(change => change.type === type),
  })).filter(group => group.changes.length > 0);
}

/** `1 new, 12 repriced, 2 discontinued` */
export function summarizeChanges(changes: readonly RecordChange[]): string {
  const counts = groupChanges(changes).map(
    group => `${group.changes.length} ${group.title.toLowerCase()}`,
  );
  return counts.join(', ') || 'No product has changed.';
}
