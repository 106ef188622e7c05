export * from './charges';
export * from './estimate';
export * from './lineText';
export * from './settings';
export * from './unitPrices';
