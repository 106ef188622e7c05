import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * Returns `configuredUrl`, which a release build always has. A development build without one uses
 * the machine that served its bundle, because `localhost` on a device is the device.
 */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const metroHost = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}
