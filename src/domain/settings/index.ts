export * from './currency';
export { COMMON_CURRENCY_CODES } from './currencyCodes';
export * from './currencyForm';
export * from './mergeUserRecords';
export * from './schema';
