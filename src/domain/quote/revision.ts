import type { Collection } from '../collection';
import { pickUsedRecords } from '../project';
import type { Settings } from '../settings';
import type { PricedQuote } from './pricedQuote';
import type { IssuedLine, QuoteContent, QuoteRevision } from './schema';

/** Keys, at any depth of a `QuoteContent`, whose values the document does not show. */
const UNPRINTED_KEYS = new Set([
  'id',
  'createdAt',
  'updatedAt',
  'version',
  'publishedAt',
  'group',
  'imageUrl',
  'mounts',
  'basePricePerM2',
  'pricePerM',
  'price',
]);

/** Copies everything that the document of `pricedQuote` prints. Throws for a blocked quote. */
export function createQuoteContent(
  pricedQuote: PricedQuote,
  collection: Collection,
  settings: Settings,
): QuoteContent {
  const { quote, totals, currency, blockingMessage } = pricedQuote;
  if (blockingMessage !== null) {
    throw new Error(`pricedQuote must not be blocked, got quote id ${quote.id}`);
  }
  const lines = pricedQuote.lines.flatMap(
    ({ project, label, quantity, unitTotal, total }): IssuedLine[] =>
      project
        ? [{ project, label, quantity, unitTotal: unitTotal.toFixed(), total: total.toFixed() }]
        : [],
  );
  const projects = lines.map(line => line.project);
  return {
    number: quote.number,
    jobName: quote.jobName,
    client: quote.client,
    serviceLines: quote.serviceLines,
    discountPercent: quote.discountPercent,
    taxPercent: quote.taxPercent,
    expiryDate: quote.expiryDate,
    lines,
    totals: {
      subtotal: totals.subtotal.toFixed(),
      discount: totals.discount.toFixed(),
      tax: totals.tax.toFixed(),
      total: totals.total.toFixed(),
    },
    currency,
    collection: { ...collection, ...pickUsedRecords(collection, projects) },
    company: { ...settings.company, name: settings.company.name || settings.senderName },
    terms: settings.quoteTerms,
    displayUnit: settings.displayUnit,
    paperSize: settings.paperSize,
  };
}

/** Sorts keys, since reading from storage reorders them, and writes 5 and "5" alike. */
function serializePrintedValues(content: QuoteContent): string {
  return JSON.stringify(content, (_key, value: unknown) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      return typeof value === 'number' ? String(value) : value;
    }
    return Object.fromEntries(
      Object.entries(value)
        .filter(([key]) => !UNPRINTED_KEYS.has(key))
        .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
    );
  });
}

/** Tells whether issuing `content` would only repeat `revision`. */
export function isContentIssued(content: QuoteContent, revision: QuoteRevision): boolean {
  return serializePrintedValues(content) === serializePrintedValues(revision.content);
}

export function isPriceChanged(
  { totals, currency }: PricedQuote,
  revision: QuoteRevision,
): boolean {
  return currency !== revision.content.currency || !totals.total.eq(revision.content.totals.total);
}
