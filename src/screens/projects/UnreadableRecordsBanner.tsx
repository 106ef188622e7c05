import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/count';
import { useAppSelector } from '../../store/hooks';
import type { RecordKind } from '../../store/persistence/recordTable';
import { selectUnreadableRecords, type UnreadableRecord } from '../../store/persistence/slice';

const NOUN_BY_KIND: Record<RecordKind, string> = {
  project: 'project',
  settings: 'settings record',
  send: 'email',
  quote: 'quote',
  revision: 'quote revision',
};

/** `2 projects, 1 email`. */
function formatRecordCounts(records: readonly UnreadableRecord[]): string {
  return [...new Set(records.map(record => record.kind))]
    .map(kind => {
      const count = records.filter(record => record.kind === kind).length;
      return formatCount(count, NOUN_BY_KIND[kind]);
    })
    .join(', ');
}

function formatAdvice(records: readonly UnreadableRecord[]): string {
  return [
    'Nothing was deleted.',
    records.some(({ kind }) => kind === 'settings') &&
      'Default prices are in use, so check Settings before you quote.',
    records.some(({ reason }) => reason === 'newerVersion') &&
      'Update Vanitone to open what a newer version saved.',
    records.some(({ reason }) => reason === 'invalid') &&
      'If you have a backup, restore it in Settings.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function UnreadableRecordsBanner(): ReactNode {
  const records = useAppSelector(selectUnreadableRecords);
  // Records load in batches, and one that is found after a dismissal shows the banner again.
  const [dismissedCount, setDismissedCount] = useState(0);
  return (
    records.length > dismissedCount && (
      <Banner
        tone="warning"
        title={`Could not open ${formatRecordCounts(records)}`}
        message={formatAdvice(records)}
        onDismiss={() => setDismissedCount(records.length)}
      />
    )
  );
}
