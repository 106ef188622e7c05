import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createTestProject } from '../../../dev/fixtures/project';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { enterText, pressButton } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Calls the newest listener first, until one handles the press, as Android's BackHandler does. */
async function pressAndroidBack() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(async () => [...listeners].reverse().some(listener => listener(event)));
}

async function openOpeningSheet() {
  await openDesigner(createTestProject());
  await pressButton('Size from the opening');
}

test('closes a sheet and stays on its screen', async () => {
  await openOpeningSheet();

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Drawing' })).toBeOnTheScreen();
});

test('asks before it closes a sheet with typed text', async () => {
  await openOpeningSheet();
  await enterText('Wall to wall', '1250');

  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes only the question when it is above a sheet', async () => {
  await openOpeningSheet();
  await enterText('Wall to wall', '1250');
  await pressButton('Close');

  await pressAndroidBack();

  expect(screen.getByLabelText('Wall to wall')).toHaveDisplayValue('1250');
});

test('asks before it leaves a form with typed text', async () => {
  await openDesigner(createTestProject(), 'Sink');
  await pressButton('Add your own sink');
  await enterText('Name', 'Belfast');

  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
