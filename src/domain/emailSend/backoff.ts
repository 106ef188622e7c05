import { clampToRange } from '../range';
import type { EmailSend } from './schema';

/** The delay before each of the three retries. */
const RETRY_DELAYS_MS = [5_000, 20_000, 60_000];
const POLL_DELAY_RANGE_MS = { min: 1_000, max: 60_000 };

export function hasRemainingAttempt(send: EmailSend): boolean {
  return send.attemptCount <= RETRY_DELAYS_MS.length;
}

/** Returns the delay before a pending send's next request. */
export function getNextRequestDelayMs(send: EmailSend, nowMs: number): number {
  if (send.acceptedAt === null) {
    return RETRY_DELAYS_MS[send.attemptCount - 1] ?? 0;
  }
  // The delay follows from the send's age, so it survives a restart with no write for each poll.
  const ageMs = nowMs - Date.parse(send.acceptedAt);
  return clampToRange(ageMs / 2, POLL_DELAY_RANGE_MS);
}
