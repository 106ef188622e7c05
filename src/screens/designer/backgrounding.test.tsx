import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestProject } from '../../../dev/fixtures/project';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { advanceTime } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

async function typeLengthAndBackground(texts) {
  const services = await openDesigner(createTestProject());
  texts.forEach(text => fireEvent.changeText(screen.getByLabelText('Length'), text));
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
  await advanceTime(0);
  return JSON.parse(services.storage.entries.get('project:project-1'));
}

test('stores a typed length in range at once', async () => {
  const storedProject = await typeLengthAndBackground(['150', '1500']);

  expect(storedProject.lengthMm).toBe(1500);
});

test('does not store the first digits of a length out of range', async () => {
  const storedProject = await typeLengthAndBackground(['450', '4500']);

  expect(storedProject.lengthMm).toBe(1200);
});

test('keeps the typed text of a length out of range', async () => {
  await typeLengthAndBackground(['450', '4500']);

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('4500');
});
