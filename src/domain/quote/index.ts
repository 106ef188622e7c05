export * from './createQuote';
export * from './expiry';
export * from './pricedQuote';
export * from './quoteText';
export * from './revision';
export * from './schema';
export * from './totals';
