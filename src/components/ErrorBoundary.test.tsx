import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

jest.useFakeTimers();

const renderError = new Error('render failed');

function renderFailingScreen() {
  const fault = { isActive: true };
  const onError = jest.fn();
  function FailingScreen() {
    if (fault.isActive) {
      throw renderError;
    }
    return <Text>Projects</Text>;
  }
  render(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { fault, onError };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('reports an error that a screen throws', () => {
  const { onError } = renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(renderError);
});

test('shows the screens again after Back to Projects', () => {
  const { fault } = renderFailingScreen();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', { name: 'Back to Projects' }));

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
