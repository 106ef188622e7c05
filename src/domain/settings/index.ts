export * from './currency';
export * from './decimalText';
export * from './mergeUserRecords';
export * from './schema';
