export * from './pictures';
export * from './table';
export * from './text';
export * from './textMetrics';
