export * from './createProject';
export * from './labels';
export * from './limits';
export * from './mirrorProject';
export * from './schema';
export * from './sides';
export * from './sinkLayout';
export * from './status';
