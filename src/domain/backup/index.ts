export * from './backupFile';
export * from './planRestore';
export * from './schema';
export type { ChoiceName } from './choices';
