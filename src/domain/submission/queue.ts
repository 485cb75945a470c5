/** The user's changes to the list of submissions, newest first. Each returns it if unchanged. */
import type { Availability } from '../riderEvidence';
import { isRepetition, listAnswers, type ProductReference } from './answers';
import { getRecentFind, getRecentReport, pruneSubmissions } from './limits';
import { isUndoPending, requeueSubmission } from './retry';
import { type Find, markDeleted, type Report, type Submission } from './submission';

function getRepeated(
  submissions: Submission[],
  entry: Report | Find,
  nowMs: number,
): Submission | undefined {
  switch (entry.kind) {
    case 'report':
      return getRecentReport(submissions, entry.stationId, entry.reason, nowMs);
    case 'find':
      return getRecentFind(submissions, entry.stationId, entry.productName, nowMs);
  }
}

/** Adds the result of a form, unless it repeats one of the last 24 hours. */
export function addFormEntry(submissions: Submission[], entry: Report | Find): Submission[] {
  const nowMs = Date.parse(entry.createdAt);
  if (getRepeated(submissions, entry, nowMs)) return submissions;
  return [entry, ...pruneSubmissions(submissions, nowMs)];
}

/**
 * Adds `entry`, an answer of `kind` on `product`, in place of an opposite one that still waits for
 * an Undo. If it repeats an answer that failed or was deleted, that one is queued again instead,
 * so that the server stores it once.
 */
export function addAnswer(
  submissions: Submission[],
  entry: Submission,
  product: ProductReference,
  kind: Availability,
): Submission[] {
  const nowMs = Date.parse(entry.createdAt);
  const [latest] = listAnswers(submissions, entry.stationId, product);
  const others = submissions.filter((other) => other !== latest?.submission);
  if (latest && latest.kind !== kind && isUndoPending(latest.submission, nowMs)) {
    return addAnswer(others, entry, product, kind);
  }
  if (!latest || !isRepetition(latest, kind, nowMs)) {
    return [entry, ...pruneSubmissions(submissions, nowMs)];
  }
  const { submission: repeated } = latest;
  if (repeated.status === 'queued' || repeated.status === 'sent') return submissions;
  return [{ ...requeueSubmission(repeated), delay: entry.delay }, ...others];
}

/** Removes an unsent submission. One that the server may hold stays as a `deleted` entry. */
export function removeSubmission(submissions: Submission[], localId: string): Submission[] {
  const target = submissions.find((entry) => entry.localId === localId);
  if (!target || target.status === 'sent' || target.status === 'deleted') return submissions;
  return target.mayBeStored
    ? submissions.map((entry) => (entry === target ? markDeleted(entry) : entry))
    : submissions.filter((entry) => entry !== target);
}

/** Reverses `removeSubmission` for `removed`, unless a request in progress has since delivered it. */
export function restoreSubmission(submissions: Submission[], removed: Submission): Submission[] {
  const current = submissions.find(({ localId }) => localId === removed.localId);
  if (current) {
    if (current.status !== 'deleted') return submissions;
    return submissions.map((entry) => (entry === current ? removed : entry));
  }
  const newerCount = submissions.filter(({ createdAt }) => createdAt > removed.createdAt).length;
  return [...submissions.slice(0, newerCount), removed, ...submissions.slice(newerCount)];
}
