import { createTestProjectWithSink } from '../../../dev/fixtures/project';
import {
  createQuoteEntries,
  createTestQuote,
  createTestServiceLine,
} from '../../../dev/fixtures/quote';
import { getInstalledCollection, runUpdate } from '../../../dev/testing/collectionUpdates';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import { deleteProject } from '../projects/thunks';
import { changeCurrency } from '../settings/currency';
import { pricingChanged, settingsChanged } from '../settings/slice';
import { editQuote } from './drafts';
import { shareQuotePdf } from './issuing';
import { selectRevisions } from './selectors';

jest.useFakeTimers();

function launchWithQuote() {
  const serviceLines = [createTestServiceLine('150')];
  return launchStore({
    projects: [createTestProjectWithSink()],
    storageEntries: createQuoteEntries([createTestQuote({ serviceLines })]),
  });
}

function exportQuote(store, revisionId = undefined) {
  return store.dispatch(shareQuotePdf({ quoteId: 'quote-1', revisionId }, { includePrices: true }));
}

function listRevisionNumbers(store) {
  return selectRevisions(store.getState(), 'quote-1').map(revision => revision.revisionNumber);
}

test('exporting a changed draft issues the next revision', async () => {
  const { store } = await launchWithQuote();
  await exportQuote(store);
  store.dispatch(editQuote('quote-1', { discountPercent: '5' }));

  await exportQuote(store);

  expect(listRevisionNumbers(store)).toEqual([2, 1]);
});

test('exporting an unchanged draft after a restart reuses its revision', async () => {
  const { store, services } = await launchWithQuote();
  await exportQuote(store);
  const restarted = await restartStore({ services });

  await exportQuote(restarted.store);

  expect(listRevisionNumbers(restarted.store)).toEqual([1]);
});

test('shares nothing while the revision cannot be stored', async () => {
  const { store, services } = await launchWithQuote();
  services.faults.inject({ effect: 'fail', operations: ['storage.setMany'] });

  await expect(exportQuote(store)).rejects.toThrow('could not be written');

  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('the first revision prints the same after changes of price, currency, settings and collection, and a deletion', async () => {
  const { store, services } = await launchWithQuote();
  await exportQuote(store);
  const [{ html: issuedHtml }] = services.pdfRenderer.requests;
  const [revision] = selectRevisions(store.getState(), 'quote-1');
  store.dispatch(pricingChanged({ coefficient: '2', shadePriceOverrides: { s101: '9000' } }));
  store.dispatch(
    settingsChanged({ displayUnit: 'in', paperSize: 'letter', quoteTerms: 'New terms' }),
  );
  await store.dispatch(changeCurrency({ currency: 'EUR', exchangeRate: '0.9' }));
  services.endpoint.publishSecondVersion();
  await runUpdate(store);
  await store.dispatch(deleteProject('project-1'));
  jest.setSystemTime(Date.now() + 90 * 24 * 60 * 60 * 1000);
  const restarted = await restartStore({ services });

  await exportQuote(restarted.store, revision.id);

  expect(getInstalledCollection(restarted.store).version).toBe(2);
  expect(restarted.services.pdfRenderer.requests.at(-1).html).toBe(issuedHtml);
});
