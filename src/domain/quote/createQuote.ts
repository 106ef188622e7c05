import type { DecimalValue } from '../money';
import { convertOwnPrice, type PriceConversion } from '../settings';
import { DEFAULT_VALIDITY_DAY_COUNT, getCalendarDate } from './expiry';
import type { QuoteDetails } from './forms';
import type { Quote } from './schema';

export interface QuoteIdentity {
  id: string;
  number: number;
  now: Date;
}

function createIdentityFields({
  id,
  number,
  now,
}: QuoteIdentity): Pick<Quote, 'id' | 'number' | 'createdAt' | 'updatedAt' | 'expiryDate'> {
  return {
    id,
    number,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    expiryDate: getCalendarDate(now, DEFAULT_VALIDITY_DAY_COUNT),
  };
}

export function createQuote(
  identity: QuoteIdentity,
  details: QuoteDetails,
  taxPercent: DecimalValue,
): Quote {
  return {
    ...createIdentityFields(identity),
    ...details,
    lines: [],
    serviceLines: [],
    coefficient: null,
    discountPercent: 0,
    taxPercent,
  };
}

/** The copy uses the same projects, and has its own number and a fresh expiry date. */
export function copyQuote(quote: Quote, identity: QuoteIdentity): Quote {
  return { ...quote, ...createIdentityFields(identity) };
}

/** Converts the service lines, which are the only own prices in a quote. */
export function convertQuotePrices(quote: Quote, conversion: PriceConversion): Quote {
  return {
    ...quote,
    serviceLines: quote.serviceLines.map(line => ({
      ...line,
      amount: convertOwnPrice(line.amount, conversion),
    })),
  };
}
