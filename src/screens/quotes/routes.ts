export const QUOTE_SCREENS = {};
