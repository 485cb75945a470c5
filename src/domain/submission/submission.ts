import { DAY_DURATION_MS, toIndianDate } from '../calendar';
import type { SpecialtyGrade } from '../grade';
import type { Grade, IsoDate } from '../station';

export const REPORT_REASONS = [
  'grade_not_available',
  'wrong_price',
  'closed_permanently',
  'wrong_location',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const NOTE_MAX_LENGTH = 300;

const REPORT_LIMIT_MS = DAY_DURATION_MS;
const MAX_SENT_COUNT = 100;

export interface BaseSubmission {
  localId: string;
  stationId: string;
  /** For display on the device only. */
  stationName: string;
  createdAt: string;
  status: 'queued' | 'sent' | 'failed';
  attempts: number;
  /** When the current retry delay began. Null when no delay applies. */
  backoffStartMs: number | null;
}

export interface Report extends BaseSubmission {
  kind: 'report';
  reason: ReportReason;
  grade: Grade | null;
  note: string | null;
}

export interface Confirmation extends BaseSubmission {
  kind: 'confirmation';
  grade: SpecialtyGrade;
}

export type Submission = Report | Confirmation;

/** Counts Unicode code points, as the server does. */
export function countNoteCharacters(note: string): number {
  return Array.from(note).length;
}

/** Trims `note` and cuts it to `NOTE_MAX_LENGTH` code points. Returns null when it is blank. */
export function normalizeNote(note: string | null): string | null {
  const characters = Array.from(note?.trim() ?? '');
  return characters.slice(0, NOTE_MAX_LENGTH).join('') || null;
}

/** Uses the absolute difference, so a `createdAt` from a wrong future clock cannot limit forever. */
function isWithinLimitPeriod(submission: Submission, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(submission.createdAt)) < REPORT_LIMIT_MS;
}

export function isReportLimited(
  submissions: readonly Submission[],
  stationId: string,
  reason: ReportReason,
  nowMs: number,
): boolean {
  return submissions.some(
    (submission) =>
      submission.kind === 'report' &&
      submission.stationId === stationId &&
      submission.reason === reason &&
      isWithinLimitPeriod(submission, nowMs),
  );
}

export function isConfirmedToday(
  submissions: readonly Submission[],
  stationId: string,
  grade: Grade,
  today: IsoDate,
): boolean {
  return submissions.some(
    (submission) =>
      submission.kind === 'confirmation' &&
      submission.stationId === stationId &&
      submission.grade === grade &&
      toIndianDate(Date.parse(submission.createdAt)) === today,
  );
}

/** Whether `candidate` repeats one of `submissions`, judged at `candidate.createdAt`. */
export function isSubmissionLimited(
  submissions: readonly Submission[],
  candidate: Submission,
): boolean {
  const nowMs = Date.parse(candidate.createdAt);
  switch (candidate.kind) {
    case 'report':
      return isReportLimited(submissions, candidate.stationId, candidate.reason, nowMs);
    case 'confirmation':
      return isConfirmedToday(
        submissions,
        candidate.stationId,
        candidate.grade,
        toIndianDate(nowMs),
      );
  }
}

/**
 * Drops sent entries beyond the first `MAX_SENT_COUNT` of `submissions` (newest first), except
 * those that the daily limits still depend on.
 */
export function pruneSubmissions(submissions: readonly Submission[], nowMs: number): Submission[] {
  const excess = new Set(
    submissions.filter(({ status }) => status === 'sent').slice(MAX_SENT_COUNT),
  );
  return submissions.filter(
    (submission) => !excess.has(submission) || isWithinLimitPeriod(submission, nowMs),
  );
}
