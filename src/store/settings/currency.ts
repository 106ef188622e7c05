import type { DecimalValue } from '../../domain/money';
import { listServiceAmounts } from '../../domain/quote';
import {
  createDefaultSettings,
  isConversionWithinLimit,
  listSettingsPrices,
  type CurrencyChoice,
} from '../../domain/settings';
import { selectInstalledCollection } from '../collection/selectors';
import { waitUntilFullyLoaded } from '../launch/waitUntilFullyLoaded';
import type { AppThunk, RootState } from '../types';
import { selectPricing, selectSettings } from './selectors';
import { ownPricesConverted, pricingChanged } from './slice';

type ConversionResult = 'applied' | 'priceLimitExceeded';

function selectServiceAmounts(state: RootState): DecimalValue[] {
  return Object.values(state.quotes.drafts).flatMap(listServiceAmounts);
}

/** Both actions are dispatched in one tick, so prices are never stored under the wrong currency. */
function convertAndChangePricing(
  pricing: CurrencyChoice,
  keptPrices: DecimalValue[],
): AppThunk<ConversionResult> {
  return (dispatch, getState) => {
    const conversion = {
      fromRate: selectPricing(getState()).exchangeRate,
      toRate: pricing.exchangeRate,
    };
    if (
      !isConversionWithinLimit([...keptPrices, ...selectServiceAmounts(getState())], conversion)
    ) {
      return 'priceLimitExceeded';
    }
    dispatch(ownPricesConverted(conversion));
    dispatch(pricingChanged(pricing));
    return 'applied';
  };
}

/** Sets the currency and its rate, and converts every price that the user entered. */
export function changeCurrency(choice: CurrencyChoice): AppThunk<Promise<ConversionResult>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilFullyLoaded());
    return dispatch(
      convertAndChangePricing(choice, listSettingsPrices(selectSettings(getState()))),
    );
  };
}

/** Own sinks and service lines stay, converted back to the collection's currency. */
export function resetPricing(): AppThunk<Promise<ConversionResult>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilFullyLoaded());
    const { pricing } = createDefaultSettings(selectInstalledCollection(getState()).currency);
    const sinkPrices = selectSettings(getState()).customSinkModels.map(model => model.price);
    return dispatch(convertAndChangePricing(pricing, sinkPrices));
  };
}
