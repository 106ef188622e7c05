/** A `Date`, an ISO timestamp, or a calendar date (`2027-01-10`) in the device's time zone. */
export type DateInput = Date | string;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function parseDate(input: DateInput): Date {
  // A date without a time would be read as UTC, which is the previous day west of Greenwich.
  const isCalendarDate = typeof input === 'string' && CALENDAR_DATE_PATTERN.test(input);
  return new Date(isCalendarDate ? `${input}T00:00:00` : input);
}

/** `10 Jan 2027`, which no reader can mistake for another day or month. */
export function formatDate(input: DateInput): string {
  const date = parseDate(input);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/** `Today`, `Yesterday` or `10 Jan 2027`. */
export function formatRelativeDate(input: DateInput, now: Date = new Date()): string {
  const dateText = formatDate(input);
  if (dateText === formatDate(now)) {
    return 'Today';
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return dateText === formatDate(yesterday) ? 'Yesterday' : dateText;
}

/** `Yesterday at 16:20` or `10 Jan 2027 at 09:05`. */
export function formatRelativeDateTime(input: DateInput, now: Date = new Date()): string {
  const date = parseDate(input);
  const timeText = [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${formatRelativeDate(date, now)} at ${timeText}`;
}

/** A comparator of ISO timestamps that sorts the newest first. */
export function compareNewestFirst(first: string, second: string): number {
  return Date.parse(second) - Date.parse(first);
}
