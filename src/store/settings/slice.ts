import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PRICING_SETTINGS, type PricingSettings } from '../../domain/pricing';
import {
  convertSettingsPrices,
  createDefaultSettings,
  type PriceConversion,
  type Settings,
} from '../../domain/settings';

const MAX_RECENT_SHADE_COUNT = 12;

export type OverrideTable = 'shadePriceOverrides' | 'edgePriceOverrides';

interface PriceOverrideChange {
  table: OverrideTable;
  id: string;
  /** Null returns to the collection's price. */
  price: string | null;
}

/** Converts every price that the user entered, in each slice that holds one. */
export const ownPricesConverted = createAction<PriceConversion>('settings/ownPricesConverted');

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { current: createDefaultSettings(DEFAULT_PRICING_SETTINGS.currency) },
  reducers: {
    settingsLoaded(state, action: PayloadAction<Record<string, Settings>>) {
      state.current = action.payload.current ?? state.current;
    },
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.current, action.payload);
    },
    pricingChanged(state, action: PayloadAction<Partial<PricingSettings>>) {
      Object.assign(state.current.pricing, action.payload);
    },
    priceOverrideChanged(
      { current },
      { payload: { table, id, price } }: PayloadAction<PriceOverrideChange>,
    ) {
      if (price === null) {
        delete current.pricing[table][id];
      } else {
        current.pricing[table][id] = price;
      }
    },
    favoriteShadeToggled({ current }, { payload: shadeId }: PayloadAction<string>) {
      const otherIds = current.favoriteShadeIds.filter(id => id !== shadeId);
      current.favoriteShadeIds = current.favoriteShadeIds.includes(shadeId)
        ? otherIds
        : [shadeId, ...otherIds];
    },
    shadeUsed({ current }, { payload: shadeId }: PayloadAction<string>) {
      current.recentShadeIds = [...new Set([shadeId, ...current.recentShadeIds])].slice(
        0,
        MAX_RECENT_SHADE_COUNT,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(ownPricesConverted, (state, action) => {
      state.current = convertSettingsPrices(state.current, action.payload);
    });
  },
});

export const {
  settingsLoaded,
  settingsChanged,
  pricingChanged,
  priceOverrideChanged,
  favoriteShadeToggled,
  shadeUsed,
} = settingsSlice.actions;
