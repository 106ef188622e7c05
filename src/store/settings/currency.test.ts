import {
  createQuoteEntries,
  createTestQuote,
  createTestServiceLine,
} from '../../../dev/fixtures/quote';
import { createTestCustomSink, createTestSettings } from '../../../dev/fixtures/settings';
import { launchStore } from '../../../dev/testing/launchStore';
import { createAppStore } from '../createAppStore';
import { launchApp } from '../launch/launchApp';
import { flushWrites } from '../persistence/thunks';
import { selectQuote } from '../quotes/selectors';
import type { RootState } from '../types';
import { changeCurrency, resetPricing } from './currency';
import { selectPricing, selectSettings } from './selectors';

jest.useFakeTimers();

const EURO_SETTINGS = createTestSettings(
  {
    currency: 'EUR',
    exchangeRate: '0.5',
    coefficient: '2',
    cutoutPrice: '10',
    upstandPricePerM: '20',
    edgePriceOverrides: { bevel: '30' },
    shadePriceOverrides: { s101: '40' },
  },
  { senderName: 'Ana', customSinkModels: [createTestCustomSink({ price: '50' })] },
);
const POUNDS = { currency: 'GBP', exchangeRate: '0.75' };

function launchInEuros(serviceAmount = '60') {
  const quote = createTestQuote({
    serviceLines: [createTestServiceLine(serviceAmount)],
  });
  return launchStore({ settings: EURO_SETTINGS, storageEntries: createQuoteEntries([quote]) });
}

function listKeptPrices(state: RootState) {
  return [
    selectSettings(state).customSinkModels[0]?.price,
    selectQuote(state, 'quote-1')?.serviceLines[0]?.amount,
  ];
}

describe('changeCurrency', () => {
  test('converts every own price', async () => {
    const { store } = await launchInEuros();

    await store.dispatch(changeCurrency(POUNDS));

    expect(selectPricing(store.getState())).toEqual({
      ...POUNDS,
      coefficient: '2',
      cutoutPrice: '15',
      upstandPricePerM: '30',
      edgePriceOverrides: { bevel: '45' },
      shadePriceOverrides: { s101: '60' },
    });
    expect(listKeptPrices(store.getState())).toEqual(['75', '90']);
  });

  test('stores the settings and the quotes in one write', async () => {
    const { store, services } = await launchInEuros();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await store.dispatch(changeCurrency(POUNDS));
    await store.dispatch(flushWrites());

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['settings:current', 'quote:quote-1'],
    ]);
  });

  test('waits for quotes that are still loading', async () => {
    const store = createAppStore((await launchInEuros()).services.restart());
    void store.dispatch(launchApp());

    void store.dispatch(changeCurrency(POUNDS));
    await jest.advanceTimersByTimeAsync(100);

    expect(listKeptPrices(store.getState())).toEqual(['75', '90']);
  });

  test('changes nothing when a service line would pass the price limit', async () => {
    const { store } = await launchInEuros('90000000');

    expect(await store.dispatch(changeCurrency(POUNDS))).toBe('priceLimitExceeded');
    expect(selectSettings(store.getState())).toEqual(EURO_SETTINGS);
  });
});

describe('resetPricing', () => {
  test('resets the pricing', async () => {
    const { store } = await launchInEuros();

    await store.dispatch(resetPricing());

    expect(selectPricing(store.getState())).toEqual(createTestSettings().pricing);
  });

  test('keeps the sender', async () => {
    const { store } = await launchInEuros();

    await store.dispatch(resetPricing());

    expect(selectSettings(store.getState()).senderName).toBe('Ana');
  });

  test('converts own sinks and service lines back', async () => {
    const { store } = await launchInEuros();

    await store.dispatch(resetPricing());

    expect(listKeptPrices(store.getState())).toEqual(['100', '120']);
  });
});
