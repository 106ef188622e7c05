import type { EmailSend } from './schema';

/** The wait before each of the three retries. */
const RETRY_DELAYS_MS = [5_000, 20_000, 60_000];
const MIN_POLL_DELAY_MS = 1_000;
const MAX_POLL_DELAY_MS = 60_000;

export function hasAttemptLeft(send: EmailSend): boolean {
  return send.attemptCount <= RETRY_DELAYS_MS.length;
}

/** Returns the wait before a pending send's next request. */
export function getNextRequestDelayMs(send: EmailSend, nowMs: number): number {
  if (send.acceptedAt === null) {
    return RETRY_DELAYS_MS[send.attemptCount - 1] ?? 0;
  }
  // The delay follows from the send's age, so it survives a restart with no write for each poll.
  const ageMs = nowMs - Date.parse(send.acceptedAt);
  return Math.min(MAX_POLL_DELAY_MS, Math.max(MIN_POLL_DELAY_MS, ageMs / 2));
}
