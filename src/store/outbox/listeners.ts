import type { StartListening } from '../listeners';

export function startOutbox(_startListening: StartListening): void {}
