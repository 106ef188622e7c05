import Big from 'big.js';
import type { Collection } from '../collection';
import { calculateTotal, type PricingSettings } from '../pricing';
import { getBlockingMessage, type Project } from '../project';
import type { Quote, QuoteLine } from './schema';
import {
  calculateLineTotal,
  calculateQuoteTotals,
  listServiceAmounts,
  type QuoteTotals,
} from './totals';

interface QuotePricingContext {
  projects: Record<string, Project>;
  collection: Collection;
  pricing: PricingSettings;
}

export interface PricedLine extends QuoteLine {
  /** Undefined once the project is deleted. The line then costs nothing. */
  project: Project | undefined;
  unitTotal: Big;
  total: Big;
  blockingMessage: string | null;
}

/** A draft at today's prices. */
export interface PricedQuote {
  quote: Quote;
  lines: PricedLine[];
  totals: QuoteTotals;
  currency: string;
  /** The reason why the quote cannot be exported or sent, or null. */
  blockingMessage: string | null;
}

function priceLine(line: QuoteLine, context: QuotePricingContext): PricedLine {
  const { projects, collection, pricing } = context;
  const project = projects[line.projectId];
  const unitTotal = project ? calculateTotal(project, collection, pricing) : new Big(0);
  return {
    ...line,
    project,
    projectName: project?.name ?? line.projectName,
    unitTotal,
    total: calculateLineTotal({ unitTotal, quantity: line.quantity }),
    blockingMessage: project ? getBlockingMessage(project, collection) : 'Project was deleted',
  };
}

function getQuoteBlockingMessage(lines: readonly PricedLine[]): string | null {
  if (lines.length === 0) {
    return 'Add a top to export or send this quote.';
  }
  const [firstMessage, ...otherMessages] = lines.flatMap((line, index) =>
    line.blockingMessage
      ? [`Line ${index + 1}, ${line.projectName}: ${line.blockingMessage}.`]
      : [],
  );
  if (firstMessage === undefined) {
    return null;
  }
  return otherMessages.length === 0
    ? `${firstMessage} Fix or remove it to export or send.`
    : `${firstMessage} Fix or remove it and ${otherMessages.length} more to export or send.`;
}

export function priceQuote(quote: Quote, context: QuotePricingContext): PricedQuote {
  const coefficient = quote.coefficient ?? context.pricing.coefficient;
  const lineContext = { ...context, pricing: { ...context.pricing, coefficient } };
  const lines = quote.lines.map(line => priceLine(line, lineContext));
  return {
    quote,
    lines,
    totals: calculateQuoteTotals({
      ...quote,
      lines,
      serviceAmounts: listServiceAmounts(quote),
    }),
    currency: context.pricing.currency,
    blockingMessage: getQuoteBlockingMessage(lines),
  };
}
