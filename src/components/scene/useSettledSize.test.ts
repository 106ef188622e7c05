import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useSettledSize } from './useSettledSize';

function renderWithHeights(heights: number[]) {
  jest.useFakeTimers();
  const { result } = renderHook(useSettledSize);
  for (const height of heights) {
    const event = { nativeEvent: { layout: { width: 390, height } } } as LayoutChangeEvent;
    act(() => result.current.handleLayout(event));
  }
  return result;
}

describe('useSettledSize', () => {
  test('keeps its height while the view shrinks', () => {
    expect(renderWithHeights([420, 380, 300]).current.height).toBe(420);
  });

  test('takes the last height once the layout has settled', () => {
    const result = renderWithHeights([420, 380, 300]);

    act(() => jest.runAllTimers());

    expect(result.current.height).toBe(300);
  });

  test('takes the largest height as soon as the view grows again', () => {
    const result = renderWithHeights([420, 200]);
    act(() => jest.runAllTimers());

    act(() =>
      result.current.handleLayout({
        nativeEvent: { layout: { width: 390, height: 210 } },
      } as LayoutChangeEvent),
    );

    expect(result.current.height).toBe(420);
  });

  test('ignores the zero height of a covered screen', () => {
    const result = renderWithHeights([420, 0]);
    act(() => jest.runAllTimers());
    expect(result.current.height).toBe(420);
  });
});
