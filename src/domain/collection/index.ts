export * from './changes';
export * from './comparison';
export * from './images';
export * from './lookup';
export * from './nextCollection';
export * from './schema';
export * from './shadeSearch';
