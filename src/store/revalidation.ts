import { DAY_DURATION_MS } from '../domain/calendar';

const REVALIDATION_INTERVAL_MS = 7 * DAY_DURATION_MS;

/** Uses the absolute difference, so a `checkedAtMs` from a wrong future clock expires too. */
export function isRevalidationDue(checkedAtMs: number): boolean {
  return Math.abs(Date.now() - checkedAtMs) >= REVALIDATION_INTERVAL_MS;
}
