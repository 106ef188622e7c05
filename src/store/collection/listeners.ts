import type { StartListening } from '../listeners';

export function startCollectionListeners(_startListening: StartListening): void {}
