import { screen } from '@testing-library/react-native';
import { createTestQuote, createTestRevision } from '../../../../dev/fixtures/quote';
import { openQuoteList } from '../../../../dev/testing/openQuote';
import { enterText, pressButton } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

const OFFICE_QUOTE = createTestQuote({
  id: 'quote-2',
  number: 2,
  client: { name: 'Atrium Offices', address: '', email: '', phone: '' },
});

test('creates the first quote from the empty state and opens it', async () => {
  await openQuoteList({ quotes: [] });
  await pressButton('Create a quote');
  await enterText('Client’s name', 'Harbour Hotel');

  await pressButton('Create quote');

  expect(screen.getByRole('heading', { name: 'Quote Q-0001' })).toBeVisible();
});

test('asks for the client before it creates a quote', async () => {
  await openQuoteList();
  await pressButton('New');

  await pressButton('Create quote');

  expect(screen.getByText('Enter the client’s name.')).toBeVisible();
});

test.each(['atrium', 'q-0002'])('finds a quote by "%s"', async query => {
  await openQuoteList({ quotes: [createTestQuote(), OFFICE_QUOTE] });

  await enterText('Search quotes', query);

  expect(screen.getByText('Atrium Offices')).toBeVisible();
  expect(screen.queryByText('Harbour Hotel')).toBeNull();
});

test.each([
  ['Draft', {}],
  ['Revision 1', { revisions: [createTestRevision()] }],
  [
    'Price changed',
    { revisions: [createTestRevision()], quotes: [createTestQuote({ taxPercent: 20 })] },
  ],
  ['Expired', { quotes: [createTestQuote({ expiryDate: '2020-01-01' })] }],
  ['Needs fixing', { projects: [] }],
])('shows the status "%s" on the card', async (status, options) => {
  await openQuoteList(options);

  expect(screen.getByText(status)).toBeVisible();
});

test('opens a duplicate under the next number', async () => {
  await openQuoteList();
  await pressButton('Options for Q-0001');

  await pressButton(/^Duplicate/);

  expect(screen.getByRole('heading', { name: 'Quote Q-0002' })).toBeVisible();
});

test('deletes a quote after a confirmation', async () => {
  await openQuoteList();
  await pressButton('Options for Q-0001');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('No quotes yet')).toBeVisible();
});
