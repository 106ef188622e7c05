import Big from 'big.js';
import { findRecord, type CollectionRecords } from '../collection';
import type { PricingSettings } from '../pricing';
import { createDefaultSettings, type PriceConversion, type Settings } from '../settings';

/** Leaves out what gathers through mere use: favourites, recent shades and the quote counter. */
function serializeChoices(settings: Settings): string {
  const { pricing } = settings;
  const decimals = [
    pricing.exchangeRate,
    pricing.coefficient,
    pricing.cutoutPrice,
    pricing.upstandPricePerM,
    settings.defaultTaxPercent,
  ];
  return JSON.stringify([
    decimals.map(decimal => new Big(decimal).toFixed()),
    pricing.currency,
    pricing.edgePriceOverrides,
    pricing.shadePriceOverrides,
    settings.senderName,
    settings.senderEmail,
    settings.displayUnit,
    settings.paperSize,
    settings.isClientView,
    settings.customSinkModels,
    Object.values(settings.company),
    settings.quoteTerms,
  ]);
}

export function areSettingsUntouched(settings: Settings, collectionCurrency: string): boolean {
  return serializeChoices(settings) === serializeChoices(createDefaultSettings(collectionCurrency));
}

/** A price typed in euros stays the same in euros, even when the two devices' rates differ. */
export function getRestoreConversion(from: PricingSettings, to: PricingSettings): PriceConversion {
  return from.currency === to.currency
    ? { fromRate: 1, toRate: 1 }
    : { fromRate: from.exchangeRate, toRate: to.exchangeRate };
}

function listMissingRecords<T extends { id: string }>(records: T[], knownRecords: T[]): T[] {
  return records.filter(record => !findRecord(knownRecords, record.id));
}

/** Adds the overrides, favourites and own sinks that `settings` lacks. Both share a currency. */
export function addMissingSettings(settings: Settings, additions: Settings): Settings {
  const { pricing, favoriteShadeIds, customSinkModels } = settings;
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
    customSinkModels: [
      ...customSinkModels,
      ...listMissingRecords(additions.customSinkModels, customSinkModels),
    ],
  };
}

/** Appends to `restoredRecords`, as inactive, each of `records` that `collection` lacks. */
export function addMissingRecords(
  restoredRecords: CollectionRecords,
  records: CollectionRecords,
  collection: CollectionRecords,
): CollectionRecords {
  const listAdditions = <T extends { id: string }>(candidates: T[], knownRecords: T[]): T[] =>
    listMissingRecords(candidates, knownRecords).map(record => ({ ...record, active: false }));
  return {
    shades: [...restoredRecords.shades, ...listAdditions(records.shades, collection.shades)],
    sinks: [...restoredRecords.sinks, ...listAdditions(records.sinks, collection.sinks)],
    edges: [...restoredRecords.edges, ...listAdditions(records.edges, collection.edges)],
  };
}
