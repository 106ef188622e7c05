import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApiClient } from '../../src/services/api';
import type {
  KeyValueStorage,
  PdfRequest,
  SendFailure,
  Services,
  SharedFile,
} from '../../src/services/types';
import { createSwitchableConnectivity, type SwitchableConnectivity } from './connectivity';
import { createFakeEndpoint, type FakeEndpoint } from './endpoint';
import { createFaultInjector, type FaultInjector, hangForever } from './faults';
import { createMemoryFileSystem, type FileEntry, type MemoryFileSystem } from './memoryFileSystem';

export interface FakeServices extends Services {
  storage: KeyValueStorage & { entries: Map<string, string>; writtenKeys: string[] };
  files: MemoryFileSystem;
  /** A rendered file is a `%PDF` header followed by the request's HTML. */
  pdfRenderer: Services['pdfRenderer'] & { requests: PdfRequest[] };
  /** `text` is the content of the file at the time it was shared. */
  shareSheet: Services['shareSheet'] & { sharedFiles: (SharedFile & { text: string })[] };
  /** Each pick takes the first of `documents`. With none left, the user cancels. */
  documentPicker: Services['documentPicker'] & { documents: FakeDocument[] };
  connectivity: SwitchableConnectivity;
  haptics: Services['haptics'] & { impactCount: number };
  errorReporter: Services['errorReporter'] & { errors: unknown[]; sendFailures: SendFailure[] };
  endpoint: FakeEndpoint;
  faults: FaultInjector;
  /** Kills this instance, and returns new services on the same data and the same endpoint. */
  restart(): FakeServices;
}

interface FakeDocument {
  text: string;
  sizeBytes?: number;
}

interface FakeServicesOptions {
  isOnline?: boolean;
  storageEntries?: Record<string, string>;
}

/** The state that outlives a restart of the app. */
interface PersistentState {
  storageEntries: Map<string, string>;
  fileEntries: Map<string, FileEntry>;
  endpoint: FakeEndpoint;
}

const REPOSITORY_ROOT = join(__dirname, '../..');

// The read is synchronous so that it completes under fake timers.
async function readAsset(assetPath: string): Promise<Uint8Array<ArrayBuffer>> {
  const parentDirectory = assetPath.startsWith('room/') ? 'assets' : '';
  return readFileSync(join(REPOSITORY_ROOT, parentDirectory, assetPath));
}

function createMemoryStorage(entries: Map<string, string>): FakeServices['storage'] {
  const writtenKeys: string[] = [];
  return {
    entries,
    writtenKeys,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(newEntries) {
      for (const [key, value] of Object.entries(newEntries)) {
        entries.set(key, value);
        writtenKeys.push(key);
      }
    },
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}

function launchServices(state: PersistentState, isOnline: boolean): FakeServices {
  const faults = createFaultInjector();
  const connectivity = createSwitchableConnectivity(isOnline);
  const fetch = connectivity.gateFetch(request =>
    faults.isKilled ? hangForever() : state.endpoint.fetch(request),
  );
  const files = createMemoryFileSystem({
    entries: state.fileEntries,
    fetch,
    readAsset,
    getUri: path => `file:///documents/${path}`,
    getAssetUri: assetPath => `asset:///${assetPath}`,
    encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
  });

  const services: FakeServices = {
    storage: faults.intercept('storage', createMemoryStorage(state.storageEntries)),
    files: faults.intercept('files', files),
    pdfRenderer: faults.intercept<FakeServices['pdfRenderer']>('pdfRenderer', {
      requests: [],
      async renderPdf(request, outputPath) {
        services.pdfRenderer.requests.push(request);
        await files.writeText(outputPath, `%PDF-1.4\n${request.html}`);
      },
    }),
    shareSheet: faults.intercept<FakeServices['shareSheet']>('shareSheet', {
      sharedFiles: [],
      async shareFile(file) {
        services.shareSheet.sharedFiles.push({ ...file, text: await files.readText(file.path) });
      },
    }),
    documentPicker: faults.intercept<FakeServices['documentPicker']>('documentPicker', {
      documents: [],
      async pickDocument() {
        const document = services.documentPicker.documents.shift();
        if (!document) {
          return null;
        }
        const { text, sizeBytes = Buffer.byteLength(text) } = document;
        return { sizeBytes, readText: async () => text };
      },
    }),
    connectivity,
    haptics: { impactCount: 0, triggerLightImpact: () => services.haptics.impactCount++ },
    errorReporter: {
      errors: [],
      sendFailures: [],
      reportError: error => services.errorReporter.errors.push(error),
      recordSendFailure: failure => services.errorReporter.sendFailures.push(failure),
    },
    api: createApiClient({
      baseUrl: 'https://api.vanitone.test',
      fetch,
      createFilePart: async (path, name, type) =>
        new File([await files.readBytes(path)], name, { type }),
    }),
    endpoint: state.endpoint,
    faults,
    restart() {
      faults.isKilled = true;
      return launchServices(state, connectivity.isOnline());
    },
  };
  return services;
}

export function createFakeServices({
  isOnline = true,
  storageEntries = {},
}: FakeServicesOptions = {}): FakeServices {
  const state: PersistentState = {
    storageEntries: new Map(Object.entries(storageEntries)),
    fileEntries: new Map(),
    endpoint: createFakeEndpoint(readAsset),
  };
  return launchServices(state, isOnline);
}
