import { countDaysBetween } from './calendar';
import type { Confidence, IsoDate } from './station';

const MAX_HIGH_AGE_DAYS = 7;
const MAX_MEDIUM_AGE_DAYS = 30;

/** Zero for a `date` after `today`, which a slow phone clock produces. */
export function getAgeDays(date: IsoDate, today: IsoDate): number {
  return Math.max(0, countDaysBetween(date, today));
}

export function getConfidence(lastVerifiedAt: IsoDate, today: IsoDate): Confidence {
  const ageDays = getAgeDays(lastVerifiedAt, today);
  if (ageDays <= MAX_HIGH_AGE_DAYS) return 'high';
  return ageDays <= MAX_MEDIUM_AGE_DAYS ? 'medium' : 'low';
}
