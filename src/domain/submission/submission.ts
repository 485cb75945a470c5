import type { SpecialtyGrade } from '../grade';
import type { Grade } from '../station';

export const REPORT_REASONS = [
  'grade_not_available',
  'wrong_price',
  'closed_permanently',
  'wrong_location',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

/** The products that a find can name. */
export const FIND_PRODUCTS = [
  { productName: 'XP100', grade: 'E0' },
  { productName: 'Power 100', grade: 'E0' },
  { productName: 'Speed 100', grade: 'E0' },
  { productName: 'E85', grade: 'E85' },
  { productName: 'Ethanol 100', grade: 'E100' },
] as const;

export type FindProduct = (typeof FIND_PRODUCTS)[number];

export const NOTE_MAX_LENGTH = 300;

/**
 * - `unreachable`: no server answered.
 * - `limitReached`: the server takes no more from this address for now.
 * - `unavailable`: a 5xx or an unusable answer.
 * - `rejected`: a 4xx.
 */
export const SEND_FAILURES = ['unreachable', 'limitReached', 'unavailable', 'rejected'] as const;

export type SendFailure = (typeof SEND_FAILURES)[number];

export interface BaseSubmission {
  localId: string;
  stationId: string;
  /** For display on the device only. */
  stationName: string;
  createdAt: string;
  /** A `deleted` entry is not shown. It stays for the daily limits, because `mayBeStored` is set. */
  status: 'queued' | 'sent' | 'failed' | 'deleted';
  attempts: number;
  /** The wait before the next attempt: the time for Undo, or a retry delay. */
  delay: { startMs: number; durationMs: number } | null;
  lastFailure: SendFailure | null;
  /** Whether a request has started that the server is not known to have refused. */
  mayBeStored: boolean;
}

export interface Report extends BaseSubmission {
  kind: 'report';
  reason: ReportReason;
  grade: Grade | null;
  productName: string | null;
  note: string | null;
}

export interface Confirmation extends BaseSubmission {
  kind: 'confirmation';
  grade: SpecialtyGrade;
  /** For display on the device only: the server confirms the whole grade. */
  productName: string | null;
}

/** "This pump also sells…". */
export interface Find extends BaseSubmission {
  kind: 'find';
  productName: FindProduct['productName'];
  note: string | null;
}

export type Submission = Report | Confirmation | Find;

/** Counts Unicode code points, as the server does. */
export function countNoteCharacters(note: string): number {
  return Array.from(note).length;
}

/** Trims `note` and cuts it to `NOTE_MAX_LENGTH` code points. Returns null when it is blank. */
export function normalizeNote(note: string | null): string | null {
  const characters = Array.from(note?.trim() ?? '');
  return characters.slice(0, NOTE_MAX_LENGTH).join('') || null;
}

export function markDeleted(submission: Submission): Submission {
  const deleted = { ...submission, status: 'deleted' as const, delay: null };
  return 'note' in deleted ? { ...deleted, note: null } : deleted;
}
