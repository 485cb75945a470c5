import { MINUTE_DURATION_MS } from '../calendar';
import type { SendFailure, Submission } from './submission';

export type SendResult = 'accepted' | SendFailure;

/** How long "I got it" and "It was out" wait before they are sent. */
export const UNDO_DURATION_MS = 6_000;

/** The delay after each counted attempt. The attempt after the last delay is the final one. */
export const RETRY_DELAYS_MS = [1, 5, 30, 30].map((minutes) => minutes * MINUTE_DURATION_MS);

/** The delays after the failures that use no attempt. */
const UNCOUNTED_DELAYS_MS = {
  unreachable: MINUTE_DURATION_MS,
  limitReached: 10 * MINUTE_DURATION_MS,
};

/** The time until `submission` is due: 0 when it is due now, Infinity when it is not queued. */
export function getTimeUntilDueMs({ status, delay }: Submission, nowMs: number): number {
  if (status !== 'queued') return Infinity;
  // A start in the future means that the clock was set back, so the elapsed time is unknown.
  if (delay === null || delay.startMs > nowMs) return 0;
  return Math.max(0, delay.startMs + delay.durationMs - nowMs);
}

/** Whether `submission` is still waiting for an Undo, before its first attempt. */
export function isUndoPending(submission: Submission, nowMs: number): boolean {
  const { status, mayBeStored, lastFailure } = submission;
  return (
    status === 'queued' && !mayBeStored && !lastFailure && getTimeUntilDueMs(submission, nowMs) > 0
  );
}

/** The state after an attempt to send `submission`, which is as it was before the request. */
export function recordAttempt(
  submission: Submission,
  result: SendResult,
  nowMs: number,
): Submission {
  const attempts = submission.attempts + 1;
  if (result === 'accepted') {
    return {
      ...submission,
      status: 'sent',
      attempts,
      delay: null,
      lastFailure: null,
      mayBeStored: true,
    };
  }
  // A lost response and a gateway's 5xx can both follow the server's commit.
  const mayBeStored =
    submission.mayBeStored || result === 'unreachable' || result === 'unavailable';
  const unsent = { ...submission, lastFailure: result, mayBeStored };
  const failed: Submission = { ...unsent, status: 'failed', attempts, delay: null };
  switch (result) {
    case 'rejected':
      return failed;
    case 'unreachable':
    case 'limitReached':
      return { ...unsent, delay: { startMs: nowMs, durationMs: UNCOUNTED_DELAYS_MS[result] } };
    case 'unavailable':
      // An attempt ahead of the schedule is an extra one, so that it cannot use up the others.
      if (submission.attempts > 0 && getTimeUntilDueMs(submission, nowMs) > 0) return unsent;
      if (attempts > RETRY_DELAYS_MS.length) return failed;
      return {
        ...unsent,
        attempts,
        delay: { startMs: nowMs, durationMs: RETRY_DELAYS_MS[attempts - 1] },
      };
  }
}

/** A manual retry: unless it was sent, `submission` is due and has all its attempts again. */
export function requeueSubmission(submission: Submission): Submission {
  if (submission.status === 'sent') return submission;
  return { ...submission, status: 'queued', attempts: 0, delay: null, lastFailure: null };
}
