import { formatDate, formatRelativeDate, formatRelativeDateTime } from './dates';

const NOW = new Date(2027, 0, 1, 0, 5);

test('formats a calendar date as that day', () => {
  expect(formatDate('2027-01-10')).toBe('10 Jan 2027');
});

test.each([
  ['Today', new Date(2027, 0, 1, 0, 0)],
  ['Yesterday', new Date(2026, 11, 31, 23, 59)],
  ['30 Dec 2026', new Date(2026, 11, 30, 23, 59)],
  ['2 Jan 2027', new Date(2027, 0, 2)],
])('counts calendar days to give "%s"', (expectedText, date) => {
  expect(formatRelativeDate(date.toISOString(), NOW)).toBe(expectedText);
});

test('adds the local time with two digits', () => {
  expect(formatRelativeDateTime(new Date(2026, 11, 31, 9, 5), NOW)).toBe('Yesterday at 09:05');
});
