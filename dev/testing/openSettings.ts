import type { Settings } from '../../src/domain/settings';
import type { FakeServices } from '../fakes';
import { SETTINGS_KEY } from '../fixtures/storageEntries';
import type { LaunchOptions } from './launchStore';
import { pressButton, pressByRole, renderApp } from './renderApp';

/** Launches the app, opens the Settings tab, and presses the row named `rowName`, if any. */
export async function openSettings(
  rowName?: string | RegExp,
  options: LaunchOptions = {},
): Promise<FakeServices> {
  const services = await renderApp(options);
  await pressByRole('tab', 'Settings');
  if (rowName) {
    await pressButton(rowName);
  }
  return services;
}

/** Returns null while no settings have been stored. */
export function readSavedSettings(services: FakeServices): Settings {
  return JSON.parse(services.storage.entries.get(SETTINGS_KEY) ?? 'null');
}
