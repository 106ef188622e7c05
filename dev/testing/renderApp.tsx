import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { FakeServices } from '../fakes';
import { createLaunchServices, type LaunchOptions } from './launchStore';

type Role = Parameters<typeof screen.getByRole>[0];

/** Runs timers and promises for `durationMs` of Jest's fake time. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app on fakes with the sample collection, and waits for the Projects tab. */
export async function renderApp(options: LaunchOptions = {}): Promise<FakeServices> {
  const services = createLaunchServices(options);
  render(<App services={services} />);
  await advanceTime(100);
  return services;
}

/** Kills the app, without a chance to save, and launches it on the same data. */
export async function restartApp(services: FakeServices): Promise<FakeServices> {
  const restartedServices = services.restart();
  screen.unmount();
  return renderApp({ services: restartedServices });
}

export async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressByRole('button', name);
}

/** Replaces a field's text and leaves the field. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await advanceTime(50);
}
