import { deactivateRecord, listMissingRecords, type CollectionRecords } from '../collection';
import {
  convertSettingsPrices,
  createDefaultSettings,
  listSettingsPrices,
  type CurrencyChoice,
  type PriceConversion,
  type Settings,
} from '../settings';
import { replaceDefaultChoices } from './choices';
import type { Backup, UserData } from './schema';

/** A price typed in euros stays the same in euros, even when the two devices' rates differ. */
export function getRestoreConversion(from: CurrencyChoice, to: CurrencyChoice): PriceConversion {
  return from.currency === to.currency
    ? { fromRate: 1, toRate: 1 }
    : { fromRate: from.exchangeRate, toRate: to.exchangeRate };
}

/** Adds the overrides, favourites and own sinks that `settings` lacks. Both share a currency. */
function addMissingSettings(settings: Settings, additions: Settings): Settings {
  const { pricing, favoriteShadeIds, recentShadeIds, customSinkModels } = settings;
  return {
    ...settings,
    pricing: {
      ...pricing,
      edgePriceOverrides: {
        ...additions.pricing.edgePriceOverrides,
        ...pricing.edgePriceOverrides,
      },
      shadePriceOverrides: {
        ...additions.pricing.shadePriceOverrides,
        ...pricing.shadePriceOverrides,
      },
    },
    favoriteShadeIds: [...new Set([...favoriteShadeIds, ...additions.favoriteShadeIds])],
    recentShadeIds: recentShadeIds.length > 0 ? recentShadeIds : additions.recentShadeIds,
    customSinkModels: [
      ...customSinkModels,
      ...listMissingRecords(additions.customSinkModels, customSinkModels),
    ],
  };
}

/** Returns `settings` with its own prices in the currency of `target`. */
export function convertToCurrency(settings: Settings, target: CurrencyChoice): Settings {
  if (settings.pricing.currency === target.currency) {
    return settings;
  }
  const { currency, exchangeRate } = target;
  const converted = convertSettingsPrices(settings, getRestoreConversion(settings.pricing, target));
  return { ...converted, pricing: { ...converted.pricing, currency, exchangeRate } };
}

/** Typing a price chooses its currency, even when that is the default one. */
function hasChosenCurrency({ settings, quotes }: UserData, defaults: Settings): boolean {
  return (
    settings.pricing.currency !== defaults.pricing.currency ||
    listSettingsPrices(settings).join() !== listSettingsPrices(defaults).join() ||
    quotes.some(quote => quote.serviceLines.length > 0)
  );
}

/** Keeps every choice made on the device. All else comes from the backup. */
export function mergeSettings(backup: Backup, device: UserData): Settings {
  const defaults = createDefaultSettings(backup.collectionCurrency);
  const { pricing } = hasChosenCurrency(device, defaults) ? device.settings : backup.settings;
  const backupSettings = convertToCurrency(backup.settings, pricing);
  const settings = replaceDefaultChoices(
    convertToCurrency(device.settings, pricing),
    convertToCurrency(defaults, pricing),
    backupSettings,
  );
  return addMissingSettings(settings, backupSettings);
}

/** Appends to `restoredRecords`, as inactive, each of `records` that `collection` lacks. */
export function addMissingRecords(
  restoredRecords: CollectionRecords,
  records: CollectionRecords,
  collection: CollectionRecords,
): CollectionRecords {
  const listAdditions = <T extends { id: string; active: boolean }>(
    candidates: T[],
    knownRecords: T[],
  ): T[] => listMissingRecords(candidates, knownRecords).map(deactivateRecord);
  return {
    shades: [...restoredRecords.shades, ...listAdditions(records.shades, collection.shades)],
    sinks: [...restoredRecords.sinks, ...listAdditions(records.sinks, collection.sinks)],
    edges: [...restoredRecords.edges, ...listAdditions(records.edges, collection.edges)],
  };
}
