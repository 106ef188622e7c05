import { countRemainingDays, getCalendarDate, isQuoteExpired } from '.';

const LATE_EVENING = new Date(2027, 11, 31, 23, 59);

test('counts days from the date on the device, across the end of a year', () => {
  expect(getCalendarDate(LATE_EVENING, 60)).toBe('2028-02-29');
});

test('a quote is valid until the end of its expiry date', () => {
  expect(countRemainingDays('2027-12-31', LATE_EVENING)).toBe(0);
});

test('a quote has expired on the day after its expiry date', () => {
  expect(countRemainingDays('2027-12-30', LATE_EVENING)).toBe(-1);
});

test.each([
  ['2027-12-31', false],
  ['2027-12-30', true],
])('isQuoteExpired for %s on the evening of 31 December 2027 is %s', (expiryDate, expected) => {
  expect(isQuoteExpired(expiryDate, LATE_EVENING)).toBe(expected);
});
