export * from './buildCountertopGeometry';
export * from './constants';
export * from './parts';
export { getBodyOutline } from './sinkGroup';
export * from './types';
export { getFaucetHoleSpread } from './faucetHoles';
