import { measureTextWidth, wrapText } from './textMetrics';

const STYLE = { size: 10, color: 'black' };

function wrapToWidthOf(text, longestLine, maxLineCount) {
  return wrapText(text, STYLE, measureTextWidth(longestLine, STYLE), maxLineCount);
}

test('reserves 15% beyond the width of Helvetica digits', () => {
  expect(measureTextWidth('1200', STYLE)).toBeGreaterThanOrEqual(4 * 5.56 * 1.15);
});

test('measures an accented letter as its base letter', () => {
  expect(measureTextWidth('Tiramisù', STYLE)).toBe(measureTextWidth('Tiramisu', STYLE));
});

test('breaks at spaces', () => {
  expect(wrapToWidthOf('Grand Hotel Westminster', 'Westminster.')).toEqual([
    'Grand Hotel',
    'Westminster',
  ]);
});

test('keeps the lines that the user typed, empty ones too', () => {
  expect(wrapText('First\r\n\nSecond', STYLE, 200)).toEqual(['First', '', 'Second']);
});

test('breaks Chinese between characters', () => {
  expect(wrapToWidthOf('北京国际大酒店', '北京国')).toEqual(['北京国', '际大酒', '店']);
});

test('keeps inches with their fraction and their mm', () => {
  expect(wrapToWidthOf('Left 22 1/2" [572]', 'Left 22 1/2" [5')).toEqual(['Left', '22 1/2" [572]']);
});

test('ends with an ellipsis at maxLineCount', () => {
  expect(wrapToWidthOf('北京国际大酒店套房', '北京国际', 2)).toEqual(['北京国际', '大酒…']);
});
