import { countDaysBetween } from './calendar';
import type { Confidence, IsoDate, Product } from './station';

const MAX_HIGH_AGE_DAYS = 7;
const MAX_MEDIUM_AGE_DAYS = 30;
const MAX_RIDER_CONFIRMATION_AGE_DAYS = 14;

/** Zero for a `date` after `today`, which a slow phone clock produces. */
export function getAgeDays(date: IsoDate, today: IsoDate): number {
  return Math.max(0, countDaysBetween(date, today));
}

export function getConfidence(lastVerifiedAt: IsoDate, today: IsoDate): Confidence {
  const ageDays = getAgeDays(lastVerifiedAt, today);
  if (ageDays <= MAX_HIGH_AGE_DAYS) return 'high';
  return ageDays <= MAX_MEDIUM_AGE_DAYS ? 'medium' : 'low';
}

/** Null when `product` has no rider confirmation within the last 14 days. */
export function getRiderConfirmationAgeDays(product: Product, today: IsoDate): number | null {
  if (product.riderConfirmedAt === null) return null;
  const ageDays = getAgeDays(product.riderConfirmedAt, today);
  return ageDays <= MAX_RIDER_CONFIRMATION_AGE_DAYS ? ageDays : null;
}

/** An area-wide listing is no evidence of stock at one station until a rider confirms it. */
export function needsCallFirst(product: Product, today: IsoDate): boolean {
  return product.areaWide && getRiderConfirmationAgeDays(product, today) === null;
}
