import { createTestSend } from '../../../dev/fixtures/emailSend';
import { getNextRequestDelayMs } from './backoff';

const ACCEPTED_AT = '2027-01-10T09:00:00.000Z';

test.each([
  [0, 1_000],
  [10_000, 5_000],
  [3_600_000, 60_000],
  [-3_600_000, 1_000],
])('at an age of %d ms, polls again after %d ms', (ageMs, expectedDelayMs) => {
  const send = createTestSend({ status: 'sending', acceptedAt: ACCEPTED_AT });

  expect(getNextRequestDelayMs(send, Date.parse(ACCEPTED_AT) + ageMs)).toBe(expectedDelayMs);
});
