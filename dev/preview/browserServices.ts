import * as indexedDb from 'idb-keyval';
import { createApiClient } from '../../src/services/api';
import type { DocumentPicker, KeyValueStorage, Services } from '../../src/services/types';
import { createSwitchableConnectivity, type SwitchableConnectivity } from '../fakes/connectivity';
import { createFakeEndpoint, type FakeEndpoint } from '../fakes/endpoint';
import { createFaultInjector, type FaultInjector } from '../fakes/faults';
import { loadBrowserFileSystem, readAsset } from './browserFileSystem';

export interface BrowserServices extends Services {
  connectivity: SwitchableConnectivity;
  /** Handles the API calls only when the page was opened with `?endpoint=fake`. */
  endpoint: FakeEndpoint;
  faults: FaultInjector;
}

const OFFLINE_KEY = 'isOffline';

function createBrowserStorage(): KeyValueStorage {
  const store = indexedDb.createStore('storage', 'entries');
  return {
    getAllKeys: () => indexedDb.keys<string>(store),
    async getMany(keys) {
      const values = await indexedDb.getMany<string | undefined>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => indexedDb.setMany(Object.entries(entries), store),
    removeMany: keys => indexedDb.delMany(keys, store),
  };
}

const documentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};

export async function createBrowserServices(isEndpointFake: boolean): Promise<BrowserServices> {
  const faults = createFaultInjector();
  const endpoint = createFakeEndpoint(readAsset);
  // The switch survives a reload, as airplane mode survives a restart of the app.
  const connectivity = createSwitchableConnectivity(sessionStorage.getItem(OFFLINE_KEY) !== 'true');
  connectivity.subscribe(isOnline => sessionStorage.setItem(OFFLINE_KEY, String(!isOnline)));
  const fetchApi = connectivity.gateFetch(isEndpointFake ? endpoint.fetch : fetch);
  const files = await loadBrowserFileSystem(fetchApi);

  async function readFile(path: string, name: string, type: string): Promise<File> {
    return new File([await files.readBytes(path)], name, { type });
  }

  return {
    storage: faults.intercept('storage', createBrowserStorage()),
    files: faults.intercept('files', files),
    pdfRenderer: faults.intercept<Services['pdfRenderer']>('pdfRenderer', {
      async renderPdf(request, outputPath) {
        const response = await fetch('/print', { method: 'POST', body: JSON.stringify(request) });
        if (!response.ok) {
          throw new Error(`PDF printing failed: ${await response.text()}`);
        }
        await files.writeBytes(outputPath, new Uint8Array(await response.arrayBuffer()));
      },
    }),
    shareSheet: faults.intercept<Services['shareSheet']>('shareSheet', {
      async shareFile({ path, fileName, mimeType }) {
        const href = URL.createObjectURL(await readFile(path, fileName, mimeType));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
    }),
    documentPicker: faults.intercept('documentPicker', documentPicker),
    connectivity,
    haptics: { triggerLightImpact() {} },
    errorReporter: {
      reportError: error => console.error(error),
      recordSendFailure: failure => console.warn('Send failed', failure),
    },
    api: createApiClient({ baseUrl: location.origin, fetch: fetchApi, createFilePart: readFile }),
    endpoint,
    faults,
  };
}
