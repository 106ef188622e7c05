import type { Range } from '../range';

export const DEFAULT_VALIDITY_DAY_COUNT = 30;
export const VALIDITY_DAY_RANGE: Range = { min: 1, max: 365 };

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the calendar date (`2027-01-10`) `dayCount` days after the device's date at `now`. */
export function getCalendarDate(now: Date, dayCount = 0): string {
  const utcMs = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayCount);
  return new Date(utcMs).toISOString().slice(0, 10);
}

/** 0 on the last valid day, and negative once the quote has expired. */
export function countRemainingDays(expiryDate: string, now: Date): number {
  return (Date.parse(expiryDate) - Date.parse(getCalendarDate(now))) / MS_PER_DAY;
}

/** A quote is still valid on its `expiryDate`. */
export function isQuoteExpired(expiryDate: string, now: Date): boolean {
  return countRemainingDays(expiryDate, now) < 0;
}
