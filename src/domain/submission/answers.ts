import { toIndianDate } from '../calendar';
import { getFuelCategory } from '../grade';
import { type Availability, getRiderEvidence, type RiderEvidence } from '../riderEvidence';
import type { FuelCategory, IsoDate, Product, Station } from '../station';
import { isWithinLimitPeriod } from './limits';
import type { Submission } from './submission';

export type ProductReference = Pick<Product, 'grade' | 'productName'>;

/** The user's statement on one product: a confirmation, or a `grade_not_available` report. */
export interface Answer {
  kind: Availability;
  date: IsoDate;
  submission: Submission;
}

function getAvailability(submission: Submission, product: ProductReference): Availability | null {
  switch (submission.kind) {
    case 'confirmation':
      return submission.grade === product.grade ? 'available' : null;
    case 'report': {
      const { reason, grade, productName } = submission;
      const isSameProduct =
        grade === product.grade && (productName === null || productName === product.productName);
      return reason === 'grade_not_available' && isSameProduct ? 'unavailable' : null;
    }
    case 'find':
      return null;
  }
}

/** The answers on `product` at `stationId`, of every status, in the order of `submissions`. */
export function listAnswers(
  submissions: readonly Submission[],
  stationId: string,
  product: ProductReference,
): Answer[] {
  return submissions.flatMap((submission) => {
    const kind = submission.stationId === stationId && getAvailability(submission, product);
    return kind ? [{ kind, date: toIndianDate(Date.parse(submission.createdAt)), submission }] : [];
  });
}

/** The user's latest answer, unless it failed. Deleted answers are skipped. */
export function getCurrentAnswer(answers: readonly Answer[]): Answer | null {
  const latest = answers.find(({ submission }) => submission.status !== 'deleted');
  return latest && latest.submission.status !== 'failed' ? latest : null;
}

export type EvidenceLookup = (
  station: Pick<Station, 'id'>,
  product: Product,
) => RiderEvidence | null;

/** Returns a function that merges the feed's evidence on a product with the answers in `submissions`. */
export function createEvidenceLookup(
  submissions: readonly Submission[],
  today: IsoDate,
): EvidenceLookup {
  return (station, product) =>
    getRiderEvidence(
      product,
      today,
      getCurrentAnswer(listAnswers(submissions, station.id, product)),
    );
}

/**
 * Changes whenever `createEvidenceLookup` could give another result for a product of `category`.
 * Other submissions, and an answer's progress from queued to sent, leave it unchanged.
 */
export function getEvidenceKey(submissions: readonly Submission[], category: FuelCategory): string {
  return submissions
    .filter((submission) => submission.status !== 'deleted' && isAnswerOn(submission, category))
    .map(({ localId, status }) => `${localId}:${status === 'failed'}`)
    .join();
}

function isAnswerOn(submission: Submission, category: FuelCategory): boolean {
  if (submission.kind === 'find' || submission.grade === null) return false;
  const isAnswer =
    submission.kind === 'confirmation' || submission.reason === 'grade_not_available';
  return isAnswer && getFuelCategory(submission.grade) === category;
}

/**
 * Whether a new answer of `kind` would repeat `latest`: a confirmation on the same Indian day, a
 * report within 24 hours. An answer that contradicts the latest one is never a repetition.
 */
export function isRepetition(latest: Answer, kind: Availability, nowMs: number): boolean {
  if (latest.kind !== kind) return false;
  return kind === 'available'
    ? latest.date === toIndianDate(nowMs)
    : isWithinLimitPeriod(latest.submission, nowMs);
}
