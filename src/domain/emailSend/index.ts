export * from './backoff';
export * from './emailAddress';
export * from './schema';
export * from './transitions';
