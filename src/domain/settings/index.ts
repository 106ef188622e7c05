export * from './currency';
export * from './mergeUserRecords';
export * from './schema';
