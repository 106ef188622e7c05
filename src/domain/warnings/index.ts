export * from './fitWarnings';
export * from './fixes';
