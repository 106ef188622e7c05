import { getCardLayout } from './cardLayout';

test.each([
  ['two columns on a phone', 350, 1, 169],
  ['one column on a phone with text at 200%', 350, 2, 350],
  ['one row on a tablet', 1040, 1, 251],
])('lays four cards out in %s', (_description, width, fontScale, expectedCardWidth) => {
  expect(getCardLayout({ width, height: 600 }, 4, fontScale).width).toBe(expectedCardWidth);
});
