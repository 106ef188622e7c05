import { percentFieldSchema } from './forms';

test.each([
  ['5 %', '5'],
  ['8,875%', '8.875'],
  ['', '0'],
])('a percentage field reads %j as %s', (text, expectedPercent) => {
  expect(percentFieldSchema.parse(text)).toBe(expectedPercent);
});
