import { screen } from '@testing-library/react-native';
import { createTestQuote, createTestQuoteLine } from '../../../dev/fixtures/quote';
import { renderAppWithQuotes } from '../../../dev/testing/openQuote';
import { enterText, pressButton } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

test('adds a project to a quote from its menu', async () => {
  await renderAppWithQuotes({ quotes: [createTestQuote({ lines: [] })] });
  await pressButton('Options for Hotel 2F');
  await pressButton('Add to quote');

  await pressButton(/^Harbour Hotel/);

  await pressButton('Open');
  expect(screen.getByText('1. Hotel 2F')).toBeVisible();
});

test('starts the first quote from the Estimate screen with that project in it', async () => {
  await renderAppWithQuotes({ quotes: [] });
  await pressButton(/^Hotel 2F/);
  await pressButton(/4,200\.00/);
  await pressButton('Add to quote');
  await enterText('Client’s name', 'Harbour Hotel');

  await pressButton('Create quote');

  expect(screen.getByText('1. Hotel 2F')).toBeVisible();
});

test('does not offer a quote that has 100 lines', async () => {
  const lines = Array.from({ length: 100 }, (_, index) =>
    createTestQuoteLine(undefined, { id: `line-${index}` }),
  );
  await renderAppWithQuotes({ quotes: [createTestQuote({ lines })] });
  await pressButton('Options for Hotel 2F');

  await pressButton('Add to quote');

  expect(screen.getByRole('button', { name: /holds up to 100 lines/ })).toBeDisabled();
});

test('names the draft that uses a project before the project is deleted', async () => {
  await renderAppWithQuotes();
  await pressButton('Options for Hotel 2F');

  await pressButton('Delete');

  expect(screen.getByText('Used in Q-0001 (Harbour Hotel)')).toBeVisible();
});
