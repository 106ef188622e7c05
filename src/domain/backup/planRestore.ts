import type { Collection } from '../collection';
import { isWithinPriceLimit } from '../money';
import type { Project } from '../project';
import { convertQuotePrices, listServiceAmounts, type Quote, type QuoteRevision } from '../quote';
import { listSettingsPrices, type Settings } from '../settings';
import { listDifferentChoices, type ChoiceName } from './choices';
import {
  addMissingRecords,
  convertToCurrency,
  getRestoreConversion,
  mergeSettings,
} from './mergeSettings';
import type { Backup, UserData } from './schema';

export interface DeviceData extends UserData {
  /** Includes the user's own and restored records. */
  collection: Collection;
  /** The ids of stored records that a newer version of the app wrote. */
  newerFormatIds: ReadonlySet<string>;
}

export interface RecordChanges<T> {
  added: T[];
  updated: T[];
  skipped: T[];
}

export interface RestorePlan {
  projects: RecordChanges<Project>;
  quotes: RecordChanges<Quote>;
  revisions: RecordChanges<QuoteRevision>;
  /** The device's settings after the restore. */
  settings: Settings;
  /** The settings that take the backup's value, and those that keep another one. */
  choices: Record<'updated' | 'skipped', ChoiceName[]>;
  /** How many of each `settings` has more than the device has now. */
  addedCounts: Record<'overrides' | 'favorites' | 'customSinks' | 'restoredRecords', number>;
}

function isEditedLater(
  record: { updatedAt: string },
  existingRecord: { updatedAt: string },
): boolean {
  return Date.parse(record.updatedAt) > Date.parse(existingRecord.updatedAt);
}

function compareRecords<T extends { id: string }>(
  backupRecords: T[],
  deviceRecords: T[],
  newerFormatIds: ReadonlySet<string>,
  shouldReplace: (record: T, existingRecord: T) => boolean,
): RecordChanges<T> {
  const existingRecordById = new Map(deviceRecords.map(record => [record.id, record]));
  const changes: RecordChanges<T> = { added: [], updated: [], skipped: [] };
  for (const record of backupRecords) {
    const existingRecord = existingRecordById.get(record.id);
    if (existingRecord) {
      changes[shouldReplace(record, existingRecord) ? 'updated' : 'skipped'].push(record);
    } else {
      changes[newerFormatIds.has(record.id) ? 'skipped' : 'added'].push(record);
    }
  }
  return changes;
}

function countAdditions(before: Settings, after: Settings): RestorePlan['addedCounts'] {
  const countAdded = (listItems: (settings: Settings) => unknown[]): number =>
    listItems(after).length - listItems(before).length;
  return {
    overrides: countAdded(({ pricing }) => [
      ...Object.keys(pricing.edgePriceOverrides),
      ...Object.keys(pricing.shadePriceOverrides),
    ]),
    favorites: countAdded(settings => settings.favoriteShadeIds),
    customSinks: countAdded(settings => settings.customSinkModels),
    restoredRecords: countAdded(settings => Object.values(settings.restoredRecords).flat()),
  };
}

/** Calculates what `backup` adds to `device`. Nothing that is as new or newer is replaced. */
export function planRestore(backup: Backup, device: DeviceData): RestorePlan {
  const settings = {
    ...mergeSettings(backup, device),
    restoredRecords: addMissingRecords(
      device.settings.restoredRecords,
      backup.records,
      device.collection,
    ),
    nextQuoteNumber: Math.max(device.settings.nextQuoteNumber, backup.settings.nextQuoteNumber),
  };
  const conversion = getRestoreConversion(backup.settings.pricing, settings.pricing);
  const quotes = backup.quotes.map(quote => convertQuotePrices(quote, conversion));
  return {
    projects: compareRecords(
      backup.projects,
      device.projects,
      device.newerFormatIds,
      isEditedLater,
    ),
    quotes: compareRecords(quotes, device.quotes, device.newerFormatIds, isEditedLater),
    revisions: compareRecords(
      backup.revisions,
      device.revisions,
      device.newerFormatIds,
      () => false,
    ),
    settings,
    choices: {
      updated: listDifferentChoices(device.settings, settings),
      skipped: listDifferentChoices(convertToCurrency(backup.settings, settings.pricing), settings),
    },
    addedCounts: countAdditions(device.settings, settings),
  };
}

export function listRestoredRecords<T>({ added, updated }: RecordChanges<T>): T[] {
  return [...added, ...updated];
}

export function hasChanges({
  projects,
  quotes,
  revisions,
  choices,
  addedCounts,
}: RestorePlan): boolean {
  return (
    choices.updated.length > 0 ||
    [projects, quotes, revisions].some(({ added, updated }) => added.length + updated.length > 0) ||
    Object.values(addedCounts).some(count => count > 0)
  );
}

export function exceedsPriceLimit({ settings, quotes }: RestorePlan): boolean {
  const serviceAmounts = listRestoredRecords(quotes).flatMap(listServiceAmounts);
  return ![...listSettingsPrices(settings), ...serviceAmounts].every(isWithinPriceLimit);
}
