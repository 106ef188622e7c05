import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { ToastProvider, useToast } from './ToastProvider';

function showTestToast(action?: { label: string; onPress: () => void }) {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast('Saved', action)} />;
  }
  render(<SaveButton />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the message', () => {
  showTestToast();
  expect(screen.getByRole('status')).toHaveTextContent('Saved');
});

test('hides the message after a few seconds', () => {
  showTestToast();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByRole('status')).toBeNull();
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  showTestToast({ label: 'Undo', onPress });
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('status')).toBeNull();
});
