import { screen } from '@testing-library/react-native';
import { openSettings, readSavedSettings } from '../../../dev/testing/openSettings';
import { pressButton, pressByRole } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

async function failOneChange() {
  const services = await openSettings();
  services.faults.inject({ effect: 'fail', count: 1 });
  await pressByRole('radio', 'Inches');
  return services;
}

test('a failed write is shown', async () => {
  await failOneChange();

  expect(screen.getByRole('alert')).toHaveTextContent(/Changes not saved yet/);
});

test('Retry stores the change and removes the message', async () => {
  const services = await failOneChange();

  await pressButton('Retry');

  expect(readSavedSettings(services).displayUnit).toBe('in');
  expect(screen.queryByRole('alert')).toBeNull();
});
