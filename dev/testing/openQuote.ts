import type { Quote, QuoteRevision } from '../../src/domain/quote';
import type { FakeServices } from '../fakes';
import { createTestProject } from '../fixtures/project';
import { createQuoteEntries, createTestQuote } from '../fixtures/quote';
import type { LaunchOptions } from './launchStore';
import { pressButton, pressByRole, renderApp } from './renderApp';

interface QuoteOptions extends LaunchOptions {
  quotes?: Quote[];
  revisions?: QuoteRevision[];
}

/** By default the device has the test project and the test quote. */
export function renderAppWithQuotes({
  quotes = [createTestQuote()],
  revisions,
  ...options
}: QuoteOptions = {}): Promise<FakeServices> {
  const storageEntries = { ...createQuoteEntries(quotes, revisions), ...options.storageEntries };
  return renderApp({ projects: [createTestProject()], ...options, storageEntries });
}

export async function openQuoteList(options?: QuoteOptions): Promise<FakeServices> {
  const services = await renderAppWithQuotes(options);
  await pressByRole('radio', 'Quotes');
  return services;
}

/** Opens the quote for Harbour Hotel. */
export async function openQuote(options?: QuoteOptions): Promise<FakeServices> {
  const services = await openQuoteList(options);
  await pressButton(/^Harbour Hotel/);
  return services;
}
