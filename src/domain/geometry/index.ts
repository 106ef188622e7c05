export * from './buildCountertopGeometry';
export * from './constants';
export * from './parts';
export { getBodyOutline, getCutoutOutline } from './sinkGroup';
export * from './types';
export { getFaucetHoleSpread } from './faucetHoles';
