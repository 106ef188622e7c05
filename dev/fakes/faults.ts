import type { FileSystem, KeyValueStorage } from '../../src/services/types';

export type OperationName =
  | `storage.${keyof KeyValueStorage}`
  | `files.${keyof FileSystem}`
  | 'pdfRenderer.renderPdf'
  | 'shareSheet.shareFile'
  | 'documentPicker.pickDocument';

const WRITE_OPERATIONS: OperationName[] = [
  'storage.setMany',
  'storage.removeMany',
  'files.makeDirectory',
  'files.writeText',
  'files.copyFile',
  'files.copyAsset',
  'files.move',
  'files.remove',
  'files.download',
];

export interface Fault {
  /** `fail` rejects like a full disk, `hang` never settles, and `kill` also hangs every later call. */
  effect: 'fail' | 'hang' | 'kill';
  /** Defaults to every storage and file write. */
  operations?: OperationName[];
  /** The first affected call, counted from 1 at the time of injection. Defaults to 1. */
  nth?: number;
  /** The number of affected calls. Defaults to all of them until `clear`. */
  count?: number;
}

export interface FaultInjector {
  /** The name of every intercepted call, in order. */
  operationLog: OperationName[];
  isKilled: boolean;
  inject(fault: Fault): void;
  clear(): void;
  /** Returns a copy of `service` whose asynchronous methods are subject to the faults. */
  intercept<T extends object>(serviceName: string, service: T): T;
}

const SYNCHRONOUS_METHODS = ['getUri', 'getAssetUri', 'listAllFiles'];

export function hangForever(): Promise<never> {
  return new Promise(() => {});
}

export function createFaultInjector(): FaultInjector {
  let activeFaults: (Required<Fault> & { callCount: number })[] = [];

  function countCall(operation: OperationName): Fault['effect'] | undefined {
    const matchingFaults = activeFaults.filter(fault => fault.operations.includes(operation));
    matchingFaults.forEach(fault => fault.callCount++);
    return matchingFaults.find(
      ({ callCount, nth, count }) => callCount >= nth && callCount < nth + count,
    )?.effect;
  }

  function runOperation(operation: OperationName, run: () => unknown): unknown {
    injector.operationLog.push(operation);
    const effect = countCall(operation);
    injector.isKilled ||= effect === 'kill';
    if (injector.isKilled || effect === 'hang') {
      return hangForever();
    }
    return effect === 'fail' ? Promise.reject(new Error(`ENOSPC: ${operation} failed`)) : run();
  }

  const injector: FaultInjector = {
    operationLog: [],
    isKilled: false,
    inject({ effect, operations = WRITE_OPERATIONS, nth = 1, count = Infinity }) {
      activeFaults.push({ effect, operations, nth, count, callCount: 0 });
    },
    clear() {
      activeFaults = [];
    },
    intercept(serviceName, service) {
      const methods = Object.entries(service)
        .filter(
          ([name, value]) => typeof value === 'function' && !SYNCHRONOUS_METHODS.includes(name),
        )
        .map(([name, method]) => [
          name,
          (...args: unknown[]) =>
            runOperation(`${serviceName}.${name}` as OperationName, () => method(...args)),
        ]);
      return { ...service, ...Object.fromEntries(methods) };
    },
  };
  return injector;
}
