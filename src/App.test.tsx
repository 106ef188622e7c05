import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes';
import { pressButton, renderApp } from '../dev/testing/renderApp';

jest.useFakeTimers();

test('opens on the Projects tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});

test('opens on a second try after storage could not be read', async () => {
  const services = createFakeServices();
  services.faults.inject({ effect: 'fail', operations: ['storage.getAllKeys'], count: 1 });
  await renderApp({ services });

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
});
