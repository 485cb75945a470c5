import type { Submission } from './submission';

/** `rejected` is a 4xx. `unavailable` is any other failure: a 5xx, a timeout or no connection. */
export type SendResult = 'accepted' | 'rejected' | 'unavailable';

const MINUTE_MS = 60_000;

/** The delay after each failed attempt. The attempt after the last delay is the final one. */
const RETRY_DELAYS_MS = [1, 5, 30, 30].map((minutes) => minutes * MINUTE_MS);

/** The time until `submission` is due: 0 when it is due now, Infinity when it is not queued. */
export function getTimeUntilDueMs(submission: Submission, nowMs: number): number {
  if (submission.status !== 'queued') return Infinity;
  // A start in the future means that the clock was set back, so the elapsed time is unknown.
  if (submission.backoffStartMs === null || submission.backoffStartMs > nowMs) return 0;
  const delayMs = RETRY_DELAYS_MS[submission.attempts - 1] ?? 0;
  return Math.max(0, submission.backoffStartMs + delayMs - nowMs);
}

export function recordAttempt(
  submission: Submission,
  result: SendResult,
  nowMs: number,
): Submission {
  const attempts = submission.attempts + 1;
  if (result === 'unavailable' && attempts <= RETRY_DELAYS_MS.length) {
    return { ...submission, attempts, backoffStartMs: nowMs };
  }
  const status = result === 'accepted' ? 'sent' : 'failed';
  return { ...submission, attempts, status, backoffStartMs: null };
}

export function clearBackoff(submission: Submission): Submission {
  return { ...submission, backoffStartMs: null };
}

/** A manual retry: a failed submission gets all its attempts again, and a queued one becomes due. */
export function requeueSubmission(submission: Submission): Submission {
  return submission.status === 'failed'
    ? { ...submission, status: 'queued', attempts: 0 }
    : clearBackoff(submission);
}
