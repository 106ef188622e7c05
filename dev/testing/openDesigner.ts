import { screen } from '@testing-library/react-native';
import type { Project } from '../../src/domain/project';
import { AUTOSAVE_DELAY_MS } from '../../src/store/designer/autosave';
import { getRecordKey } from '../../src/store/persistence/recordTable';
import type { FakeServices } from '../fakes';
import type { LaunchOptions } from './launchStore';
import { advanceTime, pressButton, pressByRole, renderApp } from './renderApp';

/** Launches the app with `project` saved, and opens it in the Designer at `tabName`. */
export async function openDesigner(
  project: Project,
  tabName = 'Size',
  options: LaunchOptions = {},
): Promise<FakeServices> {
  const services = await renderApp({ projects: [project], ...options });
  await pressButton(new RegExp(`^${project.name}`));
  await pressByRole('tab', tabName);
  return services;
}

/** Waits for the autosave, and returns what it stored. */
export async function readSavedProject(
  services: FakeServices,
  projectId = 'project-1',
): Promise<Project> {
  await advanceTime(AUTOSAVE_DELAY_MS);
  return JSON.parse(services.storage.entries.get(getRecordKey('project', projectId)) ?? 'null');
}

/** The Designer's footer button, whose name has the live total. */
export function getLiveTotal(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: /^Estimated total/ });
}
