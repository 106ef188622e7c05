import Big from 'big.js';
import type { DecimalValue } from '../money';
import { findRecord } from './lookup';
import type { CollectionRecords, EdgeProfile, Shade, SinkModel } from './schema';

export type ChangeType = 'added' | 'repriced' | 'revised' | 'discontinued';

/** How one record differs between two versions. Prices are in the collection's currency. */
export interface RecordChange {
  type: ChangeType;
  record: Shade | SinkModel | EdgeProfile;
  price: DecimalValue;
  previousPrice: DecimalValue;
}

type CollectionRecord = RecordChange['record'];

function getRecordPrice(record: CollectionRecord): DecimalValue {
  if ('basePricePerM2' in record) {
    return record.basePricePerM2;
  }
  return 'pricePerM' in record ? record.pricePerM : record.price;
}

function getChangeType(
  record: CollectionRecord,
  previous: CollectionRecord | undefined,
): ChangeType | null {
  if (!previous?.active) {
    return record.active ? 'added' : null;
  }
  if (!record.active) {
    return 'discontinued';
  }
  if (!new Big(getRecordPrice(record)).eq(getRecordPrice(previous))) {
    return 'repriced';
  }
  return JSON.stringify(record) === JSON.stringify(previous) ? null : 'revised';
}

function compareRecords(
  previousRecords: readonly CollectionRecord[],
  nextRecords: readonly CollectionRecord[],
): RecordChange[] {
  return nextRecords.flatMap(record => {
    const previous = findRecord(previousRecords, record.id);
    const type = getChangeType(record, previous);
    const price = getRecordPrice(record);
    return type ? [{ type, record, price, previousPrice: getRecordPrice(previous ?? record) }] : [];
  });
}

/** `next` must hold every record of `previous`, as `createNextCollection` ensures. */
export function listRecordChanges(
  previous: CollectionRecords,
  next: CollectionRecords,
): RecordChange[] {
  return [
    ...compareRecords(previous.shades, next.shades),
    ...compareRecords(previous.sinks, next.sinks),
    ...compareRecords(previous.edges, next.edges),
  ];
}
