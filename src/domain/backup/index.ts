export * from './backupFile';
export * from './planRestore';
export * from './schema';
