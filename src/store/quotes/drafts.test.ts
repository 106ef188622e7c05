import { createTestProject } from '../../../dev/fixtures/project';
import {
  createQuoteEntries,
  createTestQuote,
  createTestRevision,
  createTestServiceLine,
} from '../../../dev/fixtures/quote';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import { flushWrites } from '../persistence/thunks';
import { changeCurrency } from '../settings/currency';
import { addQuoteLines, deleteQuote, duplicateQuote, startQuote } from './drafts';
import { restoreQuotes } from './numbering';
import { selectQuote, selectRevisions } from './selectors';

jest.useFakeTimers();

const DETAILS = { client: createTestQuote().client, jobName: '' };

function launchWithQuote(quote = createTestQuote(), revisions = []) {
  return launchStore({
    projects: [createTestProject()],
    storageEntries: createQuoteEntries([quote], revisions),
  });
}

test('starts a quote with the default tax', async () => {
  const { store } = await launchStore({ settings: { defaultTaxPercent: '20' } });

  const quote = await store.dispatch(startQuote(DETAILS));

  expect(quote.taxPercent).toBe('20');
});

test('does not reuse the number of a deleted quote after a restart', async () => {
  const { store, services } = await launchStore();
  const deletedQuote = await store.dispatch(startQuote(DETAILS));
  await store.dispatch(deleteQuote(deletedQuote.id));
  const restarted = await restartStore({ services });

  const quote = await restarted.store.dispatch(startQuote(DETAILS));

  expect([deletedQuote.number, quote.number]).toEqual([1, 2]);
});

test('continues after the highest number when the counter in the settings is behind', async () => {
  const { store } = await launchWithQuote(createTestQuote({ number: 41 }));

  const quote = await store.dispatch(startQuote(DETAILS));

  expect(quote.number).toBe(42);
});

test('a duplicate has the same lines, a new number and no revisions', async () => {
  const original = createTestQuote();
  const { store } = await launchWithQuote(original, [createTestRevision()]);

  const copy = await store.dispatch(duplicateQuote(original));

  expect(copy).toMatchObject({ number: 2, lines: original.lines });
  expect(selectRevisions(store.getState(), copy.id)).toEqual([]);
});

test('adds no line when the projects would exceed 100 lines', async () => {
  const { store } = await launchWithQuote();

  store.dispatch(addQuoteLines('quote-1', Array(100).fill(createTestProject())));

  expect(selectQuote(store.getState(), 'quote-1').lines).toHaveLength(1);
});

test('deleting a quote removes it and its revisions from storage, and keeps its projects', async () => {
  const { store, services } = await launchWithQuote(createTestQuote(), [createTestRevision()]);

  await store.dispatch(deleteQuote('quote-1'));

  const recordKeys = [...services.storage.entries.keys()].filter(key =>
    /^(quote|revision|project):/.test(key),
  );
  expect(recordKeys).toEqual(['project:project-1']);
});

test('a currency switch converts the service lines of a draft', async () => {
  const serviceLines = [createTestServiceLine('150')];
  const { store } = await launchWithQuote(createTestQuote({ serviceLines }));

  await store.dispatch(changeCurrency({ currency: 'EUR', exchangeRate: '0.9' }));

  expect(selectQuote(store.getState(), 'quote-1').serviceLines[0].amount).toBe('135');
});

test('a restored quote whose number is taken gets the next free one', async () => {
  const { store } = await launchWithQuote();
  const restoredQuotes = [
    createTestQuote({ id: 'other' }),
    createTestQuote({ id: 'second', number: 2 }),
  ];

  store.dispatch(restoreQuotes(restoredQuotes, []));

  expect(store.getState().quotes.drafts).toMatchObject({
    'quote-1': { number: 1 },
    second: { number: 2 },
    other: { number: 3 },
  });
});

test('a restore never replaces a revision', async () => {
  const revision = createTestRevision();
  const { store, services } = await launchWithQuote(createTestQuote(), [revision]);

  store.dispatch(restoreQuotes([], [{ ...revision, issueDate: '2030-01-01' }]));

  await store.dispatch(flushWrites());
  expect(services.storage.entries.get(`revision:${revision.id}`)).toContain(
    '"issueDate":"2027-01-10"',
  );
});
