import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes';
import type { LaunchOptions } from './launchStore';
import { advanceTime, pressByRole, renderApp } from './renderApp';

export async function openCatalog(options: LaunchOptions = {}): Promise<FakeServices> {
  const services = await renderApp(options);
  await pressByRole('tab', 'Catalog');
  return services;
}

export async function searchForShade(query: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search shades' }), query);
  await advanceTime(50);
}

/** The names in the grid's rendered cells, whose labels also hold an article code. */
export function listShownShadeNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /, AC-\d+/ })
    .map(cell => cell.props.accessibilityLabel.split(',')[0]);
}
