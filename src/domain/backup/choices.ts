import type { Settings } from '../settings';

const PRICING_KEYS = ['coefficient', 'cutoutPrice', 'upstandPricePerM'] as const;
const GENERAL_KEYS = [
  'senderName',
  'senderEmail',
  'displayUnit',
  'paperSize',
  'isClientView',
  'defaultTaxPercent',
  'quoteTerms',
] as const;
const COMPANY_KEYS = ['name', 'address', 'phone', 'email', 'taxId'] as const;

/** A setting that has one value, unlike the lists of overrides, favourites and own sinks. */
export type ChoiceName =
  'currency' | 'company' | (typeof PRICING_KEYS)[number] | (typeof GENERAL_KEYS)[number];

/** Compares as text, since a decimal may be a number or a string. */
function listDifferentKeys<T, Key extends keyof T>(
  first: T,
  second: T,
  keys: readonly Key[],
): Key[] {
  return keys.filter(key => String(first[key]) !== String(second[key]));
}

function replaceDefaults<T>(current: T, defaults: T, source: T, keys: readonly (keyof T)[]): T {
  const chosenKeys = listDifferentKeys(current, defaults, keys);
  const replacedKeys = listDifferentKeys(current, source, keys).filter(
    key => !chosenKeys.includes(key),
  );
  return { ...current, ...Object.fromEntries(replacedKeys.map(key => [key, source[key]])) };
}

/** Gives each choice that is still at its default the value of `source`, except the currency. */
export function replaceDefaultChoices(
  settings: Settings,
  defaults: Settings,
  source: Settings,
): Settings {
  // One letterhead must not mix the details of two companies.
  const isSameCompany = ['', source.company.name].includes(settings.company.name);
  return {
    ...replaceDefaults(settings, defaults, source, GENERAL_KEYS),
    pricing: replaceDefaults(settings.pricing, defaults.pricing, source.pricing, PRICING_KEYS),
    company: isSameCompany
      ? replaceDefaults(settings.company, defaults.company, source.company, COMPANY_KEYS)
      : settings.company,
  };
}

export function listDifferentChoices(first: Settings, second: Settings): ChoiceName[] {
  const isSameCompany = listDifferentKeys(first.company, second.company, COMPANY_KEYS).length === 0;
  return [
    ...listDifferentKeys(first.pricing, second.pricing, ['currency', ...PRICING_KEYS]),
    ...listDifferentKeys(first, second, GENERAL_KEYS),
    ...(isSameCompany ? [] : (['company'] as const)),
  ];
}
