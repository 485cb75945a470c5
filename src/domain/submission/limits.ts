import { DAY_DURATION_MS } from '../calendar';
import type { ReportReason, Submission } from './submission';

const MAX_SENT_COUNT = 100;

/** Uses the absolute difference, so a `createdAt` from a wrong future clock cannot limit forever. */
export function isWithinLimitPeriod(submission: Submission, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(submission.createdAt)) < DAY_DURATION_MS;
}

function listRecent(
  submissions: readonly Submission[],
  stationId: string,
  nowMs: number,
): Submission[] {
  return submissions.filter(
    (entry) => entry.stationId === stationId && isWithinLimitPeriod(entry, nowMs),
  );
}

/** The report of the last 24 hours that a new one with this station and reason would repeat. */
export function getRecentReport(
  submissions: readonly Submission[],
  stationId: string,
  reason: ReportReason,
  nowMs: number,
): Submission | undefined {
  return listRecent(submissions, stationId, nowMs).find(
    (entry) => entry.kind === 'report' && entry.reason === reason,
  );
}

/** The find of the last 24 hours that a new one with this station and product would repeat. */
export function getRecentFind(
  submissions: readonly Submission[],
  stationId: string,
  productName: string,
  nowMs: number,
): Submission | undefined {
  return listRecent(submissions, stationId, nowMs).find(
    (entry) => entry.kind === 'find' && entry.productName === productName,
  );
}

/**
 * Drops deleted entries, and sent ones beyond the first `MAX_SENT_COUNT` of `submissions` (newest
 * first), except those that the daily limits still depend on.
 */
export function pruneSubmissions(submissions: readonly Submission[], nowMs: number): Submission[] {
  const excess = new Set([
    ...submissions.filter(({ status }) => status === 'sent').slice(MAX_SENT_COUNT),
    ...submissions.filter(({ status }) => status === 'deleted'),
  ]);
  return submissions.filter(
    (submission) => !excess.has(submission) || isWithinLimitPeriod(submission, nowMs),
  );
}
