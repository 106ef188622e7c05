export const PRICE_LIMIT_MESSAGE =
  'Converted, one of your own prices would pass the limit of 99,999,999.99. Nothing was changed.';
