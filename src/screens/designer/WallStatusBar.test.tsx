import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createTestProject } from '../../../dev/fixtures/project';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { pressButton } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

/** The status bar that was mounted last decides the style. */
function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle;
}

test.each([
  ['wall-charcoal-tile', 'light-content'],
  ['wall-cream-plaster', 'dark-content'],
])('over %s, the status bar has %s', async (wallFinishId, expectedStyle) => {
  await openDesigner(createTestProject({ wallFinishId }));

  await pressButton('Full screen');

  expect(getStatusBarStyle()).toBe(expectedStyle);
});
