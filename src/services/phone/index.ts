import { trigger } from 'react-native-haptic-feedback';
import { createApiClient } from '../api';
import type { Services } from '../types';
import { resolveApiUrl } from './apiUrl';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { createErrorReporter } from './errorReporter';
import { createFileSystem } from './fileSystem';
import { createPdfRenderer } from './pdfRenderer';
import { shareSheet } from './shareSheet';
import { createStorage } from './storage';

interface BuildConfiguration {
  apiUrl: string | undefined;
  sentryDsn: string | undefined;
}

export function createPhoneServices({ apiUrl, sentryDsn }: BuildConfiguration): Services {
  const errorReporter = createErrorReporter(sentryDsn);
  const files = createFileSystem();
  return {
    storage: createStorage(),
    files,
    pdfRenderer: createPdfRenderer(),
    shareSheet,
    documentPicker,
    connectivity: createConnectivity(),
    haptics: { triggerLightImpact: () => trigger('impactLight') },
    errorReporter,
    api: createApiClient({
      baseUrl: resolveApiUrl(apiUrl),
      fetch,
      createFilePart: async (path, name, type) => ({ uri: files.getUri(path), name, type }),
    }),
  };
}
